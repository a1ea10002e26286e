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

function countOpenPositions(positions: Iterable<Position>): number {
  let openCount = 0;
  for (const { personId } of positions) {
    if (personId === null) openCount += 1;
  }
  return openCount;
}

/** Returns `48 positions · 5 open`. */
export function formatPositionCounts({ positions }: PositionTree): string {
  return `${formatCount(positions.size, 'position')} · ${formatNumber(countOpenPositions(positions.values()))} open`;
}
