import { useState } from 'react';
import { updatePosition, type PositionFields } from '../../domain/editing/positionEdits';
import { hasSameContent } from '../../domain/records/recordContent';
import type { Position } from '../../domain/records/schemas';
import { pickChangedFields } from '../../utils/collections';
import { useEdits } from '../common/useEdits';
import { useCloseSheet } from '../common/useSheets';
import { usePositionForm, type PositionForm } from './usePositionForm';

export interface PositionEditor {
  form: PositionForm;
  hasUnsavedChanges: boolean;
  appliesStyleToBranch: boolean;
  setAppliesStyleToBranch: (appliesStyleToBranch: boolean) => void;
  /** Saves any changes. If that succeeds, it closes the sheet and calls `onClosed`. */
  saveAndClose: (onClosed?: (savedFields: PositionFields) => void) => void;
}

/** `initialPosition` is the record as the sheet opened; `position` is its current version, which a sync can change. */
export function usePositionEditor(initialPosition: Position, position: Position): PositionEditor {
  const { id: positionId, orgId, title, department, notes, parentId, style } = initialPosition;
  const initialFields = { title, department, notes, parentId };
  const form = usePositionForm({ ...initialFields, style });
  const [appliesStyleToBranch, setAppliesStyleToBranch] = useState(false);
  const { applyEdit } = useEdits();
  const closeSheet = useCloseSheet();

  function getChangedFields({ style: editedStyle, ...editedFields }: PositionFields): Partial<PositionFields> {
    const changedFields = pickChangedFields(initialFields, editedFields);
    if (hasSameContent(editedStyle, style)) return changedFields;
    return { ...changedFields, style: { ...position.style, ...pickChangedFields(style, editedStyle) } };
  }

  return {
    form,
    hasUnsavedChanges: form.isDirty || appliesStyleToBranch,
    appliesStyleToBranch,
    setAppliesStyleToBranch,
    saveAndClose: (onClosed) =>
      form.submitForm(async (fields) => {
        const input = {
          positionId,
          fields: getChangedFields(fields),
          assignment: form.assignment,
          appliesStyleToBranch,
        };
        const result = await applyEdit(updatePosition, input, orgId);
        if (!result.ok) return;
        closeSheet();
        onClosed?.({ ...position, ...input.fields });
      }),
  };
}
