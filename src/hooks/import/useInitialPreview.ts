import { useEffect, useState } from 'react';
import type { ImportResult } from '../../domain/import/importErrors';
import { parsePreview, type ImportPreview } from '../../domain/import/spreadsheet/importPreview';
import { resolveDataset } from '../../domain/records/resolveDataset';
import { waitForNextFrame } from '../common/useBusyTask';
import { useSession } from '../common/useSession';

type PreviewResult = ImportResult<{ preview: ImportPreview }>;

/** Parses the spreadsheet `text` after the loading state has been drawn. Returns `null` until then. */
export function useInitialPreview(text: string): PreviewResult | null {
  const { store } = useSession();
  const [parsed, setParsed] = useState<{ text: string; result: PreviewResult } | null>(null);

  useEffect(() => {
    waitForNextFrame().then(() => {
      const { people } = resolveDataset(store.state.getState().dataset);
      setParsed({ text, result: parsePreview(text, people) });
    });
  }, [store, text]);

  return parsed?.text === text ? parsed.result : null;
}
