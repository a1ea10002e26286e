import { groupByKey, sortByKey } from '../../utils/collections';
import { getParent, listSubtree, type PositionTree } from '../records/positionTree';
import { getNameKey } from '../records/recordSearch';
import type { PeopleById } from '../records/resolveDataset';
import type { Person, Position } from '../records/schemas';
import type { MatchedTrees } from './listChanges';

/** A position that a person holds. `manager` is `undefined` at the top of the chart. */
export interface ReportingLine {
  position: Position;
  manager: Position | undefined;
}

const EFFECT_KINDS = ['unassigned', 'joined', 'managerChanged'] as const;
export type PersonEffectKind = (typeof EFFECT_KINDS)[number];

export interface PersonEffect {
  kind: PersonEffectKind;
  person: Person;
  before: readonly ReportingLine[];
  after: readonly ReportingLine[];
}

function groupLinesByPersonId(tree: PositionTree): Map<string | null, ReportingLine[]> {
  const lines = listSubtree(tree, null).map((position) => ({ position, manager: getParent(tree, position) }));
  return groupByKey(lines, ({ position }) => position.personId);
}

/** Lists the managers in `lines`. A person who holds both ends of a line is not their own manager. */
export function listManagers(lines: readonly ReportingLine[]): ReportingLine['manager'][] {
  return lines.filter(({ position, manager }) => manager?.personId !== position.personId).map(({ manager }) => manager);
}

/** Identifies each manager by its holder, or by `getPositionId` if the position is open. */
function getManagersKey(lines: readonly ReportingLine[], getPositionId: (manager: Position) => string): string {
  const managerIds = listManagers(lines).map((manager) => manager && (manager.personId ?? getPositionId(manager)));
  return [...new Set(managerIds)].sort().join();
}

/** Lists the people who lose their last position, gain their first, or get another manager; by kind, then by name. */
export function listPersonEffects(trees: MatchedTrees, people: PeopleById): PersonEffect[] {
  function findEffectKind(before: ReportingLine[], after: ReportingLine[]): PersonEffectKind | null {
    if (after.length === 0) return before.length > 0 ? 'unassigned' : null;
    if (before.length === 0) return 'joined';
    const beforeKey = getManagersKey(before, ({ id }) => trees.counterparts.get(id)?.id ?? id);
    return beforeKey === getManagersKey(after, ({ id }) => id) ? null : 'managerChanged';
  }

  const beforeLines = groupLinesByPersonId(trees.before);
  const afterLines = groupLinesByPersonId(trees.after);
  const effects: PersonEffect[] = [];
  for (const person of people.values()) {
    const before = beforeLines.get(person.id) ?? [];
    const after = afterLines.get(person.id) ?? [];
    const kind = findEffectKind(before, after);
    if (kind) effects.push({ kind, person, before, after });
  }
  const sortedEffects = sortByKey(effects, ({ person }) => getNameKey(person));
  return EFFECT_KINDS.flatMap((kind) => sortedEffects.filter((effect) => effect.kind === kind));
}
