import type { ReactElement } from 'react';
import { LEAD_TITLE } from '../../domain/teams/addTeamMembers';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen, useDismissSheet } from '../../hooks/common/useSheets';
import { useTeamSelection } from '../../hooks/teams/useTeamSelection';
import { formatNumber } from '../../utils/text';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { getPersonRowProps } from '../people/personRowProps';
import { CandidateList } from './CandidateList';
import { CandidateSearchField } from './CandidateSearchField';

/** Fills a new organization in two steps: the lead, then the members. Nothing is stored before the last step. */
export function TeamSetupSheet({ organizationId }: { organizationId: string }): ReactElement {
  const { organization } = useOrganizationData(organizationId);
  const selection = useTeamSelection({ organizationId, parentId: null });
  const dismissSheet = useDismissSheet();
  const { lead, selectedCount } = selection;
  useCloseSheetWhen(!organization);

  const footer = lead ? (
    <Button
      label={`Create team of ${formatNumber(selectedCount)}`}
      isBusy={selection.isSaving}
      onPress={selection.saveTeam}
    />
  ) : (
    <Button label="Skip for now" variant="secondary" onPress={dismissSheet} />
  );

  return (
    <Sheet
      icon={lead ? 'account-multiple-plus-outline' : 'account-star-outline'}
      title={lead ? 'Choose members' : 'Choose a lead'}
      subtitle={`Step ${lead ? 2 : 1} of 2 · ${organization?.name ?? ''}`}
      isFullHeight
      hasUnsavedChanges={selectedCount > 0}
      headerContent={<CandidateSearchField selection={selection} />}
      footer={footer}
    >
      {lead ? (
        <CandidateList
          organizationId={organizationId}
          selection={selection}
          mode="members"
          leadRow={
            <RowGroup>
              <Row
                {...getPersonRowProps(lead)}
                detail={LEAD_TITLE}
                trailing={
                  <Chip
                    label="Change"
                    accessibilityHint="Chooses another lead"
                    onPress={() => selection.setLead(null)}
                  />
                }
              />
            </RowGroup>
          }
        />
      ) : (
        <CandidateList organizationId={organizationId} selection={selection} mode="lead" />
      )}
    </Sheet>
  );
}
