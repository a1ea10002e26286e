import type { ReactElement } from 'react';
import type { Candidate, Membership } from '../../domain/chart/candidates';
import { formatPersonName } from '../../domain/records/personName';
import { usePersonPicker, type PersonPickerOptions } from '../../hooks/positions/usePersonPicker';
import { Avatar } from '../common/Avatar';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';

const DRAFT_HEADINGS: Record<Membership, string> = {
  removed: 'Left without a position',
  absent: 'Not in this draft',
  assigned: 'Already in this draft',
};

function describeCandidate({ person, heldPositions }: Candidate): string {
  if (heldPositions.length === 0) return ['No position here', person.jobNote].filter(Boolean).join(' · ');
  return `Holds ${heldPositions.map(({ title }) => title).join(', ')}`;
}

export function PersonPickerSheet(options: PersonPickerOptions): ReactElement {
  const { query, setQuery, isDraft, candidates, canCreatePerson, selectCandidate, selectNewPerson } =
    usePersonPicker(options);
  const newPersonRow = (
    <RowGroup>
      <Row icon="account-plus-outline" label={`Add ${query.trim()}`} detail="New person" onPress={selectNewPerson} />
    </RowGroup>
  );

  return (
    <Sheet
      icon="account-outline"
      title="Assign person"
      subtitle={options.position?.title}
      isFullHeight
      headerContent={
        <SearchField
          label="Search or type a new name"
          query={query}
          onChange={setQuery}
          autoFocus
          autoCapitalize="words"
        />
      }
    >
      {candidates.length === 0 && !canCreatePerson ? (
        <EmptyState
          graphic="account-plus-outline"
          title="Who holds this position?"
          message="Type a name above to add them to your people list."
        />
      ) : (
        <RowList
          scrollResetKey={query}
          items={candidates}
          getKey={({ person }) => person.id}
          getHeading={isDraft ? ({ membership }) => DRAFT_HEADINGS[membership] : undefined}
          renderRow={(candidate) => (
            <Row
              leading={<Avatar person={candidate.person} size={34} />}
              label={formatPersonName(candidate.person)}
              detail={describeCandidate(candidate)}
              maxLines={2}
              onPress={() => selectCandidate(candidate)}
            />
          )}
          footer={canCreatePerson ? newPersonRow : undefined}
        />
      )}
    </Sheet>
  );
}
