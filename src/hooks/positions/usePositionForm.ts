import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import type { Assignment } from '../../domain/editing/assignment';
import { positionFormSchema, type PositionFields } from '../../domain/editing/positionEdits';
import { useBusyTask } from '../common/useBusyTask';

/** The unsaved values of the position sheet, for a new or an existing position. */
export interface PositionForm {
  control: Control<PositionFields>;
  /** `undefined` until the user changes the holder. */
  assignment: Assignment | undefined;
  setAssignment: (assignment: Assignment) => void;
  isDirty: boolean;
  isSaving: boolean;
  focusField: (name: 'title' | 'department' | 'notes') => void;
  /** Validates the form, and calls `onValid` or shows the errors. */
  submitForm: (onValid: (fields: PositionFields) => Promise<void>) => Promise<void>;
}

export function usePositionForm(initialFields: PositionFields): PositionForm {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(positionFormSchema),
    defaultValues: initialFields,
  });
  const [assignment, setAssignment] = useState<Assignment>();
  const { isBusy, runTask } = useBusyTask();
  return {
    control,
    assignment,
    setAssignment,
    isDirty: formState.isDirty || assignment !== undefined,
    isSaving: isBusy,
    focusField: setFocus,
    submitForm: (onValid) => runTask(handleSubmit(onValid)),
  };
}
