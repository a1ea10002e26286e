import { useEffect, useState } from 'react';
import type { PrintDocument } from '../../domain/print/printDocument';
import { waitForNextFrame } from '../common/useBusyTask';
import { useServices } from '../common/useSession';

export interface DocumentPreview<Document extends PrintDocument = PrintDocument> {
  /** The latest result, which is outdated while `isLoading` is true. It is `null` at first and after a failure. */
  document: Document | null;
  isLoading: boolean;
}

/** Runs the memoized `createDocument` after the loading state has been drawn, and again whenever it changes. */
export function useDocumentPreview<Document extends PrintDocument>(
  createDocument: () => Document,
): DocumentPreview<Document> {
  const { system } = useServices();
  const [result, setResult] = useState<{ source: () => Document; document: Document | null }>();

  useEffect(() => {
    let isCanceled = false;
    void waitForNextFrame().then(() => {
      if (isCanceled) return;
      try {
        setResult({ source: createDocument, document: createDocument() });
      } catch (error) {
        system.logError('Failed to build the document preview', error);
        setResult({ source: createDocument, document: null });
      }
    });
    return () => {
      isCanceled = true;
    };
  }, [createDocument, system]);

  return { document: result?.document ?? null, isLoading: result?.source !== createDocument };
}
