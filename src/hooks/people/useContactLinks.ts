import { createMailUrl, createPhoneUrl } from '../../domain/people/contactUrls';
import { showErrorToast } from '../common/toasts';
import { useServices } from '../common/useSession';

interface ContactLinks {
  openMailApp: (email: string) => void;
  openPhoneApp: (phone: string) => void;
}

export function useContactLinks(): ContactLinks {
  const { linkOpener } = useServices();

  function openUrl(url: string, failureMessage: string): void {
    linkOpener.openUrl(url).catch(() => showErrorToast(failureMessage));
  }

  return {
    openMailApp: (email) => openUrl(createMailUrl([email]), "Couldn't open a mail app. Set one up and try again."),
    openPhoneApp: (phone) => openUrl(createPhoneUrl(phone), "Couldn't call this number from this device."),
  };
}
