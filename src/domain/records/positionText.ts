import { formatCount, formatNumber } from '../../utils/text';
import { formatPersonName, type PersonName } from './personName';
import type { PositionTree } from './positionTree';
import { getHolder, type PeopleById } from './resolveDataset';
import type { Position } from './schemas';

export function formatHolderName(holder: PersonName | undefined): string {
  return holder ? formatPersonName(holder) : 'Open';
}

/** Returns `Head of Product · Priya Nair`. */
export function formatPositionWithHolder(position: Position, people: PeopleById): string {
  return `${position.title} · ${formatHolderName(getHolder(people, position))}`;
}

/** Returns `48 positions · 5 open`. */
export function formatPositionCounts({ positions }: PositionTree): string {
  const openCount = [...positions.values()].filter(({ personId }) => personId === null).length;
  return `${formatCount(positions.size, 'position')} · ${formatNumber(openCount)} open`;
}
