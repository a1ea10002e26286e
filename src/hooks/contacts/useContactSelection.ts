import { StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { searchCandidates, type ContactCandidate } from '../../domain/contacts/contactCandidates';
import { importContacts } from '../../domain/contacts/importContacts';
import { ImportedContactIndex } from '../../domain/contacts/ImportedContactIndex';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import { formatCount } from '../../utils/text';
import { showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useDataset } from '../common/useDataset';
import { useEdits } from '../common/useEdits';
import { useServices } from '../common/useSession';
import { useSetting } from '../common/useSetting';
import { useStackNavigation } from '../common/useStackNavigation';
import { useSelectedIds } from './useSelectedIds';

interface ContactSelection {
  query: string;
  setQuery: (query: string) => void;
  /** The candidates that match `query`. */
  matches: readonly ContactCandidate[];
  importedIds: ReadonlySet<string>;
  selectedIds: ReadonlySet<string>;
  /** Includes selected candidates that `query` hides. */
  selectedCount: number;
  hasSelectableMatches: boolean;
  areMatchesSelected: boolean;
  toggleContact: (id: string) => void;
  toggleMatches: () => void;
  isImporting: boolean;
  importSelection: () => void;
}

function describeImport({ importedCount, skippedCount }: { importedCount: number; skippedCount: number }): string {
  const summary = `${formatPeopleCount(importedCount)} imported`;
  return skippedCount === 0 ? summary : `${summary}, ${formatCount(skippedCount, 'duplicate')} skipped`;
}

export function useContactSelection(candidates: readonly ContactCandidate[]): ContactSelection {
  const navigation = useStackNavigation();
  const { system } = useServices();
  const { applyEdit } = useEdits();
  const { isBusy, runTask } = useBusyTask();
  const { selectedIds, setSelected } = useSelectedIds();
  const people = useDataset((resolved) => resolved.people);
  const [storedInstallationId, setInstallationId] = useSetting('installationId');
  const [query, setQuery] = useState('');

  const importedIds = useMemo(() => {
    const importedContacts = new ImportedContactIndex(people, storedInstallationId);
    return new Set(candidates.filter((candidate) => importedContacts.hasContact(candidate)).map(({ id }) => id));
  }, [candidates, people, storedInstallationId]);
  const matches = useMemo(() => searchCandidates(candidates, query), [candidates, query]);
  const selectableIds = matches.map(({ id }) => id).filter((id) => !importedIds.has(id));
  const selection = candidates.filter(({ id }) => selectedIds.has(id) && !importedIds.has(id));
  const areMatchesSelected = selectableIds.length > 0 && selectableIds.every((id) => selectedIds.has(id));

  async function importSelection(): Promise<void> {
    const installationId = storedInstallationId ?? system.createId();
    if (storedInstallationId === null) setInstallationId(installationId);
    const result = await applyEdit(importContacts, { candidates: selection, installationId });
    if (!result.ok) return;
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'People' }));
    showToast(describeImport(result));
  }

  return {
    query,
    setQuery,
    matches,
    importedIds,
    selectedIds,
    selectedCount: selection.length,
    hasSelectableMatches: selectableIds.length > 0,
    areMatchesSelected,
    toggleContact: (id) => setSelected([id], !selectedIds.has(id)),
    toggleMatches: () => setSelected(selectableIds, !areMatchesSelected),
    isImporting: isBusy,
    importSelection: () => runTask(importSelection),
  };
}
