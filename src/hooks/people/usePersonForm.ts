import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control } from 'react-hook-form';
import {
  createPerson,
  personFormSchema,
  updatePerson,
  type PersonFields,
  type PersonFormValues,
} from '../../domain/editing/personEdits';
import { PERSON_DEFAULTS } from '../../domain/records/defaults';
import { formatPersonName, splitFullName } from '../../domain/records/personName';
import type { Person } from '../../domain/records/schemas';
import { pickChangedFields } from '../../utils/collections';
import { showToast } from '../common/toasts';
import { useEdits } from '../common/useEdits';
import { useCloseSheet } from '../common/useSheets';

export interface PersonFormOptions {
  /** The person to edit, as stored when the form opened. Without it, the form creates a person. */
  person?: Person;
  /** The full name that the form of a new person starts with. */
  initialName?: string;
  onCreated?: () => void;
}

interface PersonForm {
  control: Control<PersonFormValues, unknown, PersonFields>;
  isDirty: boolean;
  isSaving: boolean;
  focusField: (name: keyof PersonFormValues) => void;
  saveForm: () => void;
}

function toFormValues({ firstName, lastName, email, phone, jobNote }: PersonFields): PersonFormValues {
  return { firstName, lastName, email: email ?? '', phone: phone ?? '', jobNote };
}

export function usePersonForm({ person, initialName = '', onCreated }: PersonFormOptions): PersonForm {
  const closeSheet = useCloseSheet();
  const { applyEdit } = useEdits();
  const initialFields: PersonFields = person ?? { ...PERSON_DEFAULTS, ...splitFullName(initialName) };
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(personFormSchema),
    defaultValues: toFormValues(initialFields),
  });

  async function saveNewPerson(fields: PersonFields): Promise<void> {
    const result = await applyEdit(createPerson, fields);
    if (!result.ok) return;
    closeSheet();
    showToast(`${formatPersonName(fields)} added`);
    onCreated?.();
  }

  async function saveChanges(personId: string, fields: PersonFields): Promise<void> {
    const result = await applyEdit(updatePerson, { personId, fields: pickChangedFields(initialFields, fields) });
    if (result.ok) closeSheet();
  }

  return {
    control,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    focusField: setFocus,
    saveForm: handleSubmit((fields) => (person ? saveChanges(person.id, fields) : saveNewPerson(fields))),
  };
}
