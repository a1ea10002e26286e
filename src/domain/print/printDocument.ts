import type { PageDrawing } from './drawing';
import type { PageFormat } from './pageFormat';
import { drawPageFrame, type DocumentHeading } from './pageFrame';

/** All pages share one format, because the print engines take one page size for each file. */
export interface PrintDocument {
  title: string;
  format: PageFormat;
  pages: readonly PageDrawing[];
}

/** Adds the numbered page frame to each of `contents`, which must lie inside `getContentArea(format)`. */
export function assembleDocument(
  heading: DocumentHeading,
  format: PageFormat,
  contents: readonly PageDrawing[],
): PrintDocument {
  const pages = contents.map((content, index) => [
    ...drawPageFrame(heading, format, index + 1, contents.length),
    ...content,
  ]);
  return { title: heading.title, format, pages };
}
