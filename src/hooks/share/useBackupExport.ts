import { serializeBackup } from '../../domain/export/jsonExport';
import { formatPeopleCount } from '../../domain/people/peopleCount';
import { formatCount } from '../../utils/text';
import { useDataset } from '../common/useDataset';
import type { FileContent } from './useFileDelivery';

const TITLE = 'Branchline backup';

export interface BackupExport {
  title: string;
  /** Counts of what the backup contains. */
  summary: string;
  isEmpty: boolean;
  createContent: () => FileContent;
}

export function useBackupExport(): BackupExport {
  const resolved = useDataset((dataset) => dataset);
  const { organizations, people } = resolved;
  return {
    title: TITLE,
    summary: `${formatCount(organizations.size, 'organization')} · ${formatPeopleCount(people.size)}`,
    isEmpty: organizations.size === 0 && people.size === 0,
    createContent: () => ({ title: TITLE, format: 'json', text: serializeBackup(resolved) }),
  };
}
