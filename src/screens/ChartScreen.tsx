import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function ChartScreen(): ReactElement {
  return <ScreenHeader title="Chart" />;
}
