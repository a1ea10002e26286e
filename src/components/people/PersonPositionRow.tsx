import type { ReactElement } from 'react';
import type { PersonPosition } from '../../domain/people/personPositions';
import { useStackNavigation } from '../../hooks/common/useStackNavigation';
import { Row } from '../common/Row';
import { KIND_DISPLAY } from '../organizations/organizationKinds';

export function PersonPositionRow({ position, organization }: PersonPosition): ReactElement {
  const navigation = useStackNavigation();
  const kind = KIND_DISPLAY[organization.kind];
  return (
    <Row
      icon="sitemap"
      tone={kind.tone}
      label={position.title}
      detail={organization.name}
      maxLines={4}
      tag={organization.kind === 'standard' ? undefined : { label: kind.label, tone: kind.tone }}
      hasChevron
      accessibilityLabel={`${position.title}, ${organization.name}, ${kind.label}`}
      onPress={() => navigation.navigate('Chart', { organizationId: organization.id, positionId: position.id })}
    />
  );
}
