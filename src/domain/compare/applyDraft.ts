import { formatDate } from '../../utils/dates';
import { EMPTY_CHANGE_SET } from '../editing/changeSet';
import { ChangeSetBuilder } from '../editing/ChangeSetBuilder';
import type { EditContext, EditResult } from '../editing/edit';
import { createCopyName, insertDraft } from '../editing/organizationEdits';
import { listWithDistinctSortIndexes } from '../editing/siblingOrder';
import type { Dataset } from '../records/dataset';
import { resolveDataset } from '../records/resolveDataset';
import { computeTreeChecksum } from '../records/treeChecksum';
import { compareOrganizations, type Comparison } from './compareOrganizations';
import { isDraftOf } from './draftSources';

/** Rewrites the positions of `comparison.baseline` to match `comparison.after`. */
function writePositions(
  builder: ChangeSetBuilder,
  dataset: Dataset,
  { baseline, before, after, counterparts }: Comparison,
  createId: () => string,
): void {
  const targetIds = new Map<string | null, string>();
  for (const position of listWithDistinctSortIndexes(after)) {
    const { title, department, notes, style, sortIndex, collapsed } = position;
    const parentId = targetIds.get(position.parentId) ?? null;
    // The stored value, so that undoing the deletion of a person fills the position again.
    const personId = dataset.positions.get(position.id)?.personId ?? null;

    const fields = { title, department, notes, style, parentId, personId, sortIndex };
    const counterpart = counterparts.get(position.id);
    const id = counterpart?.id ?? createId();
    targetIds.set(position.id, id);
    if (counterpart) builder.positions.update(id, fields);
    // The link is stored on the new record. If it were on the draft's position, undo would revert later draft edits.
    else builder.positions.insert({ ...fields, id, orgId: baseline.id, sourcePositionId: position.id, collapsed });
  }
  for (const id of before.positions.keys()) {
    if (!counterparts.has(id)) builder.positions.delete(id);
  }
}

/** Makes `sourceId` match its draft `draftId`, and keeps the previous structure as a dated draft. */
export function applyDraft(
  dataset: Dataset,
  { draftId, sourceId }: { draftId: string; sourceId: string },
  context: EditContext,
): EditResult {
  const comparison = compareOrganizations(dataset, { baselineId: sourceId, organizationId: draftId });
  if (!comparison) return { ok: false, error: 'organizationNotFound' };
  if (!isDraftOf(dataset, comparison.organization, sourceId)) return { ok: false, error: 'invalidInput' };
  if (comparison.isIdentical) return { ok: true, changeSet: EMPTY_CHANGE_SET };

  const builder = new ChangeSetBuilder(dataset, context.now);
  writePositions(builder, dataset, comparison, context.createId);
  // The source now has the draft's content, and only later edits count as edits made after either draft.
  const sourceLink = { sourceOrgId: sourceId, sourceChecksum: computeTreeChecksum(dataset, draftId) };
  builder.organizations.updateAutomatically(draftId, sourceLink);
  const name = createCopyName(resolveDataset(dataset), comparison.baseline.name, `before ${formatDate(context.now)}`);
  insertDraft(builder, { ...sourceLink, name, tree: comparison.before }, context);
  return { ok: true, changeSet: builder.build() };
}
