import type { z } from 'zod';
import { MAX_LENGTH } from '../../config/limits';
import { truncateText } from '../../utils/text';
import type { Dataset } from '../records/dataset';
import type { PositionTree } from '../records/positionTree';
import { getTree, resolveDataset, type ResolvedDataset } from '../records/resolveDataset';
import { organizationSchema } from '../records/schemas';
import { formatTimestamp } from '../records/timestamps';
import { computeTreeChecksum } from '../records/treeChecksum';
import { ChangeSetBuilder } from './ChangeSetBuilder';
import type { EditContext, EditResult } from './edit';
import { listWithDistinctSortIndexes } from './siblingOrder';

export const organizationFormSchema = organizationSchema.pick({ name: true, kind: true });
export type OrganizationFields = z.infer<typeof organizationFormSchema>;

interface OrganizationReference {
  organizationId: string;
}

export function createOrganization(
  dataset: Dataset,
  input: OrganizationFields,
  { now, createId }: EditContext,
): EditResult<OrganizationReference> {
  const { data: fields } = organizationFormSchema.safeParse(input);
  if (!fields) return { ok: false, error: 'invalidInput' };
  const organizationId = createId();
  const builder = new ChangeSetBuilder(dataset, now);
  builder.organizations.insert({ ...fields, id: organizationId, sourceOrgId: null, createdAt: formatTimestamp(now) });
  return { ok: true, changeSet: builder.build(), organizationId };
}

export function updateOrganization(
  dataset: Dataset,
  input: OrganizationReference & { fields: Partial<OrganizationFields> },
  { now }: EditContext,
): EditResult {
  if (!resolveDataset(dataset).organizations.has(input.organizationId))
    return { ok: false, error: 'organizationNotFound' };
  const { data: fields } = organizationFormSchema.partial().safeParse(input.fields);
  if (!fields) return { ok: false, error: 'invalidInput' };
  const builder = new ChangeSetBuilder(dataset, now);
  builder.organizations.update(input.organizationId, fields);
  return { ok: true, changeSet: builder.build() };
}

/** Writes one tombstone. After a cascade to the positions, a merge could restore half of the organization. */
export function deleteOrganization(
  dataset: Dataset,
  { organizationId }: OrganizationReference,
  { now }: EditContext,
): EditResult {
  if (!resolveDataset(dataset).organizations.has(organizationId)) return { ok: false, error: 'organizationNotFound' };
  const builder = new ChangeSetBuilder(dataset, now);
  builder.organizations.delete(organizationId);
  return { ok: true, changeSet: builder.build() };
}

/** Returns `<sourceName> (<label>)`, numbered if that name is taken and shortened to the length limit. */
export function createCopyName(resolved: ResolvedDataset, sourceName: string, label: string): string {
  const takenNames = new Set(Array.from(resolved.organizations.values(), ({ name }) => name));
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${label})` : ` (${label} ${copyNumber})`;
    const name = truncateText(sourceName, MAX_LENGTH.organizationName - suffix.length) + suffix;
    if (!takenNames.has(name)) return name;
  }
}

/** Inserts a draft that holds a copy of `tree`, the positions of `sourceOrgId`, and returns the draft's id. */
export function insertDraft(
  builder: ChangeSetBuilder,
  { tree, ...fields }: { name: string; sourceOrgId: string; sourceChecksum: string; tree: PositionTree },
  { now, createId }: EditContext,
): string {
  const orgId = createId();
  builder.organizations.insert({ ...fields, id: orgId, kind: 'draft', createdAt: formatTimestamp(now) });
  const copyIds = new Map<string | null, string>();
  for (const position of listWithDistinctSortIndexes(tree)) {
    const id = createId();
    copyIds.set(position.id, id);
    const parentId = copyIds.get(position.parentId) ?? null;
    builder.positions.insert({ ...position, id, orgId, parentId, sourcePositionId: position.id });
  }
  return orgId;
}

export function copyAsDraft(
  dataset: Dataset,
  { organizationId }: OrganizationReference,
  context: EditContext,
): EditResult<{ draftId: string }> {
  const resolved = resolveDataset(dataset);
  const source = resolved.organizations.get(organizationId);
  if (!source) return { ok: false, error: 'organizationNotFound' };
  const name = createCopyName(resolved, source.name.replace(/ \(draft( \d+)?\)$/, ''), 'draft');
  const builder = new ChangeSetBuilder(dataset, context.now);
  const sourceLink = { sourceOrgId: source.id, sourceChecksum: computeTreeChecksum(dataset, source.id) };
  const draftId = insertDraft(builder, { ...sourceLink, name, tree: getTree(resolved, source.id) }, context);
  return { ok: true, changeSet: builder.build(), draftId };
}
