import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function CompareScreen(): ReactElement {
  return <ScreenHeader title="Compare" />;
}
