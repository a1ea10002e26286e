import type { ReactElement } from 'react';
import { EmptyState } from '../components/common/EmptyState';
import { LoadingState } from '../components/common/LoadingState';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ImportFileButton } from '../components/import/ImportFileButton';
import { SpreadsheetPreview } from '../components/import/SpreadsheetPreview';
import { describeImportError, IMPORT_ERROR_TITLE } from '../domain/import/importErrors';
import { useInitialPreview } from '../hooks/import/useInitialPreview';
import type { StackScreenProps } from '../navigation/routes';

export function SpreadsheetImportScreen({ route }: StackScreenProps<'SpreadsheetImport'>): ReactElement {
  const { fileName, text } = route.params;
  const result = useInitialPreview(text);
  const header = <ScreenHeader title="Import" subtitle={fileName} />;

  if (!result) {
    return (
      <Screen header={header}>
        <LoadingState message="Reading your spreadsheet…" />
      </Screen>
    );
  }

  if (!result.ok) {
    return (
      <Screen header={header}>
        <EmptyState
          graphic="file-alert-outline"
          tone="warning"
          title={IMPORT_ERROR_TITLE}
          message={describeImportError(result.error)}
        >
          <ImportFileButton label="Choose another file" />
        </EmptyState>
      </Screen>
    );
  }

  return <SpreadsheetPreview header={header} fileName={fileName} initialPreview={result.preview} />;
}
