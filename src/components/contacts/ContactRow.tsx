import type { ReactElement } from 'react';
import type { ContactCandidate } from '../../domain/contacts/contactCandidates';
import { Row } from '../common/Row';
import { SelectableRow } from '../common/SelectableRow';
import { getPersonRowProps } from '../people/personRowProps';

interface ContactRowProps {
  candidate: ContactCandidate;
  isImported: boolean;
  isSelected: boolean;
  onToggle: () => void;
}

export function ContactRow({ candidate, isImported, isSelected, onToggle }: ContactRowProps): ReactElement {
  const rowProps = { ...getPersonRowProps(candidate), detail: candidate.email ?? candidate.phone ?? undefined };
  if (isImported) return <Row {...rowProps} tag={{ label: 'Imported', tone: 'neutral', icon: 'check' }} />;
  return <SelectableRow {...rowProps} role="checkbox" isChecked={isSelected} onPress={onToggle} />;
}
