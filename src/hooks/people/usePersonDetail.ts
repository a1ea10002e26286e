import { useMemo } from 'react';
import { deletePerson } from '../../domain/editing/personEdits';
import { listPersonPositions, type PersonPosition } from '../../domain/people/personPositions';
import { formatPersonName } from '../../domain/records/personName';
import { resolveDataset } from '../../domain/records/resolveDataset';
import type { Person } from '../../domain/records/schemas';
import { formatCount } from '../../utils/text';
import { useDialogs } from '../common/useDialogs';
import { useEdits } from '../common/useEdits';
import { useScreenDataset } from '../common/useScreenDataset';
import { useStackNavigation } from '../common/useStackNavigation';

interface PersonDetail {
  /** `undefined` once the person is deleted, which a sync can do at any time. */
  person: Person | undefined;
  positions: readonly PersonPosition[];
  deleteWithConfirmation: (person: Person) => Promise<void>;
}

function describeDeletion(positions: readonly PersonPosition[]): string {
  if (positions.length === 0) return 'They hold no positions, so no chart will change.';
  const organizationCount = new Set(positions.map(({ organization }) => organization.id)).size;
  return `${formatCount(positions.length, 'position')} in ${formatCount(organizationCount, 'organization')} will become open.`;
}

export function usePersonDetail(personId: string): PersonDetail {
  const navigation = useStackNavigation();
  const { applyEdit, showUndoToast } = useEdits();
  const { confirmAction } = useDialogs();
  const dataset = resolveDataset(useScreenDataset());
  const positions = useMemo(() => listPersonPositions(dataset, personId), [dataset, personId]);

  async function deleteWithConfirmation(person: Person): Promise<void> {
    const name = formatPersonName(person);
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: describeDeletion(positions),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const historyKey = `delete:${personId}`;
    const result = await applyEdit(deletePerson, { personId }, historyKey);
    if (!result.ok) return;
    navigation.goBack();
    showUndoToast(`${name} deleted`, historyKey);
  }

  return { person: dataset.people.get(personId), positions, deleteWithConfirmation };
}
