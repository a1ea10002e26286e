import type { MailComposer } from '../../src/services/device/mailComposer';

/** Opens a `mailto:` link. Such a link cannot carry an attachment, so a draft with one falls back to a download. */
export const browserMailComposer: MailComposer = {
  async composeMail({ recipients = [], subject, attachment }) {
    if (attachment) return false;
    window.open(`mailto:${recipients.map(encodeURIComponent).join(',')}?subject=${encodeURIComponent(subject)}`);
    return true;
  },
};
