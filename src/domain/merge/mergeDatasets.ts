import { compareStrings } from '../../utils/collections';
import type { Dataset } from '../records/dataset';
import { copyViewState, hasSameContent, serializeContent } from '../records/recordContent';
import type { DatasetRecord } from '../records/schemas';
import { parseTimestamp } from '../records/timestamps';

/**
 * Orders two versions of one record; the result is positive if `left` wins. The newer `updatedAt` wins, then a
 * tombstone, then the greater content, so that every device chooses the same version.
 */
export function compareVersions<Item extends DatasetRecord>(left: Item, right: Item): number {
  const timeDifference =
    left.updatedAt === right.updatedAt ? 0 : parseTimestamp(left.updatedAt) - parseTimestamp(right.updatedAt);
  if (timeDifference !== 0) return timeDifference;
  if (left.deleted !== right.deleted) return left.deleted ? 1 : -1;
  return hasSameContent(left, right) ? 0 : compareStrings(serializeContent(left), serializeContent(right));
}

function mergeRecords<Item extends DatasetRecord>(
  localRecords: ReadonlyMap<string, Item>,
  remoteRecords: ReadonlyMap<string, Item>,
): ReadonlyMap<string, Item> {
  const mergedRecords = new Map(localRecords);
  for (const remote of remoteRecords.values()) {
    const local = localRecords.get(remote.id);
    if (!local) mergedRecords.set(remote.id, remote);
    else if (compareVersions(remote, local) > 0) mergedRecords.set(remote.id, copyViewState(remote, local));
  }
  return mergedRecords;
}

/**
 * Returns the union of both datasets by id, with the winning version of each record. It repairs nothing; see
 * `resolveDataset`. Local records that win keep their identity.
 */
export function mergeDatasets(local: Dataset, remote: Dataset): Dataset {
  return {
    organizations: mergeRecords(local.organizations, remote.organizations),
    positions: mergeRecords(local.positions, remote.positions),
    people: mergeRecords(local.people, remote.people),
  };
}
