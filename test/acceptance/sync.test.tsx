import { screen } from '@testing-library/react-native';
import { deleteOrganization } from '../../src/domain/editing/organizationEdits';
import { updatePosition } from '../../src/domain/editing/positionEdits';
import { deletePosition } from '../../src/domain/editing/structureEdits';
import { getTree } from '../../src/domain/records/resolveDataset';
import { readSyncField } from '../../src/services/sync/syncStateRepository';
import { formatRelativeDayAndTime } from '../../src/utils/dates';
import { buildCompany } from '../builders/company';
import { NOW } from '../builders/edits';
import { ORGANIZATION_ID } from '../builders/records';
import { getTitle, parseRemoteDataset, setTitle } from '../builders/syncDevice';
import { advanceTime, fillField, pressButton } from '../support/app';
import { listCardLabels, openChart, tapCard } from '../support/chart';
import { renderConnectedApp } from '../support/sync';

const { dataset, engineer } = buildCompany();

async function openConnectedChart() {
  const app = await renderConnectedApp(dataset);
  await pressButton('Back');
  await openChart();
  return app;
}

test('check 12: an offline edit shows the offline status, and Sync now uploads it once online', async () => {
  const { remote, services } = await openConnectedChart();
  remote.failure = 'offline';
  await tapCard('Engineer');
  await fillField('Title', 'Architect');
  await pressButton('Save');
  await advanceTime(5000);
  await pressButton('Back');
  await pressButton('Settings');
  expect(screen.getByText('Offline – will sync later')).toBeOnTheScreen();

  const onlineTime = NOW + 5 * 60_000;
  services.system.getTime = () => onlineTime;
  remote.failure = null;
  await pressButton('Sync now');

  expect(screen.queryByText('Offline – will sync later')).not.toBeOnTheScreen();
  expect(screen.getByText(`Synced ${formatRelativeDayAndTime(onlineTime, NOW)}`)).toBeOnTheScreen();
  expect(await readSyncField(services.connection, 'lastSyncAt')).toBe(onlineTime);
  expect(getTitle(parseRemoteDataset(remote), engineer.id)).toBe('Architect');
});

describe('a merge while a chart is open', () => {
  const deletion = { positionId: engineer.id, mode: 'deleteSubtree' } as const;

  test('a changed position is redrawn', async () => {
    const { otherDevice, receiveRemoteEdits } = await openConnectedChart();

    await setTitle(otherDevice, engineer.id, 'Architect');
    await receiveRemoteEdits();

    expect(listCardLabels()).toContainEqual(expect.stringMatching(/^Architect,/));
  });

  test('the chart of a deleted organization closes', async () => {
    const { otherDevice, receiveRemoteEdits } = await openConnectedChart();

    await otherDevice.store.applyEdit(deleteOrganization, { organizationId: ORGANIZATION_ID });
    await receiveRemoteEdits();

    expect(screen.getByText('No organizations yet')).toBeOnTheScreen();
  });

  test('saving a sheet keeps the merged value of a field that the user did not change', async () => {
    const { otherDevice, receiveRemoteEdits, readStoredData } = await openConnectedChart();
    await tapCard('Engineer');
    await fillField('Title', 'Architect');
    await otherDevice.store.applyEdit(updatePosition, { positionId: engineer.id, fields: { department: 'Research' } });
    await receiveRemoteEdits();

    await pressButton('Save');

    const { positions } = getTree(await readStoredData(), ORGANIZATION_ID);
    expect(positions.get(engineer.id)).toMatchObject({ title: 'Architect', department: 'Research' });
  });

  test('the unchanged sheet of a deleted position closes', async () => {
    const { otherDevice, receiveRemoteEdits } = await openConnectedChart();
    await tapCard('Engineer');

    await otherDevice.store.applyEdit(deletePosition, deletion);
    await receiveRemoteEdits();

    expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
  });

  test('the changed sheet of a deleted position keeps the typed text and explains why it cannot be saved', async () => {
    const { otherDevice, receiveRemoteEdits } = await openConnectedChart();
    await tapCard('Engineer');
    await fillField('Title', 'Architect');

    await otherDevice.store.applyEdit(deletePosition, deletion);
    await receiveRemoteEdits();

    expect(screen.getByText(/^This position has been deleted/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Architect');
  });
});
