import type { LinkOpener } from '../../src/services/device/linkOpener';

export const browserLinkOpener: LinkOpener = {
  openUrl: async (url) => window.open(url),
  openSystemSettings: async () => window.alert('On a phone, this opens the system settings for Branchline.'),
};
