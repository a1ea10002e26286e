import type { ReactElement } from 'react';
import { formatPersonName } from '../../domain/records/personName';
import type { Person } from '../../domain/records/schemas';
import { useStackNavigation } from '../../hooks/common/useStackNavigation';
import { formatCount } from '../../utils/text';
import { Row } from '../common/Row';
import { getPersonRowProps } from './personRowProps';

interface PersonRowProps {
  person: Person;
  positionCount: number;
}

export function PersonRow({ person, positionCount }: PersonRowProps): ReactElement {
  const navigation = useStackNavigation();
  const name = formatPersonName(person);
  const countLabel = positionCount === 0 ? 'No position' : formatCount(positionCount, 'position');
  return (
    <Row
      {...getPersonRowProps(person)}
      detail={person.jobNote}
      tag={{ label: countLabel, tone: positionCount === 0 ? 'neutral' : 'accent' }}
      accessibilityLabel={[name, person.jobNote, countLabel].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
    />
  );
}
