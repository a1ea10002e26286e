import fc from 'fast-check';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/config/colorTokens';
import { updatePosition } from '../../../src/domain/editing/positionEdits';
import { getCardAppearance } from '../../../src/domain/formatting/cardAppearance';
import { parseHexColor, setStyleColor } from '../../../src/domain/formatting/cardColors';
import { listLegendEntries } from '../../../src/domain/formatting/departmentLegend';
import { applyPreset, findAppliedPreset, PRESET_NAMES, type PresetName } from '../../../src/domain/formatting/presets';
import { DEFAULT_POSITION_STYLE } from '../../../src/domain/records/defaults';
import { getContrastRatio } from '../../../src/utils/color';
import { getPropertyOptions } from '../../builders/arbitraries';
import { buildCompany } from '../../builders/company';
import { runEdit } from '../../builders/edits';
import { ORGANIZATION_ID } from '../../builders/records';
import { resolveTree } from '../../builders/trees';

const { dataset, director, engineer, accountant } = buildCompany();

function formatCompany(preset: PresetName) {
  return runEdit(dataset, applyPreset, { organizationId: ORGANIZATION_ID, preset }).dataset;
}

test('any fill selects a text color with a contrast of at least 4.5', () => {
  const property = fc.property(fc.nat(0xffffff), (value) => {
    const { fill, text } = setStyleColor(DEFAULT_POSITION_STYLE, 'fill', `#${value.toString(16).padStart(6, '0')}`);
    expect(getContrastRatio(fill, text)).toBeGreaterThanOrEqual(4.5);
  });
  fc.assert(property, getPropertyOptions(500));
});

test.each([
  [' #2B8A3E ', '#2b8a3e'],
  ['2b8a3e', '#2b8a3e'],
  ['#fc0', '#ffcc00'],
  ['#2b8a3', null],
  ['green!', null],
])('parseHexColor(%j) is %j', (text, expected) => {
  expect(parseHexColor(text)).toBe(expected);
});

test('the default style follows the dark theme', () => {
  expect(getCardAppearance(director, true, DARK_COLORS).fill).toBe(DARK_COLORS.surface);
});

test('a chosen style is drawn as chosen in the dark theme', () => {
  const style = { ...DEFAULT_POSITION_STYLE, text: '#1864ab' };

  expect(getCardAppearance({ ...director, style }, true, DARK_COLORS)).toMatchObject({
    fill: '#ffffff',
    titleColor: '#1864ab',
  });
});

test.each([
  [true, false, true],
  [false, true, true],
  [false, false, false],
])('global highlight %s and own highlight %s give isDashed %s', (highlightAllOpen, highlightOpen, expected) => {
  const position = { personId: null, style: { ...DEFAULT_POSITION_STYLE, highlightOpen } };

  expect(getCardAppearance(position, highlightAllOpen, LIGHT_COLORS).isDashed).toBe(expected);
});

test.each(PRESET_NAMES)('the %s preset is recognized once it is applied', (preset) => {
  expect(findAppliedPreset(resolveTree(formatCompany(preset)))).toBe(preset);
});

test('the department preset has a legend, largest department first', () => {
  expect(listLegendEntries(resolveTree(formatCompany('department'))).map(({ department }) => department)).toEqual([
    'Product',
    'Finance',
  ]);
});

test.each(PRESET_NAMES.filter((name) => name !== 'department'))('the %s preset has no legend', (preset) => {
  expect(listLegendEntries(resolveTree(formatCompany(preset)))).toEqual([]);
});

test('a position that changes department takes the color of the new one', () => {
  const { positions } = runEdit(formatCompany('department'), updatePosition, {
    positionId: engineer.id,
    fields: { department: 'finance' },
  }).dataset;

  expect(positions.get(engineer.id)?.style).toEqual(positions.get(accountant.id)?.style);
});
