import { useCallback, useState } from 'react';
import type { OrganizationContent } from '../../domain/export/jsonExport';
import { buildChartDocument } from '../../domain/print/chartDocument';
import type { Position } from '../../domain/records/schemas';
import { useServices } from '../common/useSession';
import { useSetting } from '../common/useSetting';
import { useDocumentPreview, type DocumentPreview } from './useDocumentPreview';
import type { FileContent } from './useFileDelivery';

export interface PdfExport {
  /** The top of the selected branch. It is `undefined` for the whole chart. */
  root: Position | undefined;
  setRootId: (rootId: string | null) => void;
  isCompact: boolean;
  setIsCompact: (isCompact: boolean) => void;
  preview: DocumentPreview;
  createContent: () => FileContent;
}

export function usePdfExport(
  { organization, tree, people }: OrganizationContent,
  initialRootId: string | null,
): PdfExport {
  const { system } = useServices();
  const [pageSize] = useSetting('pageSize');
  const [highlightOpen] = useSetting('highlightOpen');
  const [selectedRootId, setRootId] = useState(initialRootId);
  // Until the user sets the switch, the document chooses the layout.
  const [isCompact, setIsCompact] = useState<boolean>();

  const root = selectedRootId === null ? undefined : tree.positions.get(selectedRootId);
  const rootId = root?.id;
  const createDocument = useCallback(() => {
    const options = { printedAt: system.getTime(), rootId, pageSize, highlightOpen, isCompact };
    return buildChartDocument({ organization, tree, people }, options);
  }, [organization, tree, people, system, rootId, pageSize, highlightOpen, isCompact]);
  const preview = useDocumentPreview(createDocument);

  function createContent(): FileContent {
    const title = root ? `${organization.name} - ${root.title}` : organization.name;
    const document = preview.document && !preview.isLoading ? preview.document : createDocument();
    return { title, format: 'pdf', document };
  }

  return {
    root,
    setRootId,
    isCompact: isCompact ?? preview.document?.isCompact ?? false,
    setIsCompact,
    preview,
    createContent,
  };
}
