import { formatNumber, truncateText } from '../../utils/text';
import type { RecordLists } from '../records/dataset';
import { formatPersonName } from '../records/personName';

const MAX_NAME_COUNT = 4;
const MAX_NAME_LENGTH = 32;

/** Names the first records: `Acme, Mei Tanaka and 3 more`. An organization stands for its positions. */
export function formatRecordNames({ organizations, positions, people }: RecordLists): string {
  const organizationIds = new Set(organizations.map(({ id }) => id));
  const names = [
    ...organizations.map(({ name }) => name),
    ...positions.filter(({ orgId }) => !organizationIds.has(orgId)).map(({ title }) => title),
    ...people.map(formatPersonName),
  ];
  const shownNames = names
    .slice(0, MAX_NAME_COUNT)
    .map((name) => truncateText(name, MAX_NAME_LENGTH))
    .join(', ');
  const remainingCount = names.length - MAX_NAME_COUNT;
  return remainingCount > 0 ? `${shownNames} and ${formatNumber(remainingCount)} more` : shownNames;
}
