import * as Linking from 'expo-linking';

export interface LinkOpener {
  /** Rejects if no app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  openSystemSettings(): Promise<void>;
}

export const deviceLinkOpener: LinkOpener = {
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
};
