import { fireEvent, screen } from '@testing-library/react-native';
import { generateOrganization } from '../../dev/sample-data/generateOrganization';
import { createDataset } from '../../src/domain/records/dataset';
import { advanceTime, fillField, pressButton, pressControl, renderApp } from '../support/app';
import {
  CANVAS_SIZE,
  flingChart,
  getCard,
  getCardFace,
  getCardPoint,
  layOutCanvas,
  listCardLabels,
  openChart,
  tapCard,
  tapPoint,
  toggleCard,
} from '../support/chart';
import { INITIAL_LABELS, openCompanyChart } from '../support/companyChart';

test('the chart keeps moving after a fling', async () => {
  await openCompanyChart();
  const start = getCardPoint('Director');

  await flingChart(-600);

  expect(getCardPoint('Director').x).toBeLessThan(start.x - 50);
});

describe('collapsing', () => {
  test('the toggled card stays still', async () => {
    await openCompanyChart();
    const initialPoint = getCardPoint('Director');

    await toggleCard('Director');

    expect(listCardLabels()).toHaveLength(1);
    expect(getCardPoint('Director')).toEqual(initialPoint);
  });

  test('a screen reader can collapse a card', async () => {
    await openCompanyChart();

    fireEvent(getCard('Manager'), 'accessibilityAction', { nativeEvent: { actionName: 'collapse' } });
    await advanceTime();

    expect(listCardLabels()).not.toContain('Engineer, Open');
  });

  test('"Collapse to" hides the deeper levels', async () => {
    await openCompanyChart();

    await pressButton('More');
    await pressButton('2 levels');

    expect(listCardLabels()).toEqual(INITIAL_LABELS.slice(0, 3));
  });

  test('"Expand all" opens nested collapsed branches', async () => {
    await openCompanyChart();
    await toggleCard('Manager');
    await toggleCard('Director');

    await pressButton('More');
    await pressButton('Expand all');

    expect(listCardLabels()).toEqual(INITIAL_LABELS);
  });
});

describe('large charts', () => {
  test('Find expands the ancestors of a result and centers its card', async () => {
    await openCompanyChart();
    await toggleCard('Director');

    await pressButton('Find');
    await fillField('Name, title or department', 'TANAKA');
    await pressButton(/^Manager/);

    expect(getCardPoint('Manager').x).toBeCloseTo(CANVAS_SIZE.width / 2);
  });

  test('the Open filter of Find lists only open positions', async () => {
    await openCompanyChart();

    await pressButton('Find');
    await pressButton('Open 2');

    expect(screen.getByText('Engineer')).toBeOnTheScreen();
    expect(screen.queryByText('Manager')).not.toBeOnTheScreen();
  });

  test('a focused branch hides the rest until the breadcrumb is pressed', async () => {
    await openCompanyChart();

    await tapCard('Manager');
    await pressButton('Focus on this branch');
    await layOutCanvas();
    expect(listCardLabels()).toEqual(['Manager, Mei Tanaka, 1 direct report', 'Engineer, Open']);

    await pressButton('Back to Whole chart');
    await layOutCanvas();
    expect(listCardLabels()).toEqual(INITIAL_LABELS);
  });

  test('an outline row adds a subordinate', async () => {
    await openCompanyChart();
    await pressButton('Outline');

    await pressButton('Add subordinate to Accountant');
    await fillField('Title', 'Clerk');
    await pressButton('Save');

    expect(screen.getByLabelText('Clerk, Open, reports to Accountant')).toBeOnTheScreen();
  });

  test('the summary shows the figures of the chart', async () => {
    await openCompanyChart();

    await pressButton('More');
    await pressButton('Summary');

    for (const label of [
      'People: 2',
      'Levels: 3',
      'Largest team: 2',
      'Median team: 1.5',
      'Product: 1 filled · 1 open',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });
});

describe('overview', () => {
  async function openOverview() {
    await renderApp(createDataset(generateOrganization(1000)));
    await openChart('Company of 1000');
    await pressButton('Fit to screen');
  }

  test('the Svg is no larger than 1.5 viewports', async () => {
    await openOverview();

    expect(screen.getByTestId('chart-vectors', { includeHiddenElements: true }).props).toMatchObject({
      width: 1.5 * CANVAS_SIZE.width,
      height: 1.5 * CANVAS_SIZE.height,
    });
  });

  test('no card is mounted until a tap zooms in', async () => {
    await openOverview();
    expect(listCardLabels()).toEqual([]);

    await tapPoint({ x: 100, y: 300 });
    expect(listCardLabels().length).toBeGreaterThan(0);
  });
});

describe('Format sheet', () => {
  test('a preset is one undo step', async () => {
    await openCompanyChart();
    await pressButton('Format');
    await pressControl('radio', 'By level');
    await pressButton('Close');
    expect(getCardFace('Manager')).toHaveStyle({ backgroundColor: '#1864ab' });

    await pressButton('Undo');

    for (const title of ['Director', 'Manager']) expect(getCardFace(title)).toHaveStyle({ backgroundColor: '#ffffff' });
  });

  test('undoing a preset on 1,000 positions shows progress until it is done', async () => {
    await renderApp(createDataset(generateOrganization(1000)));
    await openChart('Company of 1000');
    await pressButton('Format');
    await pressControl('radio', 'By level');
    await pressButton('Close');

    fireEvent.press(screen.getByLabelText('Undo'));
    expect(screen.getByLabelText('Undo')).toBeBusy();

    await advanceTime();
    expect(screen.getByLabelText('Undo')).not.toBeBusy();
  });

  test('switching off the highlight removes the dashed border of open cards', async () => {
    await openCompanyChart();
    expect(getCardFace('Engineer')).toHaveStyle({ borderStyle: 'dashed' });

    await pressButton('Format');
    await pressControl('switch', /^Highlight open positions/);
    await pressButton('Close');

    expect(getCardFace('Engineer')).not.toHaveStyle({ borderStyle: 'dashed' });
  });
});
