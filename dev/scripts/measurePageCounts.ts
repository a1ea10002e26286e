import { PAGE_SIZE_NAMES, type PageSizeName } from '../../src/config/pageSizes';
import { drawChartPages } from '../../src/domain/print/chartPages';
import { createPositionTree } from '../../src/domain/records/positionTree';
import { indexById } from '../../src/utils/collections';
import { generateOrganization } from '../sample-data/generateOrganization';

// Prints the page count table of docs/export.md.

const POSITION_COUNTS = [30, 150, 1000];
const SEED_COUNT = 100;

function countPages(positionCount: number, pageSize: PageSizeName, seed: number): number {
  const { positions, people } = generateOrganization(positionCount, seed);
  const chart = drawChartPages(createPositionTree(positions), indexById(people), { pageSize, highlightOpen: true });
  return chart.pages.length;
}

const rows = POSITION_COUNTS.flatMap((positionCount) =>
  PAGE_SIZE_NAMES.map((pageSize) => {
    const pageCounts = Array.from({ length: SEED_COUNT }, (_, index) => countPages(positionCount, pageSize, index + 1));
    pageCounts.sort((left, right) => left - right);
    return { positionCount, pageSize, median: pageCounts[SEED_COUNT / 2], min: pageCounts[0], max: pageCounts.at(-1) };
  }),
);
console.table(rows);
