import { useMemo, type ReactElement } from 'react';
import { listTeamRecipients } from '../../domain/teams/teamRecipients';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import { formatCount } from '../../utils/text';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { RowList } from '../common/RowList';
import { Sheet } from '../common/Sheet';
import { EmailTeamFooter } from './EmailTeamFooter';
import { RecipientRow } from './RecipientRow';

interface EmailTeamSheetProps {
  organizationId: string;
  /** Limits the recipients to the subtree of this position. */
  rootId?: string | null;
}

export function EmailTeamSheet({ organizationId, rootId = null }: EmailTeamSheetProps): ReactElement | null {
  const { organization, tree, people } = useOrganizationData(organizationId);
  const recipients = useMemo(() => listTeamRecipients(tree, people, rootId), [tree, people, rootId]);
  const root = rootId === null ? null : tree.positions.get(rootId);
  useCloseSheetWhen(!organization || root === undefined);
  if (!organization) return null;

  const { holdersWithEmail, holdersWithoutEmail } = recipients;
  const holders = [...holdersWithoutEmail, ...holdersWithEmail];
  const missingEmailBanner = (
    <Banner
      tone="warning"
      icon="email-alert-outline"
      message={`${formatCount(holdersWithoutEmail.length, 'person has', 'people have')} no email address and won't get this message.`}
    />
  );

  return (
    <Sheet
      icon="email-outline"
      title="Email team"
      subtitle={root ? `${root.title} and everyone below` : organization.name}
      isFullHeight={holders.length > 0}
      footer={holdersWithEmail.length > 0 && <EmailTeamFooter recipients={recipients} subject={organization.name} />}
    >
      {holders.length === 0 ? (
        <EmptyState
          graphic="account-group-outline"
          title="No one to email yet"
          message="Assign people to positions, then write to all of them from here."
        />
      ) : (
        <RowList
          items={holders}
          getKey={(person) => person.id}
          getHeading={({ email }) => (email === null ? 'No address' : 'Recipients')}
          renderRow={(person) => <RecipientRow person={person} />}
          header={holdersWithoutEmail.length > 0 ? missingEmailBanner : undefined}
        />
      )}
    </Sheet>
  );
}
