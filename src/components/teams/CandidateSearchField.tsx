import type { ReactElement } from 'react';
import { useDataset } from '../../hooks/common/useDataset';
import type { TeamSelection } from '../../hooks/teams/useTeamSelection';
import { SearchField } from '../common/SearchField';

/** Takes the focus if the people list is empty, because typing a name is then the only way to continue. */
export function CandidateSearchField({ selection }: { selection: TeamSelection }): ReactElement {
  const hasPeople = useDataset((resolved) => resolved.people.size > 0);
  return (
    <SearchField
      label="Search or type a new name"
      query={selection.query}
      onChange={selection.setQuery}
      autoCapitalize="words"
      autoFocus={!hasPeople}
    />
  );
}
