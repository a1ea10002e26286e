import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function SpreadsheetImportScreen(): ReactElement {
  return <ScreenHeader title="SpreadsheetImport" />;
}
