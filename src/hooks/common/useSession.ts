import { SessionContext } from '../../context/SessionContext';
import type { AppServices } from '../../services/AppServices';
import type { Session } from '../../services/session';
import { useRequiredContext } from './useRequiredContext';

/** For hooks only: screens and components do not call services. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, 'SessionContext');
}

export function useServices(): AppServices {
  return useSession().services;
}
