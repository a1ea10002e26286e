import { LIGHT_COLORS } from '../../config/colorTokens';
import type { PageSizeName } from '../../config/pageSizes';
import { formatCount } from '../../utils/text';
import type { Badge } from '../print/badge';
import { drawChartPages } from '../print/chartPages';
import { getContentArea } from '../print/pageFrame';
import { assembleDocument, type PrintDocument } from '../print/printDocument';
import { CHANGE_KIND_DISPLAY, type ChangeTone } from './changeKinds';
import { buildChangeMarks } from './changeMarks';
import { describeChange } from './changeText';
import type { Comparison } from './compareOrganizations';
import {
  formatChangeHeading,
  formatEffectHeading,
  groupChangesByKind,
  groupEffectsByKind,
  listFigures,
} from './comparisonSummary';
import { describePersonEffect } from './personEffectText';
import { drawSummaryPages, type SummarySection } from './summaryPages';

interface ComparisonDocumentOptions {
  /** Milliseconds since the epoch. */
  printedAt: number;
  pageSize: PageSizeName;
  highlightOpen: boolean;
}

const NEUTRAL_BADGE_COLORS = { color: LIGHT_COLORS.onSurfaceVariant, fill: LIGHT_COLORS.pageBackground };

function createBadge(label: string, tone: ChangeTone): Badge {
  return { label, color: LIGHT_COLORS[tone], fill: LIGHT_COLORS[`${tone}Container`] };
}

function listSections(comparison: Comparison): SummarySection[] {
  const changeSections = Array.from(groupChangesByKind(comparison), ([kind, changes]) => ({
    heading: createBadge(formatChangeHeading(comparison, kind), CHANGE_KIND_DISPLAY[kind].tone),
    entries: changes.map((change) => describeChange(comparison, change)),
  }));
  const effectSections = Array.from(groupEffectsByKind(comparison), ([kind, effects]) => ({
    heading: { ...NEUTRAL_BADGE_COLORS, label: formatEffectHeading(comparison, kind) },
    entries: effects.map((effect) => describePersonEffect(comparison, effect)),
  }));
  return [...changeSections, ...effectSections];
}

/** Returns the figures, the change list and the effect on people, followed by the marked chart of `comparison.after`. */
export function buildComparisonDocument(comparison: Comparison, options: ComparisonDocumentOptions): PrintDocument {
  const { organization, baseline, after, people, changes } = comparison;
  const { printedAt, ...chartOptions } = options;
  const marks = new Map<string, Badge>();
  for (const [id, { label, tone }] of buildChangeMarks(changes, 'after')) marks.set(id, createBadge(label, tone));

  // The chart is paginated twice: the summary needs its format, and its page references need the summary's length.
  const { format } = drawChartPages(after, people, chartOptions);
  const summaryPages = drawSummaryPages(listFigures(comparison), listSections(comparison), getContentArea(format));
  const chart = drawChartPages(after, people, { ...chartOptions, marks, firstPageNumber: summaryPages.length + 1 });
  const heading = {
    title: organization.name,
    subtitle: `Compared with ${baseline.name} · ${formatCount(changes.length, 'change')}`,
    isDraft: organization.kind === 'draft',
    printedAt,
  };
  return assembleDocument(heading, format, [...summaryPages, ...chart.pages]);
}
