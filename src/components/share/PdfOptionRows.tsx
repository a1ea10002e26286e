import type { ReactElement } from 'react';
import type { OrganizationContent } from '../../domain/export/jsonExport';
import { listChildren } from '../../domain/records/positionTree';
import { useOpenSheet } from '../../hooks/common/useSheets';
import type { PdfExport } from '../../hooks/share/usePdfExport';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SwitchRow } from '../common/SwitchRow';
import { PositionPickerSheet } from '../positions/PositionPickerSheet';
import { PageSizeRow } from '../settings/PageSizeRow';

const WHOLE_CHART_LABEL = 'Whole chart';

export function PdfOptionRows({ content, pdf }: { content: OrganizationContent; pdf: PdfExport }): ReactElement {
  const openSheet = useOpenSheet();

  function openBranchPicker(): void {
    openSheet(
      <PositionPickerSheet
        organizationId={content.organization.id}
        title="Choose a branch"
        noneLabel={WHOLE_CHART_LABEL}
        selectedId={pdf.root?.id ?? null}
        isSelectable={(position) => listChildren(content.tree, position.id).length > 0}
        onSelect={pdf.setRootId}
      />,
    );
  }

  return (
    <RowGroup>
      <Row
        icon="sitemap-outline"
        label="Include"
        value={pdf.root?.title ?? WHOLE_CHART_LABEL}
        hasChevron
        onPress={openBranchPicker}
      />
      <PageSizeRow />
      <SwitchRow
        icon="view-agenda-outline"
        label="Compact layout"
        detail="Fits more on a page"
        isOn={pdf.isCompact}
        onChange={pdf.setIsCompact}
      />
    </RowGroup>
  );
}
