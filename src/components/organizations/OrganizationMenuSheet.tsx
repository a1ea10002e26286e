import type { ReactElement, ReactNode } from 'react';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useCloseSheet, useCloseSheetWhen, useReplaceSheet } from '../../hooks/common/useSheets';
import { useOrganizationActions } from '../../hooks/organizations/useOrganizationActions';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { Sheet } from '../common/Sheet';
import { CompareWithSheet } from '../compare/CompareWithSheet';
import { EmailTeamSheet } from '../teams/EmailTeamSheet';
import { OrganizationFormSheet } from './OrganizationFormSheet';
import { KIND_DISPLAY } from './organizationKinds';

interface OrganizationMenuSheetProps {
  organizationId: string;
  /** Rows that the chart adds above the organization's own. */
  children?: ReactNode;
}

export function OrganizationMenuSheet({ organizationId, children }: OrganizationMenuSheetProps): ReactElement | null {
  const { organization, tree } = useOrganizationData(organizationId);
  const { isCopying, openDraftCopy, deleteWithConfirmation } = useOrganizationActions();
  const closeSheet = useCloseSheet();
  const replaceSheet = useReplaceSheet();
  useCloseSheetWhen(!organization);
  if (!organization) return null;

  return (
    <Sheet icon="sitemap-outline" title={organization.name} subtitle={KIND_DISPLAY[organization.kind].label}>
      {children}
      <RowGroup>
        <Row
          icon="pencil-outline"
          label="Rename or change kind"
          hasChevron
          onPress={() => replaceSheet(<OrganizationFormSheet organization={organization} />)}
        />
        <Row
          icon="content-copy"
          tone="draft"
          label={isCopying ? 'Copying…' : 'Copy as draft'}
          disabled={isCopying}
          onPress={() => openDraftCopy(organization).then(closeSheet)}
        />
        <Row
          icon="compare-horizontal"
          tone="draft"
          label="Compare with…"
          hasChevron
          onPress={() => replaceSheet(<CompareWithSheet organizationId={organizationId} />)}
        />
        <Row
          icon="email-outline"
          tone="info"
          label="Email team"
          hasChevron
          onPress={() => replaceSheet(<EmailTeamSheet organizationId={organizationId} />)}
        />
        <Row
          icon="trash-can-outline"
          tone="danger"
          label="Delete organization"
          onPress={() => deleteWithConfirmation(organization, tree.positions.size)}
        />
      </RowGroup>
    </Sheet>
  );
}
