import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function RestoreScreen(): ReactElement {
  return <ScreenHeader title="Restore" />;
}
