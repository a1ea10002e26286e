import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import type { ExportedFile } from './fileExporter';

export interface MailDraft {
  recipients?: string[];
  subject: string;
  body?: string;
  attachment?: ExportedFile;
}

export interface MailComposer {
  /** Opens the system mail composer. Resolves with false if the device cannot send mail. */
  composeMail(draft: MailDraft): Promise<boolean>;
}

export const deviceMailComposer: MailComposer = {
  async composeMail({ attachment, ...fields }) {
    // `composeAsync` can reject although `isAvailableAsync` is true: Android checks only that a mail app is installed.
    try {
      if (!(await isAvailableAsync())) return false;
      await composeAsync({ ...fields, attachments: attachment ? [attachment.uri] : [] });
      return true;
    } catch {
      return false;
    }
  },
};
