import type { MailComposer } from '../../src/services/device/mailComposer';

/** Opens a `mailto:` link. Such a link cannot carry an attachment, so a draft with one falls back to sharing. */
export const browserMailComposer: MailComposer = {
  async composeMail({ recipients = [], subject, body = '', attachment }) {
    if (attachment) return false;
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    window.open(`mailto:${recipients.map(encodeURIComponent).join(',')}?${query}`);
    return true;
  },
};
