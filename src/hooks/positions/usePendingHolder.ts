import type { Assignment } from '../../domain/editing/assignment';
import type { PersonName } from '../../domain/records/personName';
import { groupPositionsByPersonId } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';
import { formatCount } from '../../utils/text';
import { useDataset } from '../common/useDataset';

export interface PendingHolder {
  holder: (PersonName & { id: string }) | undefined;
  detail: string;
}

const NO_HOLDER: PendingHolder = { holder: undefined, detail: 'No one is assigned' };

/** Returns who will hold `position` once `assignment` is saved. */
export function usePendingHolder(position: Position | undefined, assignment: Assignment | undefined): PendingHolder {
  const resolved = useDataset((dataset) => dataset);
  if (assignment?.type === 'open') return NO_HOLDER;
  if (assignment?.type === 'newPerson') return { holder: { ...assignment.name, id: 'unsaved' }, detail: 'New person' };

  const personId = assignment?.personId ?? position?.personId;
  const holder = personId ? resolved.people.get(personId) : undefined;
  if (!holder) return NO_HOLDER;
  if (assignment?.transferMode === 'move') return { holder, detail: 'Moving here' };
  if (assignment?.transferMode === 'swap') return { holder, detail: 'Swapping' };
  const otherCount =
    groupPositionsByPersonId(resolved)
      .get(holder.id)
      ?.filter(({ id }) => id !== position?.id).length ?? 0;
  return { holder, detail: otherCount === 0 ? 'No other position' : formatCount(otherCount, 'other position') };
}
