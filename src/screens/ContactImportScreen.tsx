import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function ContactImportScreen(): ReactElement {
  return <ScreenHeader title="ContactImport" />;
}
