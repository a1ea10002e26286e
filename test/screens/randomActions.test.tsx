import { fireEvent, screen } from '@testing-library/react-native';
import { createRandom, type Random } from '../../dev/sample-data/random';
import { createSeedRecords } from '../../dev/sample-data/seeds';
import { createDataset, listRecords } from '../../src/domain/records/dataset';
import { parseDocument, serializeDocument } from '../../src/domain/records/document';
import { readDataset } from '../../src/services/storage/recordRepository';
import { getPropertyOptions } from '../builders/arbitraries';
import { advanceTime, renderApp } from '../support/app';
import { dragCard, layOutCanvas, listCardLabels, tapCard, toggleCard } from '../support/chart';

const ACTION_COUNT = 120;
const SEEDS = Array.from({ length: getPropertyOptions(2).numRuns }, (_, index) => index);
const CONTROL_ROLES = ['button', 'checkbox', 'radio', 'switch', 'tab'];
const INPUT_TEXTS = ['', 'a', 'Mei', 'Ben Adler', 'ben@example.com', 'R&D <EU>', '김민준', 'x'.repeat(200)];

type Action = () => Promise<void>;

function createEventAction(dispatchEvent: () => void): Action {
  return () => {
    dispatchEvent();
    return advanceTime();
  };
}

function listCardActions(random: Random): Action[] {
  const titles = listCardLabels().map((label) => label.split(',')[0]);
  if (titles.length === 0) return [];
  const pickTitle = () => random.pickItem(titles);
  const tapRandomCard = () => tapCard(pickTitle());
  return [tapRandomCard, tapRandomCard, () => toggleCard(pickTitle()), () => dragCard(pickTitle(), pickTitle())];
}

/** Lists what a user could do on the visible screen. */
function listActions(random: Random): Action[] {
  if (screen.queryByTestId('chart-canvas') && !screen.queryByTestId('chart-content')) return [layOutCanvas];
  const elements = screen.getAllByLabelText(/./).filter(({ props }) => props.testID !== 'chart-card');
  const controls = elements.filter(({ props }) => CONTROL_ROLES.includes(props.role));
  const inputs = elements.filter(({ props }) => props.onChangeText);
  return [
    ...controls.map((control) => createEventAction(() => fireEvent.press(control))),
    ...inputs.map((input) => createEventAction(() => fireEvent.changeText(input, random.pickItem(INPUT_TEXTS)))),
    ...listCardActions(random),
  ];
}

test.each(SEEDS)(
  'random actions with seed %d raise no error and store only valid records',
  async (seed) => {
    const random = createRandom(seed);
    const { services } = await renderApp(createDataset(createSeedRecords('sample')));

    for (let count = 0; count < ACTION_COUNT; count += 1) {
      await random.pickItem(listActions(random))();
    }

    expect(services.system.logError).not.toHaveBeenCalled();
    expect(parseDocument(serializeDocument(listRecords(await readDataset(services.connection)))).ok).toBe(true);
  },
  240_000,
);
