import type { ReactElement } from 'react';
import { ScreenHeader } from '../components/common/ScreenHeader';

export function PeopleScreen(): ReactElement {
  return <ScreenHeader title="People" />;
}
