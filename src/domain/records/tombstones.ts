import { PERSON_DEFAULTS } from './defaults';
import type { Organization, Person, Position } from './schemas';

interface TombstoneFields {
  organizations: Partial<Organization>;
  positions: Partial<Position>;
  people: Partial<Person>;
}

/**
 * The fields that a deletion overwrites. Personal data is erased. A position keeps `parentId`, so that a subordinate
 * added on another device attaches to the nearest live ancestor.
 */
export const TOMBSTONE_FIELDS: TombstoneFields = {
  organizations: { deleted: true },
  positions: { deleted: true, notes: '', personId: null },
  people: { deleted: true, ...PERSON_DEFAULTS },
};
