import type { ReactElement } from 'react';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import { useTeamSelection } from '../../hooks/teams/useTeamSelection';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { CandidateList } from './CandidateList';
import { CandidateSearchField } from './CandidateSearchField';

interface AddPeopleSheetProps {
  organizationId: string;
  parentId: string;
}

/** Adds one filled position under `parentId` for each selected person. */
export function AddPeopleSheet({ organizationId, parentId }: AddPeopleSheetProps): ReactElement | null {
  const parent = useOrganizationData(organizationId).tree.positions.get(parentId);
  const selection = useTeamSelection({ organizationId, parentId });
  const { selectedCount } = selection;
  useCloseSheetWhen(!parent);
  if (!parent) return null;

  const addButton = (
    <Button
      label={selectedCount === 0 ? 'Add' : `Add ${formatPeopleCount(selectedCount)}`}
      disabled={selectedCount === 0}
      isBusy={selection.isSaving}
      onPress={selection.saveTeam}
    />
  );

  return (
    <Sheet
      icon="account-multiple-plus-outline"
      title="Add people"
      subtitle={`Reporting to ${parent.title}`}
      isFullHeight
      hasUnsavedChanges={selectedCount > 0}
      headerContent={<CandidateSearchField selection={selection} />}
      footer={addButton}
    >
      <CandidateList organizationId={organizationId} selection={selection} mode="members" />
    </Sheet>
  );
}
