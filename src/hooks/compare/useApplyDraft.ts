import { StackActions, type NavigationState, type StackActionType } from '@react-navigation/native';
import { applyDraft } from '../../domain/compare/applyDraft';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { formatApplyConfirmation } from '../../domain/compare/comparisonSummary';
import { wasSourceEdited } from '../../domain/compare/draftSources';
import { showErrorToast } from '../common/toasts';
import { useBusyTask, waitForNextFrame } from '../common/useBusyTask';
import { useDialogRequest, useDialogs } from '../common/useDialogs';
import { useEdits } from '../common/useEdits';
import { useSession } from '../common/useSession';
import { useStackNavigation } from '../common/useStackNavigation';

interface ApplyDraftAction {
  isApplying: boolean;
  /** Asks for confirmation, applies the draft and opens the source's chart, where the edit can be undone. */
  applyWithConfirmation: () => Promise<void>;
}

/** Pops back to the chart of `organizationId` if it is on the stack. Otherwise that chart replaces the current screen. */
function createShowChartAction({ routes, index }: NavigationState, organizationId: string): StackActionType {
  const chartIndex = routes.findLastIndex(
    ({ name, params = {} }) =>
      name === 'Chart' && 'organizationId' in params && params.organizationId === organizationId,
  );
  return chartIndex === -1 ? StackActions.replace('Chart', { organizationId }) : StackActions.pop(index - chartIndex);
}

export function useApplyDraft(comparison: Comparison): ApplyDraftAction {
  const { organization: draft, baseline: source } = comparison;
  const { store } = useSession();
  const navigation = useStackNavigation();
  const { applyEdit, showUndoToast } = useEdits();
  const { confirmAction } = useDialogs();
  const isDialogOpen = useDialogRequest() !== null;
  const { isBusy, runTask } = useBusyTask();

  async function applyWithConfirmation(): Promise<void> {
    const checkSourceEdited = (): boolean => wasSourceEdited(store.state.getState().dataset, draft, source.id);
    const isSourceEdited = checkSourceEdited();
    const isConfirmed = await confirmAction({
      title: `Apply to ${source.name}?`,
      message: formatApplyConfirmation(comparison, isSourceEdited),
      confirmLabel: isSourceEdited ? 'Apply anyway' : 'Apply',
      isDestructive: isSourceEdited,
    });
    if (!isConfirmed) return;
    await waitForNextFrame();
    // A sync can edit the source while the dialog is open.
    if (!isSourceEdited && checkSourceEdited()) {
      showErrorToast(`${source.name} was just edited on another device. Check the changes, then apply again.`);
      return;
    }
    const result = await applyEdit(applyDraft, { draftId: draft.id, sourceId: source.id }, source.id);
    if (!result.ok) return;
    navigation.dispatch((state) => createShowChartAction(state, source.id));
    showUndoToast(`Draft applied to ${source.name}`, source.id);
  }

  return { isApplying: isBusy && !isDialogOpen, applyWithConfirmation: () => runTask(applyWithConfirmation) };
}
