import type { ReactElement } from 'react';
import type { Candidate, Membership } from '../../domain/chart/candidates';
import { usePersonPicker, type PersonPickerOptions } from '../../hooks/positions/usePersonPicker';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { RowList } from '../common/RowList';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { NewPersonRow } from '../people/NewPersonRow';
import { getPersonRowProps } from '../people/personRowProps';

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
  const { query, setQuery, isDraft, candidates, selectCandidate, selectNewPerson } = usePersonPicker(options);
  const hasQuery = query.trim() !== '';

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
      {candidates.length === 0 && !hasQuery ? (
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
              {...getPersonRowProps(candidate.person)}
              detail={describeCandidate(candidate)}
              onPress={() => selectCandidate(candidate)}
            />
          )}
          footer={hasQuery ? <NewPersonRow query={query} onPress={selectNewPerson} /> : undefined}
        />
      )}
    </Sheet>
  );
}
