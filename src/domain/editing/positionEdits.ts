import type { z } from 'zod';
import { matchDepartmentColors } from '../formatting/departmentLegend';
import type { Dataset } from '../records/dataset';
import { POSITION_DEFAULTS } from '../records/defaults';
import { listChildren, listSubtree } from '../records/positionTree';
import { resolveDataset } from '../records/resolveDataset';
import { positionSchema } from '../records/schemas';
import { findAssignmentError, writeAssignment, type Assignment } from './assignment';
import { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditContext, EditResult } from './edit';
import { locatePosition } from './locatePosition';
import { getNextSortIndex, reserveSortIndexes } from './siblingOrder';
import { findMoveError, storeResolvedParents, writeMove } from './structureEdits';

export const positionFormSchema = positionSchema.pick({
  title: true,
  department: true,
  notes: true,
  parentId: true,
  style: true,
});
export type PositionFields = z.infer<typeof positionFormSchema>;

const changedFieldsSchema = positionFormSchema.partial();

interface CreatePositionInput {
  organizationId: string;
  fields: Pick<PositionFields, 'title'> & Partial<PositionFields>;
  assignment?: Assignment;
  /** Inserts the new position as the manager of this one. */
  subordinateId?: string;
}

export function createPosition(
  dataset: Dataset,
  input: CreatePositionInput,
  { now, createId }: EditContext,
): EditResult<{ positionId: string }> {
  const { organizationId, assignment, subordinateId } = input;
  const resolved = resolveDataset(dataset);
  const tree = resolved.trees.get(organizationId);
  if (!tree) return { ok: false, error: 'organizationNotFound' };
  const { data: fields } = positionFormSchema.safeParse({ ...POSITION_DEFAULTS, ...input.fields });
  if (!fields) return { ok: false, error: 'invalidInput' };
  const subordinate = subordinateId === undefined ? undefined : tree.positions.get(subordinateId);
  if (subordinateId !== undefined && !subordinate) return { ok: false, error: 'positionNotFound' };
  const id = createId();
  const error = findMoveError(tree, subordinateId ?? id, fields.parentId) ?? findAssignmentError(resolved, assignment);
  if (error) return { ok: false, error };

  const builder = new ChangeSetBuilder(dataset, now);
  const sortIndex =
    subordinate?.parentId === fields.parentId ? subordinate.sortIndex : getNextSortIndex(tree, fields.parentId);
  const position = { ...POSITION_DEFAULTS, ...fields, id, orgId: organizationId, sortIndex };
  builder.positions.insert(position);
  if (assignment) writeAssignment(builder, resolved, position, assignment, createId);
  if (subordinate) {
    storeResolvedParents(builder, dataset, tree);
    builder.positions.update(subordinate.id, { parentId: id });
  }
  if (fields.parentId !== null) builder.positions.updateAutomatically(fields.parentId, { collapsed: false });
  return { ok: true, changeSet: builder.build(), positionId: id };
}

interface UpdatePositionInput {
  positionId: string;
  /** Only the fields that the user changed, so that the others keep values from a concurrent merge. */
  fields?: Partial<PositionFields>;
  assignment?: Assignment;
  /** Also gives the position's colors and weight to each of its descendants. */
  appliesStyleToBranch?: boolean;
}

export function updatePosition(
  dataset: Dataset,
  input: UpdatePositionInput,
  { now, createId }: EditContext,
): EditResult {
  const { positionId, assignment } = input;
  const resolved = resolveDataset(dataset);
  const located = locatePosition(dataset, positionId);
  if (!located) return { ok: false, error: 'positionNotFound' };
  const { position, tree } = located;
  const { data: fields } = changedFieldsSchema.safeParse(input.fields ?? {});
  if (!fields) return { ok: false, error: 'invalidInput' };
  const { parentId = position.parentId, ...otherFields } = fields;
  const error = findMoveError(tree, positionId, parentId) ?? findAssignmentError(resolved, assignment);
  if (error) return { ok: false, error };

  const builder = new ChangeSetBuilder(dataset, now);
  if (fields.department !== undefined) {
    builder.positions.update(positionId, { style: matchDepartmentColors(tree, position.style, fields.department) });
  }
  builder.positions.update(positionId, otherFields);
  writeMove(builder, dataset, located, parentId);
  if (assignment) writeAssignment(builder, resolved, position, assignment, createId);
  if (input.appliesStyleToBranch) {
    const branchStyle = fields.style ?? position.style;
    for (const { id, style } of listSubtree(tree, positionId).slice(1)) {
      builder.positions.update(id, { style: { ...branchStyle, highlightOpen: style.highlightOpen } });
    }
  }
  return { ok: true, changeSet: builder.build() };
}

/** Adds an open position with the same title, department, notes and style, directly after the original. */
export function duplicatePosition(
  dataset: Dataset,
  input: { positionId: string },
  { now, createId }: EditContext,
): EditResult<{ positionId: string }> {
  const located = locatePosition(dataset, input.positionId);
  if (!located) return { ok: false, error: 'positionNotFound' };
  const { position, tree } = located;
  const siblings = listChildren(tree, position.parentId);
  const builder = new ChangeSetBuilder(dataset, now);
  const sortIndex = reserveSortIndexes(builder, siblings, siblings.indexOf(position) + 1, 1).start;
  const id = createId();
  builder.positions.insert({ ...position, id, sortIndex, personId: null, sourcePositionId: null, collapsed: false });
  return { ok: true, changeSet: builder.build(), positionId: id };
}
