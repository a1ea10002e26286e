import type { ReactElement } from 'react';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { Button } from '../common/Button';
import { CompareWithSheet } from './CompareWithSheet';

interface CompareWithButtonProps {
  organizationId: string;
  variant: 'primary' | 'secondary';
}

export function CompareWithButton({ organizationId, variant }: CompareWithButtonProps): ReactElement {
  const openSheet = useOpenSheet();
  return (
    <Button
      label="Compare with…"
      icon="compare-horizontal"
      variant={variant}
      onPress={() => openSheet(<CompareWithSheet organizationId={organizationId} />)}
    />
  );
}
