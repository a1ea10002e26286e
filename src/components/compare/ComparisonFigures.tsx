import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Comparison } from '../../domain/compare/compareOrganizations';
import { listFigures } from '../../domain/compare/comparisonSummary';
import { COMPACT_MAX_FONT_SCALE } from '../../styles/typography';
import { StatStrip } from '../common/StatStrip';

/** The window width that one character of a value needs, with its share of the gutters, padding and wider labels. */
const WIDTH_PER_CHARACTER = 18;

/** Shows the four figures in one strip, or in two if their numbers are too long. */
export function ComparisonFigures({ comparison }: { comparison: Comparison }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const figures = listFigures(comparison);
  const characterCount = figures.reduce((count, { value }) => count + value.length, 0);
  const requiredWidth = characterCount * WIDTH_PER_CHARACTER * Math.min(fontScale, COMPACT_MAX_FONT_SCALE);
  if (requiredWidth <= width) return <StatStrip stats={figures} />;
  return (
    <>
      <StatStrip stats={figures.slice(0, 2)} />
      <StatStrip stats={figures.slice(2)} />
    </>
  );
}
