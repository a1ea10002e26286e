import type { ReactElement } from 'react';
import type { Person } from '../../domain/records/schemas';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { Row } from '../common/Row';
import { PersonFormSheet } from '../people/PersonFormSheet';
import { getPersonRowProps } from '../people/personRowProps';

/** Shows the email of `person`, or opens the form to add one. */
export function RecipientRow({ person }: { person: Person }): ReactElement {
  const openSheet = useOpenSheet();
  const rowProps = getPersonRowProps(person);
  if (person.email !== null) return <Row {...rowProps} detail={person.email} />;
  return (
    <Row
      {...rowProps}
      detail="Add email"
      hasChevron
      onPress={() => openSheet(<PersonFormSheet person={person} focusedField="email" />)}
    />
  );
}
