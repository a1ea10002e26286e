import type { ReactElement } from 'react';
import { MAX_LENGTH } from '../../config/limits';
import { formatPersonName, type PersonName } from '../../domain/records/personName';
import { parseNewName } from '../../domain/teams/teamCandidates';
import { Banner } from '../common/Banner';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';

interface NewPersonRowProps {
  /** The search text of a people picker. It must not be blank. */
  query: string;
  onPress: (name: PersonName) => void;
}

/** Offers to create a person named `query`. Render it after the matches, so that an existing person is seen first. */
export function NewPersonRow({ query, onPress }: NewPersonRowProps): ReactElement {
  const name = parseNewName(query);
  if (!name) {
    const message = `A first or last name can have up to ${MAX_LENGTH.personName} characters.`;
    return <Banner tone="warning" icon="alert-outline" message={message} />;
  }
  return (
    <RowGroup>
      <Row
        icon="account-plus-outline"
        label={`Add ${formatPersonName(name)}`}
        detail="New person"
        maxLines={2}
        onPress={() => onPress(name)}
      />
    </RowGroup>
  );
}
