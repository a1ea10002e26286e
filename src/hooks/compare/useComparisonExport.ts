import type { Comparison } from '../../domain/compare/compareOrganizations';
import { buildComparisonDocument } from '../../domain/compare/comparisonDocument';
import { useServices } from '../common/useSession';
import { useSetting } from '../common/useSetting';
import { useFileDelivery, type FileContent } from '../share/useFileDelivery';

export function useComparisonExport(comparison: Comparison): { isSharing: boolean; sharePdf: () => Promise<void> } {
  const { system } = useServices();
  const [pageSize] = useSetting('pageSize');
  const [highlightOpen] = useSetting('highlightOpen');
  const { activeMethod, deliverFile } = useFileDelivery();

  function createContent(): FileContent {
    const document = buildComparisonDocument(comparison, { printedAt: system.getTime(), pageSize, highlightOpen });
    return { title: `${comparison.organization.name} - changes`, format: 'pdf', document };
  }

  return { isSharing: activeMethod !== null, sharePdf: () => deliverFile('share', createContent) };
}
