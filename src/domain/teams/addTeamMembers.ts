import { MAX_LENGTH } from '../../config/limits';
import { truncateText } from '../../utils/text';
import { findAssignmentError, writeAssignment, type Assignment } from '../editing/assignment';
import { ChangeSetBuilder } from '../editing/ChangeSetBuilder';
import type { EditContext, EditResult } from '../editing/edit';
import { getNextSortIndex } from '../editing/siblingOrder';
import type { Dataset } from '../records/dataset';
import { POSITION_DEFAULTS, SORT_INDEX_STEP } from '../records/defaults';
import { resolveDataset, type PeopleById } from '../records/resolveDataset';

export const LEAD_TITLE = 'Team lead';
const DEFAULT_MEMBER_TITLE = 'Team member';

export interface AddTeamMembersInput {
  organizationId: string;
  parentId: string | null;
  /** Gets a new position between `parentId` and the members. */
  lead?: Assignment;
  members: readonly Assignment[];
}

function getMemberTitle(people: PeopleById, member: Assignment): string {
  const jobNote = member.type === 'existingPerson' ? people.get(member.personId)?.jobNote : undefined;
  return jobNote ? truncateText(jobNote, MAX_LENGTH.title) : DEFAULT_MEMBER_TITLE;
}

/** Creates one filled position for each of `members`, in their order, after the existing siblings. */
export function addTeamMembers(
  dataset: Dataset,
  { organizationId, parentId, lead, members }: AddTeamMembersInput,
  { now, createId }: EditContext,
): EditResult {
  const resolved = resolveDataset(dataset);
  const tree = resolved.trees.get(organizationId);
  if (!tree) return { ok: false, error: 'organizationNotFound' };
  if (parentId !== null && !tree.positions.has(parentId)) return { ok: false, error: 'parentNotFound' };
  for (const assignment of [lead, ...members]) {
    const error = findAssignmentError(resolved, assignment);
    if (error) return { ok: false, error };
  }

  const builder = new ChangeSetBuilder(dataset, now);

  function insertPosition(holder: Assignment, title: string, managerId: string | null, sortIndex: number): string {
    const position = {
      ...POSITION_DEFAULTS,
      id: createId(),
      orgId: organizationId,
      title,
      parentId: managerId,
      sortIndex,
    };
    builder.positions.insert(position);
    writeAssignment(builder, resolved, position, holder, createId);
    return position.id;
  }

  const managerId = lead ? insertPosition(lead, LEAD_TITLE, parentId, getNextSortIndex(tree, parentId)) : parentId;
  const firstSortIndex = getNextSortIndex(tree, managerId);
  for (const [index, member] of members.entries()) {
    insertPosition(
      member,
      getMemberTitle(resolved.people, member),
      managerId,
      firstSortIndex + index * SORT_INDEX_STEP,
    );
  }
  if (parentId !== null) builder.positions.updateAutomatically(parentId, { collapsed: false });
  return { ok: true, changeSet: builder.build() };
}
