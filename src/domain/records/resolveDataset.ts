import { groupByKey, indexById } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import type { Dataset } from './dataset';
import { createPositionTree, EMPTY_TREE, type PositionTree } from './positionTree';
import { resolveParentIds } from './resolveParentIds';
import type { DatasetRecord, Organization, Person, Position } from './schemas';

export type PeopleById = ReadonlyMap<string, Person>;

/** The records that users see: no tombstone, no cycle and no dangling reference. */
export interface ResolvedDataset {
  readonly organizations: ReadonlyMap<string, Organization>;
  readonly people: PeopleById;
  /** One tree for each live organization, by organization id. */
  readonly trees: ReadonlyMap<string, PositionTree>;
}

interface TreeCacheEntry {
  storedPositions: readonly Position[];
  people: PeopleById;
  tree: PositionTree;
}

function omitTombstones<Item extends DatasetRecord>(records: ReadonlyMap<string, Item>): ReadonlyMap<string, Item> {
  return indexById([...records.values()].filter((record) => !record.deleted));
}

const getLiveOrganizations = memoizeByIdentity(omitTombstones<Organization>);
const getLivePeople = memoizeByIdentity(omitTombstones<Person>);

function resolveTree(storedPositions: readonly Position[], people: PeopleById): PositionTree {
  const parentIds = resolveParentIds(storedPositions);
  const positions = storedPositions
    .filter((position) => !position.deleted)
    .map((position) => {
      const parentId = parentIds.get(position.id) ?? null;
      const personId = position.personId !== null && people.has(position.personId) ? position.personId : null;
      const isUnchanged = parentId === position.parentId && personId === position.personId;
      return isUnchanged ? position : { ...position, parentId, personId };
    });
  return createPositionTree(positions);
}

const treeCache = new WeakMap<Organization, TreeCacheEntry>();

/** Reuses the previous tree of `organization` if its inputs are identical, so an edit rebuilds only one tree. */
function getCachedTree(organization: Organization, storedPositions: Position[], people: PeopleById): PositionTree {
  const entry = treeCache.get(organization);
  const isCurrent =
    entry?.people === people &&
    entry.storedPositions.length === storedPositions.length &&
    entry.storedPositions.every((position, index) => position === storedPositions[index]);
  if (isCurrent) return entry.tree;
  const tree = resolveTree(storedPositions, people);
  treeCache.set(organization, { storedPositions, people, tree });
  return tree;
}

/**
 * Derives the view of `dataset` that screens, counts and exports read. A merge can produce cycles and dangling
 * references; they are repaired here and not in storage, because a stored repair could overwrite another device's edit.
 */
export const resolveDataset = memoizeByIdentity((dataset: Dataset): ResolvedDataset => {
  const organizations = getLiveOrganizations(dataset.organizations);
  const people = getLivePeople(dataset.people);
  const positionsByOrgId = groupByKey(dataset.positions.values(), (position) => position.orgId);
  const trees = new Map<string, PositionTree>();
  for (const organization of organizations.values()) {
    trees.set(organization.id, getCachedTree(organization, positionsByOrgId.get(organization.id) ?? [], people));
  }
  return { organizations, people, trees };
});

function listPositions({ trees }: ResolvedDataset): Position[] {
  return [...trees.values()].flatMap((tree) => [...tree.positions.values()]);
}

/** Returns the records of `resolveDataset(dataset)` by id, with the positions of all organizations in one map. */
export function getVisibleRecords(dataset: Dataset): Dataset {
  const resolved = resolveDataset(dataset);
  return {
    organizations: resolved.organizations,
    positions: indexById(listPositions(resolved)),
    people: resolved.people,
  };
}

/** Returns the tree of `organizationId`, which is empty if the organization is deleted or unknown. */
export function getTree(resolved: ResolvedDataset, organizationId: string): PositionTree {
  return resolved.trees.get(organizationId) ?? EMPTY_TREE;
}

/** Returns the person assigned to `position`, or `undefined` if it is open. */
export function getHolder(people: PeopleById, position: Pick<Position, 'personId'>): Person | undefined {
  return position.personId === null ? undefined : people.get(position.personId);
}

/** Groups the positions of all organizations by `personId`. The key `null` holds the open positions. */
export const groupPositionsByPersonId = memoizeByIdentity(
  (resolved: ResolvedDataset): ReadonlyMap<string | null, readonly Position[]> =>
    groupByKey(listPositions(resolved), (position) => position.personId),
);
