import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { setCollapsed } from '../../../src/domain/editing/setCollapsed';
import { movePosition } from '../../../src/domain/editing/structureEdits';
import { Database } from '../../../src/services/storage/Database';
import { readDataset } from '../../../src/services/storage/recordRepository';
import { buildCompany } from '../../builders/company';
import { runEdit } from '../../builders/edits';
import { ORGANIZATION_ID } from '../../builders/records';
import { openTestStore } from '../../builders/store';

const { dataset, director, manager, accountant } = buildCompany();
const renameInput = { positionId: director.id, fields: { title: 'President' } };

test('any text is stored unchanged', async () => {
  const { store, connection } = await openTestStore({ dataset });
  const notes = `'); DROP TABLE positions; -- "R&D" \\ \u0000 \ud83d 김민준 ليلى 🚀\nend`;

  await store.applyEdit(updatePosition, { positionId: director.id, fields: { notes } });

  expect((await readDataset(connection)).positions.get(director.id)?.notes).toBe(notes);
});

test('a write that fails halfway changes neither the database nor the published data', async () => {
  const { store, connection } = await openTestStore({ dataset });
  connection.shouldFail = (sql) => sql.startsWith('INSERT INTO people');

  const result = await store.applyEdit(updatePosition, {
    ...renameInput,
    assignment: { type: 'newPerson', name: { firstName: 'Ben', lastName: 'Adler' } },
  });

  expect(result).toEqual({ ok: false, error: 'writeFailed' });
  expect(await readDataset(connection)).toEqual(dataset);
  expect(store.state.getState().dataset).toEqual(dataset);
});

test('the queue continues after a failed write', async () => {
  const { store, connection } = await openTestStore({ dataset });
  connection.shouldFail = (sql) => sql === 'COMMIT';
  await store.applyEdit(updatePosition, renameInput);
  connection.shouldFail = () => false;

  expect((await store.applyEdit(updatePosition, renameInput)).ok).toBe(true);
});

test('an edit sees the result of a concurrent edit that was queued before it', async () => {
  const { store } = await openTestStore({ dataset });

  const [, second] = await Promise.all([
    store.applyEdit(movePosition, { positionId: manager.id, parentId: accountant.id }),
    store.applyEdit(movePosition, { positionId: accountant.id, parentId: manager.id }),
  ]);

  expect(second).toEqual({ ok: false, error: 'parentIsDescendant' });
});

test('undo keeps a collapse that followed the edit', async () => {
  const { store } = await openTestStore({ dataset });
  await store.applyEdit(updatePosition, renameInput, ORGANIZATION_ID);
  await store.applyEdit(setCollapsed, new Map([[director.id, true]]));

  await store.revertEdit(ORGANIZATION_ID, 'undo');

  expect(store.state.getState().dataset.positions.get(director.id)).toMatchObject({
    title: 'Director',
    collapsed: true,
  });
});

test('a new edit discards the redo steps', async () => {
  const { store } = await openTestStore({ dataset });
  await store.applyEdit(updatePosition, renameInput, ORGANIZATION_ID);
  await store.revertEdit(ORGANIZATION_ID, 'undo');

  await store.applyEdit(movePosition, { positionId: manager.id, parentId: null }, ORGANIZATION_ID);

  expect(await store.revertEdit(ORGANIZATION_ID, 'redo')).toEqual({ ok: false, error: 'historyEmpty' });
});

test('a bulk change clears the undo steps', async () => {
  const { store } = await openTestStore({ dataset });
  await store.applyEdit(movePosition, { positionId: manager.id, parentId: null }, ORGANIZATION_ID);

  await store.applyBulkChange(async (current) => runEdit(current, updatePosition, renameInput).changeSet);

  expect(await store.revertEdit(ORGANIZATION_ID, 'undo')).toEqual({ ok: false, error: 'historyEmpty' });
});

test('a database of a newer version is refused and left unchanged', async () => {
  const { connection } = await openTestStore({ dataset });
  await connection.execAsync('PRAGMA user_version = 99');

  await expect(Database.open(connection)).rejects.toThrow('Unsupported user_version 99');
  expect(await readDataset(connection)).toEqual(dataset);
});
