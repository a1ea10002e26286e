import { formatCount } from '../../utils/text';
import { formatPersonName } from '../records/personName';
import { getHolder, type PeopleById } from '../records/resolveDataset';
import { formatTransition, type EntryText } from './changeText';
import type { Comparison } from './compareOrganizations';
import { listManagers, type PersonEffect, type ReportingLine } from './personEffects';

const MAX_LISTED_NAMES = 3;

/** Returns the distinct `names` as `A, B, C and 2 others`. */
function formatNameList(names: readonly string[]): string {
  const distinctNames = [...new Set(names)];
  const text = distinctNames.slice(0, MAX_LISTED_NAMES).join(', ');
  const omittedCount = distinctNames.length - MAX_LISTED_NAMES;
  return omittedCount > 0 ? `${text} and ${formatCount(omittedCount, 'other')}` : text;
}

function formatTitles(lines: readonly ReportingLine[]): string {
  return formatNameList(lines.map(({ position }) => position.title));
}

function formatManagers(lines: readonly ReportingLine[], people: PeopleById): string {
  const names = listManagers(lines).map((manager) => {
    if (!manager) return 'No manager';
    const holder = getHolder(people, manager);
    return holder ? formatPersonName(holder) : `${manager.title} (Open)`;
  });
  return formatNameList(names);
}

export function describePersonEffect({ people }: Comparison, effect: PersonEffect): EntryText {
  const label = formatPersonName(effect.person);
  switch (effect.kind) {
    case 'unassigned':
      return { label, detail: `Was ${formatTitles(effect.before)}` };
    case 'joined':
      return { label, detail: formatTitles(effect.after) };
    case 'managerChanged':
      return { label, detail: formatTransition((side) => formatManagers(effect[side], people)) };
  }
}

/** Returns one sentence about `personEffects`. People without a position take priority over the other effects. */
export function summarizePersonEffects({ organization, personEffects }: Comparison): string {
  const unassignedCount = personEffects.filter(({ kind }) => kind === 'unassigned').length;
  if (unassignedCount === 0) return `${formatCount(personEffects.length, 'person is', 'people are')} affected`;
  const scope = organization.kind === 'draft' ? 'this draft' : 'this organization';
  return `${formatCount(unassignedCount, 'person has', 'people have')} no position in ${scope}`;
}
