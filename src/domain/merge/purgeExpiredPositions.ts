import { indexById } from '../../utils/collections';
import type { Dataset } from '../records/dataset';
import { parseTimestamp } from '../records/timestamps';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

/**
 * Returns `dataset` without the positions of organizations whose tombstone is at least 90 days old. Until then they are
 * kept, so that an undo or another device's newer edit revives the organization whole.
 */
export function purgeExpiredPositions(dataset: Dataset, now: number): Dataset {
  const expiredOrganizations = indexById(
    [...dataset.organizations.values()].filter(
      ({ deleted, updatedAt }) => deleted && now - parseTimestamp(updatedAt) >= RETENTION_MS,
    ),
  );
  if (expiredOrganizations.size === 0) return dataset;
  const positions = [...dataset.positions.values()].filter(({ orgId }) => !expiredOrganizations.has(orgId));
  return { ...dataset, positions: indexById(positions) };
}
