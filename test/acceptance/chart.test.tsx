import { screen } from '@testing-library/react-native';
import { getTree } from '../../src/domain/records/resolveDataset';
import { buildCompany } from '../builders/company';
import { buildDataset, buildPerson, buildPosition, ORGANIZATION_ID } from '../builders/records';
import { fillField, pressButton, renderApp } from '../support/app';
import { dragCard, getCardPoint, layOutCanvas, listCardLabels, openChart, tapCard } from '../support/chart';

const { dataset, director, manager, engineer, accountant } = buildCompany();

test('check 4: a root with two subordinates shows three open cards in two levels', async () => {
  await renderApp();
  await pressButton('Create organization');
  await fillField('Name', 'Acme');
  await pressButton('Create');
  await pressButton('Add first position');
  await fillField('Title', 'Director');
  await pressButton('Save');
  await layOutCanvas();

  await tapCard('Director');
  await pressButton('Add subordinate');
  await fillField('Title', 'Manager');
  await pressButton('Save and add another');
  await fillField('Title', 'Accountant');
  await pressButton('Save');

  expect(listCardLabels()).toEqual(['Director, Open, 2 direct reports', 'Manager, Open', 'Accountant, Open']);
  expect(getCardPoint('Manager').y).toBeGreaterThan(getCardPoint('Director').y);
  expect(getCardPoint('Accountant').y).toBe(getCardPoint('Manager').y);
  expect(screen.getByText('3 positions · 3 open')).toBeOnTheScreen();
});

test('check 5: an assigned person appears on the card and lowers the open count', async () => {
  const root = buildPosition({ title: 'Director' });
  const positions = [root, buildPosition({ parentId: root.id }), buildPosition({ parentId: root.id })];
  await renderApp(buildDataset({ positions, people: [buildPerson()] }));
  await openChart();

  await tapCard('Director');
  await pressButton('Assign person');
  await pressButton(/^Mei Tanaka/);
  await pressButton('Save');

  expect(listCardLabels()[0]).toBe('Director, Mei Tanaka, 2 direct reports');
  expect(screen.getByText('3 positions · 2 open')).toBeOnTheScreen();
});

test('check 6: a drop on a subordinate is refused and changes nothing', async () => {
  const { readStoredData } = await renderApp(dataset);
  await openChart();

  await dragCard('Director', 'Engineer');

  expect(screen.getByText("A position can't report to its own subordinate.")).toBeOnTheScreen();
  expect(getTree(await readStoredData(), ORGANIZATION_ID).positions).toEqual(dataset.positions);
});

test('check 7: a dropped subtree is laid out under its new parent', async () => {
  const { readStoredData } = await renderApp(dataset);
  await openChart();

  await dragCard('Manager', 'Accountant');

  const { positions } = getTree(await readStoredData(), ORGANIZATION_ID);
  expect(positions.get(manager.id)?.parentId).toBe(accountant.id);
  expect(positions.get(engineer.id)?.parentId).toBe(manager.id);
  expect(getCardPoint('Manager').x).toBe(getCardPoint('Accountant').x);
  expect(getCardPoint('Manager').y).toBeGreaterThan(getCardPoint('Accountant').y);
});

test('check 10: "Move children up" gives the children the former parent', async () => {
  const { readStoredData } = await renderApp(dataset);
  await openChart();

  await tapCard('Manager');
  await pressButton('Delete position');
  await pressButton('Move children up');

  expect(listCardLabels()).toEqual(['Director, Amara Okafor, 2 direct reports', 'Engineer, Open', 'Accountant, Open']);
  expect(getTree(await readStoredData(), ORGANIZATION_ID).positions.get(engineer.id)?.parentId).toBe(director.id);
});
