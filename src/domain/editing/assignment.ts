import { PERSON_DEFAULTS } from '../records/defaults';
import type { PersonName } from '../records/personName';
import { groupPositionsByPersonId, type ResolvedDataset } from '../records/resolveDataset';
import { hasName, personFieldsSchema, type Position } from '../records/schemas';
import type { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditError } from './edit';

/**
 * What happens to the other positions that the person holds in the same organization: they become open (`move`), stay
 * as they are (`keep`), or go to the replaced holder (`swap`).
 */
export type TransferMode = 'move' | 'keep' | 'swap';

export type Assignment =
  | { type: 'open' }
  | { type: 'existingPerson'; personId: string; transferMode: TransferMode }
  | { type: 'newPerson'; name: PersonName };

const personNameSchema = personFieldsSchema.pick({ firstName: true, lastName: true }).refine(hasName);

export function isValidPersonName(name: PersonName): boolean {
  return personNameSchema.safeParse(name).success;
}

export function listHeldPositions(resolved: ResolvedDataset, personId: string, organizationId: string): Position[] {
  return (groupPositionsByPersonId(resolved).get(personId) ?? []).filter(({ orgId }) => orgId === organizationId);
}

export function findAssignmentError(resolved: ResolvedDataset, assignment: Assignment | undefined): EditError | null {
  if (assignment?.type === 'existingPerson' && !resolved.people.has(assignment.personId)) return 'personNotFound';
  if (assignment?.type === 'newPerson' && !isValidPersonName(assignment.name)) return 'invalidInput';
  return null;
}

/** Applies `assignment`, which `findAssignmentError` has accepted, to `target`. */
export function writeAssignment(
  builder: ChangeSetBuilder,
  resolved: ResolvedDataset,
  target: Pick<Position, 'id' | 'orgId' | 'personId'>,
  assignment: Assignment,
  createId: () => string,
): void {
  if (assignment.type === 'open') {
    builder.positions.update(target.id, { personId: null });
    return;
  }
  if (assignment.type === 'newPerson') {
    const personId = createId();
    builder.people.insert({ ...PERSON_DEFAULTS, ...personNameSchema.parse(assignment.name), id: personId });
    builder.positions.update(target.id, { personId });
    return;
  }
  const { personId, transferMode } = assignment;
  if (transferMode !== 'keep') {
    const successorId = transferMode === 'swap' ? target.personId : null;
    for (const { id } of listHeldPositions(resolved, personId, target.orgId)) {
      builder.positions.update(id, { personId: successorId });
    }
  }
  builder.positions.update(target.id, { personId });
}
