import type { EditError } from './edit';

export const EDIT_ERROR_MESSAGES: Record<EditError, string> = {
  organizationNotFound: 'This organization has been deleted.',
  positionNotFound: 'This position has been deleted.',
  parentNotFound: 'The position it reports to has been deleted. Choose another one.',
  personNotFound: 'This person has been deleted.',
  parentIsDescendant: "A position can't report to its own subordinate.",
  invalidInput: "Some details aren't valid. Check them and try again.",
  historyEmpty: 'This change can no longer be undone.',
  writeFailed: "Couldn't save, so nothing was changed. Check your phone's free space and try again.",
};
