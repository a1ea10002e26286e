import { ChangeSetBuilder, type CollectionWriter } from '../../../src/domain/editing/ChangeSetBuilder';
import type { Position } from '../../../src/domain/records/schemas';
import { NOW } from '../../builders/edits';
import { buildDataset, buildPosition, CREATED_AT, createTestId } from '../../builders/records';

const position = buildPosition({ notes: 'Private', personId: createTestId(), parentId: createTestId() });

function getWrittenRecord(write: (writer: CollectionWriter<Position>) => void, now = NOW) {
  const builder = new ChangeSetBuilder(buildDataset({ positions: [position] }), now);
  write(builder.positions);
  return builder.build().positions[0]?.after;
}

test('a user edit is dated now', () => {
  expect(getWrittenRecord((writer) => writer.update(position.id, { title: 'Lead' }))?.updatedAt).toBe(
    '2027-01-08T12:00:00.000Z',
  );
});

test('a user edit with a slow clock is dated one second after the version that it replaces', () => {
  expect(getWrittenRecord((writer) => writer.update(position.id, { title: 'Lead' }), 0)?.updatedAt).toBe(
    '2027-01-04T09:00:01.000Z',
  );
});

test('an automatic write is dated one millisecond after the version that it replaces', () => {
  expect(getWrittenRecord((writer) => writer.updateAutomatically(position.id, { sortIndex: 1 }))?.updatedAt).toBe(
    '2027-01-04T09:00:00.001Z',
  );
});

test('an unchanged record is not written', () => {
  expect(getWrittenRecord((writer) => writer.update(position.id, { style: { ...position.style } }))).toBeUndefined();
});

test('collapsing keeps updatedAt', () => {
  expect(getWrittenRecord((writer) => writer.update(position.id, { collapsed: true }))).toMatchObject({
    collapsed: true,
    updatedAt: CREATED_AT,
  });
});

test('a position tombstone keeps its parent and erases its notes and holder', () => {
  expect(getWrittenRecord((writer) => writer.delete(position.id))).toMatchObject({
    deleted: true,
    parentId: position.parentId,
    notes: '',
    personId: null,
  });
});
