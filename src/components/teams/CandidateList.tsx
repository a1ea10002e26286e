import type { ReactElement } from 'react';
import { MAX_LENGTH } from '../../config/limits';
import { listHeldPositions } from '../../domain/editing/assignment';
import { formatPersonName } from '../../domain/records/personName';
import { parseNewName, type TeamCandidate } from '../../domain/teams/teamCandidates';
import { useDataset } from '../../hooks/common/useDataset';
import type { TeamSelection } from '../../hooks/teams/useTeamSelection';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { RowList } from '../common/RowList';
import { SelectableRow } from '../common/SelectableRow';
import { Tag } from '../common/Tag';

const EMPTY_TEXT = {
  lead: { title: 'Who leads this team?', message: 'Type their name above. They also join your people list.' },
  members: { title: "Who's on the team?", message: 'Type each name above. They also join your people list.' },
};

interface CandidateListProps {
  organizationId: string;
  selection: TeamSelection;
  /** What a press on a row chooses. */
  mode: 'lead' | 'members';
  /** Shown above the rows while there is no query. */
  leadRow?: ReactElement;
}

export function CandidateList({ organizationId, selection, mode, leadRow }: CandidateListProps): ReactElement {
  const dataset = useDataset((resolved) => resolved);
  const { query, matches, memberIds } = selection;
  const hasQuery = query.trim() !== '';
  const chooseCandidate = mode === 'lead' ? selection.setLead : selection.toggleMember;

  // The row for a new person follows the matches, so that an existing person is seen before a duplicate is created.
  function renderFooter(): ReactElement | undefined {
    if (!hasQuery)
      return matches.length === 0 ? <EmptyState graphic="account-plus-outline" {...EMPTY_TEXT[mode]} /> : undefined;
    const newName = parseNewName(query);
    if (!newName) {
      const message = `A first or last name can have up to ${MAX_LENGTH.personName} characters.`;
      return <Banner tone="warning" icon="alert-outline" message={message} />;
    }
    return (
      <RowGroup>
        <Row
          icon="account-plus-outline"
          label={`Add ${formatPersonName(newName)}`}
          detail="New person"
          maxLines={2}
          onPress={() => chooseCandidate(selection.createCandidate(newName))}
        />
      </RowGroup>
    );
  }

  function renderRow(candidate: TeamCandidate): ReactElement {
    const heldTitles = listHeldPositions(dataset, candidate.id, organizationId).map(({ title }) => title);
    return (
      <SelectableRow
        role={mode === 'lead' ? 'radio' : 'checkbox'}
        leading={<Avatar person={candidate} />}
        label={formatPersonName(candidate)}
        detail={heldTitles.length > 0 ? `Holds ${heldTitles.join(', ')}` : candidate.jobNote}
        maxLines={1}
        trailing={candidate.isNew && <Tag label="New" tone="info" />}
        isChecked={mode === 'members' && memberIds.has(candidate.id)}
        onPress={() => chooseCandidate(candidate)}
      />
    );
  }

  const membersHeader = (
    <>
      {leadRow}
      {matches.some(({ jobNote }) => jobNote !== '') && (
        <AppText variant="detail" color="onSurfaceMuted">
          Job notes become position titles on the chart.
        </AppText>
      )}
    </>
  );

  return (
    <RowList
      scrollResetKey={`${mode} ${query}`}
      items={matches}
      getKey={(candidate) => candidate.id}
      renderRow={renderRow}
      header={mode === 'members' && !hasQuery ? membersHeader : undefined}
      footer={renderFooter()}
    />
  );
}
