import { StackActions } from '@react-navigation/native';
import { copyAsDraft, deleteOrganization } from '../../domain/editing/organizationEdits';
import type { Organization } from '../../domain/records/schemas';
import { formatCount } from '../../utils/text';
import { showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useDialogs } from '../common/useDialogs';
import { useEdits } from '../common/useEdits';
import { useStackNavigation } from '../common/useStackNavigation';

interface OrganizationActions {
  isCopying: boolean;
  /** Copies the organization as a draft and opens the draft's chart. */
  openDraftCopy: (organization: Organization) => Promise<void>;
  deleteWithConfirmation: (organization: Organization, positionCount: number) => Promise<void>;
}

export function useOrganizationActions(): OrganizationActions {
  const navigation = useStackNavigation();
  const { applyEdit, showUndoToast } = useEdits();
  const { confirmAction } = useDialogs();
  const { isBusy, runTask } = useBusyTask();

  async function openDraftCopy({ id, name }: Organization): Promise<void> {
    const result = await applyEdit(copyAsDraft, { organizationId: id });
    if (!result.ok) return;
    navigation.dispatch(StackActions.push('Chart', { organizationId: result.draftId }));
    showToast(`Draft created. Changes here don't affect ${name}.`);
  }

  async function deleteWithConfirmation({ id, name }: Organization, positionCount: number): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message:
        positionCount === 0
          ? 'It has no positions.'
          : `Its ${formatCount(positionCount, 'position')} will be deleted. Everyone stays in your people list.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // The chart clears the history under the plain id when it closes.
    const historyKey = `delete:${id}`;
    const result = await applyEdit(deleteOrganization, { organizationId: id }, historyKey);
    if (result.ok) showUndoToast(`${name} deleted`, historyKey);
  }

  return {
    isCopying: isBusy,
    openDraftCopy: (organization) => runTask(() => openDraftCopy(organization)),
    deleteWithConfirmation,
  };
}
