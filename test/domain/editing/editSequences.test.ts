import fc from 'fast-check';
import { applyChangeSet, type ChangeSet } from '../../../src/domain/editing/changeSet';
import type { EditResult } from '../../../src/domain/editing/edit';
import { createPosition, duplicatePosition, updatePosition } from '../../../src/domain/editing/positionEdits';
import { revertChangeSet } from '../../../src/domain/editing/revertChangeSet';
import { deletePosition, movePosition, reorderPosition } from '../../../src/domain/editing/structureEdits';
import { applyPreset } from '../../../src/domain/formatting/presets';
import type { Dataset } from '../../../src/domain/records/dataset';
import { listSubtree } from '../../../src/domain/records/positionTree';
import { serializeContent } from '../../../src/domain/records/recordContent';
import { resolveDataset } from '../../../src/domain/records/resolveDataset';
import type { Position } from '../../../src/domain/records/schemas';
import { createForestArbitrary, getPropertyOptions } from '../../builders/arbitraries';
import { editContext, NOW } from '../../builders/edits';
import { buildDataset, ORGANIZATION_ID as organizationId } from '../../builders/records';
import { resolveTree } from '../../builders/trees';

const NEW_HIRE = { type: 'newPerson', name: { firstName: 'Sam', lastName: '' } } as const;

const EDITS: Record<string, (dataset: Dataset, position: Position, other: Position) => EditResult> = {
  add: (dataset, { id }) =>
    createPosition(
      dataset,
      { organizationId, fields: { title: 'New', parentId: id }, assignment: NEW_HIRE },
      editContext,
    ),
  insertManager: (dataset, { id }, other) =>
    createPosition(
      dataset,
      { organizationId, fields: { title: 'Lead', parentId: other.parentId }, subordinateId: id },
      editContext,
    ),
  rename: (dataset, { id }, other) =>
    updatePosition(dataset, { positionId: id, fields: { title: other.title, notes: other.id } }, editContext),
  move: (dataset, { id }, other) => movePosition(dataset, { positionId: id, parentId: other.id }, editContext),
  reorder: (dataset, { id }) => reorderPosition(dataset, { positionId: id, offset: 1 }, editContext),
  duplicate: (dataset, { id }) => duplicatePosition(dataset, { positionId: id }, editContext),
  deleteOne: (dataset, { id }) => deletePosition(dataset, { positionId: id, mode: 'moveChildrenUp' }, editContext),
  deleteSubtree: (dataset, { id }) => deletePosition(dataset, { positionId: id, mode: 'deleteSubtree' }, editContext),
  applyPreset: (dataset) => applyPreset(dataset, { organizationId, preset: 'level' }, editContext),
};

const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...Object.keys(EDITS)), fc.nat(), fc.nat()), {
  maxLength: 30,
  size: 'max',
});

const sequenceArbitrary = fc.tuple(createForestArbitrary(15), stepsArbitrary).map(([initialPositions, steps]) => {
  const initial = buildDataset({ positions: initialPositions });
  const changeSets: ChangeSet[] = [];
  let edited = initial;
  for (const [name, index, otherIndex] of steps) {
    const positions = listSubtree(resolveTree(edited), null);
    if (positions.length === 0) break;
    const result = EDITS[name](edited, positions[index % positions.length], positions[otherIndex % positions.length]);
    if (!result.ok) continue;
    changeSets.push(result.changeSet);
    edited = applyChangeSet(edited, result.changeSet);
  }
  return { initial, edited, changeSets };
});

/** Reverts `changeSets` from last to first, and returns the reversals in the order in which they were applied. */
function revertAll(start: Dataset, changeSets: ChangeSet[]) {
  let dataset = start;
  const reversals = [...changeSets].reverse().map((changeSet) => {
    const reversal = revertChangeSet(dataset, changeSet, NOW);
    dataset = applyChangeSet(dataset, reversal);
    return reversal;
  });
  return { dataset, reversals };
}

function listContent(dataset: Dataset) {
  return [...listSubtree(resolveTree(dataset), null), ...resolveDataset(dataset).people.values()].map(serializeContent);
}

test('any edit sequence stores a forest that needs no repair', () => {
  const property = fc.property(sequenceArbitrary, ({ edited }) => {
    const storedPositions = [...edited.positions.values()].filter(({ deleted }) => !deleted);
    expect(new Set(listSubtree(resolveTree(edited), null))).toEqual(new Set(storedPositions));
  });
  fc.assert(property, getPropertyOptions());
});

test('undoing every edit restores the earlier content', () => {
  const property = fc.property(sequenceArbitrary, ({ initial, edited, changeSets }) => {
    expect(listContent(revertAll(edited, changeSets).dataset)).toEqual(listContent(initial));
  });
  fc.assert(property, getPropertyOptions());
});

test('redoing every undone edit restores the edited content', () => {
  const property = fc.property(sequenceArbitrary, ({ edited, changeSets }) => {
    const undone = revertAll(edited, changeSets);
    expect(listContent(revertAll(undone.dataset, undone.reversals).dataset)).toEqual(listContent(edited));
  });
  fc.assert(property, getPropertyOptions());
});
