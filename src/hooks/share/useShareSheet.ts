import { useState } from 'react';
import { serializeOrganizationCsv } from '../../domain/export/csvExport';
import { buildFileName, type ExportFormat } from '../../domain/export/fileNames';
import { serializeOrganizationJson, type OrganizationContent } from '../../domain/export/jsonExport';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { formatCount } from '../../utils/text';
import { useCurrentTime } from '../common/useCurrentTime';
import { useBackupExport } from './useBackupExport';
import { useFileDelivery, type DeliveryMethod, type FileContent } from './useFileDelivery';
import { usePdfExport, type PdfExport } from './usePdfExport';

export interface JsonOptions {
  scope: 'organization' | 'everything';
  includeNotes: boolean;
}

interface ShareSheetState {
  format: ExportFormat;
  setFormat: (format: ExportFormat) => void;
  pdf: PdfExport;
  jsonOptions: JsonOptions;
  setJsonOptions: (options: JsonOptions) => void;
  /** Describes the CSV or JSON file. */
  dataFile: { fileName: string; summary: string };
  /** True if the selected format has nothing to show. */
  isEmpty: boolean;
  activeMethod: DeliveryMethod | null;
  deliverSelection: (method: DeliveryMethod) => Promise<void>;
}

export function useShareSheet(content: OrganizationContent, initialRootId: string | null): ShareSheetState {
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [jsonOptions, setJsonOptions] = useState<JsonOptions>({ scope: 'organization', includeNotes: false });
  const pdf = usePdfExport(content, initialRootId);
  const backup = useBackupExport();
  const { activeMethod, deliverFile } = useFileDelivery();
  const now = useCurrentTime();

  const isBackup = format === 'json' && jsonOptions.scope === 'everything';
  const { positionCount, personCount } = getTreeStatistics(content.tree);
  const title = isBackup ? backup.title : content.organization.name;
  const summary = isBackup
    ? backup.summary
    : `${formatCount(positionCount, 'position')} · ${formatPeopleCount(personCount)}`;

  function createContent(): FileContent {
    if (format === 'pdf') return pdf.createContent();
    if (format === 'csv') return { title, format, text: serializeOrganizationCsv(content.tree, content.people) };
    return isBackup ? backup.createContent() : { title, format, text: serializeOrganizationJson(content, jsonOptions) };
  }

  return {
    format,
    setFormat,
    pdf,
    jsonOptions,
    setJsonOptions,
    dataFile: { fileName: buildFileName(title, format, now), summary },
    isEmpty: format !== 'json' && positionCount === 0,
    activeMethod,
    deliverSelection: (method) => deliverFile(method, createContent),
  };
}
