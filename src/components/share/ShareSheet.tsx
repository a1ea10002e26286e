import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ExportFormat } from '../../domain/export/fileNames';
import type { OrganizationContent } from '../../domain/export/jsonExport';
import { useStyles } from '../../hooks/common/useAppTheme';
import { useOrganizationData } from '../../hooks/common/useDataset';
import { useIsShortWindow } from '../../hooks/common/useIsShortWindow';
import { useCloseSheetWhen } from '../../hooks/common/useSheets';
import type { DeliveryMethod } from '../../hooks/share/useFileDelivery';
import { useShareSheet } from '../../hooks/share/useShareSheet';
import { shareStyles } from '../../styles/share/share.styles';
import { Button, ButtonRow } from '../common/Button';
import type { IconName } from '../common/Icon';
import { Row } from '../common/Row';
import { RowGroup } from '../common/RowGroup';
import { SegmentedControl, type Option } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { JsonOptionRows } from './JsonOptionRows';
import { MessagePanel } from './MessagePanel';
import { PagePreview } from './PagePreview';
import { PdfOptionRows } from './PdfOptionRows';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
  { value: 'json', label: 'JSON' },
];

function OrganizationShareSheet({
  content,
  rootId,
}: {
  content: OrganizationContent;
  rootId: string | null;
}): ReactElement {
  const styles = useStyles(shareStyles);
  const isShortWindow = useIsShortWindow();
  const share = useShareSheet(content, rootId);
  const { format, dataFile } = share;

  function renderButton(method: DeliveryMethod, icon: IconName, label: string): ReactElement {
    return (
      <Button
        variant={method === 'share' ? 'primary' : 'secondary'}
        flex={method === 'share' ? undefined : 1}
        icon={icon}
        label={label}
        disabled={share.isEmpty}
        isBusy={share.activeMethod === method}
        onPress={() => share.deliverSelection(method)}
      />
    );
  }

  function renderFormatContent(): ReactElement {
    if (share.isEmpty) {
      return (
        <MessagePanel
          icon="sitemap-outline"
          title="Nothing to share yet"
          message="Add a position to this chart first."
        />
      );
    }
    switch (format) {
      case 'pdf':
        return (
          <>
            <PagePreview key={share.pdf.root?.id} {...share.pdf.preview} />
            <PdfOptionRows content={content} pdf={share.pdf} />
          </>
        );
      case 'csv':
        return (
          <>
            <MessagePanel icon="file-table-outline" title={dataFile.fileName} message={dataFile.summary} />
            <RowGroup footnote="Opens in Excel, Numbers and Google Sheets.">
              <Row icon="check" label="A row for each position" detail="Title, department, manager, name and email" />
              <Row icon="eye-off-outline" tone="neutral" label="Left out" detail="Notes, phone numbers and colors" />
            </RowGroup>
          </>
        );
      case 'json':
        return (
          <>
            <MessagePanel icon="file-code-outline" title={dataFile.fileName} message={dataFile.summary} />
            <JsonOptionRows options={share.jsonOptions} onChange={share.setJsonOptions} />
          </>
        );
    }
  }

  return (
    <Sheet
      icon="export-variant"
      title="Share"
      subtitle={content.organization.name}
      footer={renderButton('share', 'export-variant', `Share ${format.toUpperCase()}`)}
    >
      <SegmentedControl label="File type" options={FORMAT_OPTIONS} value={format} onChange={share.setFormat} />
      <View style={[styles.formatContent, !isShortWindow && styles.uniformHeight]}>{renderFormatContent()}</View>
      <ButtonRow>
        {format === 'pdf' && renderButton('print', 'printer-outline', 'Print')}
        {renderButton('email', 'email-outline', 'Email')}
      </ButtonRow>
    </Sheet>
  );
}

interface ShareSheetProps {
  organizationId: string;
  /** The branch that the PDF starts out limited to. */
  rootId?: string | null;
}

export function ShareSheet({ organizationId, rootId = null }: ShareSheetProps): ReactElement | null {
  const { organization, tree, people } = useOrganizationData(organizationId);
  useCloseSheetWhen(!organization);
  return organization ? <OrganizationShareSheet content={{ organization, tree, people }} rootId={rootId} /> : null;
}
