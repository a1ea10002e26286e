import { PAGE_SIZES, type PageSizeName } from '../../config/pageSizes';
import type { Size } from '../layout/geometry';

export type PageOrientation = 'portrait' | 'landscape';

/** The paper of a document. `width` and `height` are in points and follow `orientation`. */
export interface PageFormat extends Size {
  pageSize: PageSizeName;
  orientation: PageOrientation;
}

export function getPageFormat(pageSize: PageSizeName, orientation: PageOrientation): PageFormat {
  const { width, height } = PAGE_SIZES[pageSize];
  return orientation === 'portrait'
    ? { pageSize, orientation, width, height }
    : { pageSize, orientation, width: height, height: width };
}
