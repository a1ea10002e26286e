import { groupByKey } from '../../utils/collections';
import { memoizeByIdentity } from '../../utils/memoize';
import { formatCount, formatNumber } from '../../utils/text';
import { getTreeStatistics, type TreeStatistics } from '../records/treeStatistics';
import { CHANGE_KIND_DISPLAY } from './changeKinds';
import type { Comparison } from './compareOrganizations';
import type { ChangeKind } from './listChanges';
import type { PersonEffectKind } from './personEffects';

export interface Figure {
  label: string;
  /** The numbers before and after: `48→49`. */
  value: string;
  color: 'accent' | 'onSurfaceMuted';
}

const FIGURES: readonly { label: string; key: keyof TreeStatistics }[] = [
  { label: 'Positions', key: 'positionCount' },
  { label: 'Open', key: 'openCount' },
  { label: 'Levels', key: 'levelCount' },
  { label: 'Largest team', key: 'largestTeamSize' },
];

const EFFECT_LABELS: Record<PersonEffectKind, string> = {
  unassigned: 'People with no position',
  joined: 'New people',
  managerChanged: 'People with a new manager',
};

export const groupChangesByKind = memoizeByIdentity(({ changes }: Comparison) =>
  groupByKey(changes, ({ kind }) => kind),
);

export const groupEffectsByKind = memoizeByIdentity(({ personEffects }: Comparison) =>
  groupByKey(personEffects, ({ kind }) => kind),
);

/** Lists the statistics of both trees. An unchanged one is muted. */
export function listFigures({ before, after }: Comparison): Figure[] {
  return FIGURES.map(({ label, key }) => {
    const beforeValue = formatNumber(getTreeStatistics(before)[key]);
    const afterValue = formatNumber(getTreeStatistics(after)[key]);
    return {
      label,
      value: `${beforeValue}→${afterValue}`,
      color: beforeValue === afterValue ? 'onSurfaceMuted' : 'accent',
    };
  });
}

/** Returns `Moved · 2`. */
export function formatChangeHeading(comparison: Comparison, kind: ChangeKind): string {
  const changeCount = groupChangesByKind(comparison).get(kind)?.length ?? 0;
  return `${CHANGE_KIND_DISPLAY[kind].label} · ${formatNumber(changeCount)}`;
}

/** Returns `New people · 2`. */
export function formatEffectHeading(comparison: Comparison, kind: PersonEffectKind): string {
  return `${EFFECT_LABELS[kind]} · ${formatNumber(groupEffectsByKind(comparison).get(kind)?.length ?? 0)}`;
}

/** Returns `3 changes: 1 moved, 2 reassigned.` A no-break space keeps each number with its kind. */
function formatChangeCounts(comparison: Comparison): string {
  const counts = Array.from(
    groupChangesByKind(comparison),
    ([kind, changes]) => `${formatNumber(changes.length)}\u00a0${CHANGE_KIND_DISPLAY[kind].label.toLowerCase()}`,
  );
  return `${formatCount(comparison.changes.length, 'change')}: ${counts.join(', ')}.`;
}

/** Returns the message with which the user confirms `applyDraft`. */
export function formatApplyConfirmation(comparison: Comparison, isSourceEdited: boolean): string {
  const paragraphs = [
    comparison.changes.length > 0 ? formatChangeCounts(comparison) : 'Only formatting, notes or order will change.',
    isSourceEdited &&
      `${comparison.baseline.name} was edited after this draft was made. Applying will revert those edits.`,
    'The current structure will be kept as a dated draft.',
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
