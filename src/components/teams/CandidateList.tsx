import type { ReactElement } from 'react';
import { listHeldPositions } from '../../domain/editing/assignment';
import type { TeamCandidate } from '../../domain/teams/teamCandidates';
import { useDataset } from '../../hooks/common/useDataset';
import type { TeamSelection } from '../../hooks/teams/useTeamSelection';
import { AppText } from '../common/AppText';
import { EmptyState } from '../common/EmptyState';
import { RowList } from '../common/RowList';
import { SelectableRow } from '../common/SelectableRow';
import { NewPersonRow } from '../people/NewPersonRow';
import { getPersonRowProps } from '../people/personRowProps';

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

  function renderFooter(): ReactElement | undefined {
    if (hasQuery)
      return <NewPersonRow query={query} onPress={(name) => chooseCandidate(selection.createCandidate(name))} />;
    return matches.length === 0 ? <EmptyState graphic="account-plus-outline" {...EMPTY_TEXT[mode]} /> : undefined;
  }

  function renderRow(candidate: TeamCandidate): ReactElement {
    const heldTitles = listHeldPositions(dataset, candidate.id, organizationId).map(({ title }) => title);
    return (
      <SelectableRow
        {...getPersonRowProps(candidate)}
        role={mode === 'lead' ? 'radio' : 'checkbox'}
        detail={heldTitles.length > 0 ? `Holds ${heldTitles.join(', ')}` : candidate.jobNote}
        tag={candidate.isNew ? { label: 'New', tone: 'info' } : undefined}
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
