import { formatCount } from '../../utils/text';
import { COLLECTION_NAMES, type CollectionName } from './dataset';

type RecordCounts = Readonly<Record<CollectionName, number>>;

const SINGULAR_NOUNS: Record<CollectionName, string> = {
  organizations: 'organization',
  positions: 'position',
  people: 'person',
};

export function countRecords(records: Readonly<Record<CollectionName, readonly unknown[]>>): RecordCounts {
  return {
    organizations: records.organizations.length,
    positions: records.positions.length,
    people: records.people.length,
  };
}

/** Formats the counts above zero: `1 organization, 12 positions and 9 people`. All zeros give an empty string. */
export function formatRecordCounts(counts: RecordCounts): string {
  const names = COLLECTION_NAMES.filter((name) => counts[name] > 0);
  const phrases = names.map((name) => formatCount(counts[name], SINGULAR_NOUNS[name], name));
  const lastPhrase = phrases.pop() ?? '';
  return phrases.length > 0 ? `${phrases.join(', ')} and ${lastPhrase}` : lastPhrase;
}
