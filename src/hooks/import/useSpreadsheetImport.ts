import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { organizationFormSchema } from '../../domain/editing/organizationEdits';
import type { MappingField } from '../../domain/import/spreadsheet/columnMapping';
import { buildPreview, type ImportPreview } from '../../domain/import/spreadsheet/importPreview';
import { importSpreadsheet, proposeOrganizationName } from '../../domain/import/spreadsheet/importSpreadsheet';
import type { ImportOptions } from '../../domain/import/spreadsheet/planImport';
import { changeMapping } from '../../domain/import/spreadsheet/proposeMapping';
import type { StackNavigation } from '../../navigation/routes';
import { formatCount } from '../../utils/text';
import { showToast } from '../common/toasts';
import { useBusyTask } from '../common/useBusyTask';
import { useDataset } from '../common/useDataset';
import { useDialogs } from '../common/useDialogs';
import { useEdits } from '../common/useEdits';

const nameFormSchema = organizationFormSchema.pick({ name: true });

interface SpreadsheetImport extends ImportPreview {
  control: Control<{ name: string }>;
  /** True while the plan is recomputed or the import is written. */
  isBusy: boolean;
  setColumn: (field: MappingField, columnIndex: number | null) => void;
  setOptions: (changedOptions: Partial<ImportOptions>) => void;
  submitImport: () => void;
}

/** Asks before the user leaves the screen with `hasChanges`. The `replace` that follows an import is let through. */
function useDiscardConfirmation(hasChanges: boolean): void {
  const navigation = useNavigation<StackNavigation>();
  const { confirmAction } = useDialogs();
  usePreventRemove(hasChanges, async ({ data: { action } }) => {
    const shouldLeave =
      action.type === 'REPLACE' ||
      (await confirmAction({
        title: 'Leave without importing?',
        message: 'The name and columns you chose will be lost.',
        confirmLabel: 'Leave',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (shouldLeave) navigation.dispatch(action);
  });
}

export function useSpreadsheetImport(fileName: string, initialPreview: ImportPreview): SpreadsheetImport {
  const navigation = useNavigation<StackNavigation>();
  const people = useDataset((resolved) => resolved.people);
  const { applyEdit } = useEdits();
  const { isBusy, runTask } = useBusyTask();
  const [preview, setPreview] = useState(initialPreview);
  const { spreadsheet, options } = preview;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: proposeOrganizationName(fileName) },
  });
  useDiscardConfirmation(formState.isDirty || preview !== initialPreview);

  async function updateOptions(changedOptions: Partial<ImportOptions>): Promise<void> {
    setPreview(buildPreview(spreadsheet, { ...options, ...changedOptions }, people));
  }

  async function saveOrganization({ name }: { name: string }): Promise<void> {
    const result = await applyEdit(importSpreadsheet, { name, spreadsheet, options });
    if (!result.ok) return;
    showToast(`${formatCount(spreadsheet.rows.length, 'position')} imported`);
    // If the user went back during a long write, `replace` would remove the screen that they are on.
    if (navigation.isFocused()) navigation.replace('Chart', { organizationId: result.organizationId });
  }

  return {
    ...preview,
    control,
    isBusy,
    setColumn: (field, columnIndex) =>
      runTask(() => updateOptions({ mapping: changeMapping(spreadsheet, options.mapping, field, columnIndex) })),
    setOptions: (changedOptions) => runTask(() => updateOptions(changedOptions)),
    submitImport: () => runTask(handleSubmit(saveOrganization)),
  };
}
