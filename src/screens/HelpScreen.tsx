import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function HelpScreen(): ReactElement {
  return <ScreenHeader title="Help" />;
}
