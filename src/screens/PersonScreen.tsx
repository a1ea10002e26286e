import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function PersonScreen(): ReactElement {
  return <ScreenHeader title="Person" />;
}
