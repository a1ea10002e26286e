import { useDeferredValue, useMemo, useState } from 'react';
import { listCandidates, type Candidate } from '../../domain/chart/candidates';
import type { Assignment, TransferMode } from '../../domain/editing/assignment';
import { formatPersonName, type PersonName } from '../../domain/records/personName';
import { getHolder } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';
import { formatCount } from '../../utils/text';
import { useDataset } from '../common/useDataset';
import { useDialogs, type DialogOption } from '../common/useDialogs';
import { useCloseSheet, useCloseSheetWhen } from '../common/useSheets';

export interface PersonPickerOptions {
  organizationId: string;
  /** The position to fill, as it is stored. `undefined` while it is being created. */
  position: Position | undefined;
  onSelect: (assignment: Assignment) => void;
}

interface PersonPicker {
  query: string;
  setQuery: (query: string) => void;
  isDraft: boolean;
  candidates: readonly Candidate[];
  selectCandidate: (candidate: Candidate) => void;
  selectNewPerson: (name: PersonName) => void;
}

export function usePersonPicker({ organizationId, position, onSelect }: PersonPickerOptions): PersonPicker {
  const resolved = useDataset((dataset) => dataset);
  const { chooseOption } = useDialogs();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const candidates = useMemo(
    () => listCandidates(resolved, organizationId, deferredQuery),
    [resolved, organizationId, deferredQuery],
  );
  const organization = resolved.organizations.get(organizationId);
  useCloseSheetWhen(!organization);

  async function chooseTransferMode({ person, heldPositions }: Candidate): Promise<TransferMode | null> {
    const [firstPosition] = heldPositions;
    if (!firstPosition || person.id === position?.personId) return 'keep';
    const isSingle = heldPositions.length === 1;
    const options: DialogOption<TransferMode>[] = [
      { label: 'Move here', variant: 'primary', value: 'move' },
      { label: isSingle ? 'Keep both' : 'Keep all', variant: 'secondary', value: 'keep' },
    ];
    const holder = position && getHolder(resolved.people, position);
    if (holder) options.push({ label: `Swap with ${formatPersonName(holder)}`, variant: 'secondary', value: 'swap' });
    return chooseOption({
      title: `${formatPersonName(person)} is already in this chart`,
      message: `If they move here, ${isSingle ? firstPosition.title : formatCount(heldPositions.length, 'position')} will become open.`,
      options,
    });
  }

  function finishSelection(assignment: Assignment): void {
    onSelect(assignment);
    closeSheet();
  }

  return {
    query,
    setQuery,
    isDraft: organization?.kind === 'draft',
    candidates,
    async selectCandidate(candidate) {
      const transferMode = await chooseTransferMode(candidate);
      if (transferMode !== null)
        finishSelection({ type: 'existingPerson', personId: candidate.person.id, transferMode });
    },
    selectNewPerson: (name) => finishSelection({ type: 'newPerson', name }),
  };
}
