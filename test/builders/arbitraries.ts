import fc from 'fast-check';
import type { Position } from '../../src/domain/records/schemas';
import { buildPosition } from './records';

/** Parameters for `fc.assert`. The `PROPERTY_RUNS` environment variable overrides `runCount`. */
export function getPropertyOptions(runCount = 100) {
  return { seed: 20270108, numRuns: Number(process.env.PROPERTY_RUNS ?? runCount) };
}

/** Generates the positions of a valid forest. Each position follows its parent in the array. */
export function createForestArbitrary(maxPositionCount = 40) {
  return fc.array(fc.nat(), { minLength: 1, maxLength: maxPositionCount, size: 'max' }).map((parentChoices) => {
    const positions: Position[] = [];
    for (const [index, choice] of parentChoices.entries()) {
      const parent = positions[choice % (index + 1)];
      positions.push(buildPosition({ title: `Position ${index}`, parentId: parent?.id ?? null }));
    }
    return positions;
  });
}
