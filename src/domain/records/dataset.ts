import { indexById } from '../../utils/collections';
import type { Organization, Person, Position } from './schemas';

/** All stored records by id, tombstones included. Screens and exports read `resolveDataset(dataset)` instead. */
export interface Dataset {
  readonly organizations: ReadonlyMap<string, Organization>;
  readonly positions: ReadonlyMap<string, Position>;
  readonly people: ReadonlyMap<string, Person>;
}

export interface RecordLists {
  readonly organizations: readonly Organization[];
  readonly positions: readonly Position[];
  readonly people: readonly Person[];
}

export const COLLECTION_NAMES = ['organizations', 'positions', 'people'] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

export function createDataset({ organizations = [], positions = [], people = [] }: Partial<RecordLists> = {}): Dataset {
  return { organizations: indexById(organizations), positions: indexById(positions), people: indexById(people) };
}

export function listRecords(dataset: Dataset): RecordLists {
  return {
    organizations: [...dataset.organizations.values()],
    positions: [...dataset.positions.values()],
    people: [...dataset.people.values()],
  };
}
