import type { ReactElement } from 'react';
import type { TextInputProps } from 'react-native';
import type { PersonFormValues } from '../../domain/editing/personEdits';
import { usePersonForm, type PersonFormOptions } from '../../hooks/people/usePersonForm';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { FormTextField } from '../common/TextField';

interface FieldDefinition extends TextInputProps {
  name: keyof PersonFormValues;
  label: string;
}

const FIELDS: readonly FieldDefinition[] = [
  { name: 'firstName', label: 'First name', autoCapitalize: 'words', autoCorrect: false },
  { name: 'lastName', label: 'Last name', autoCapitalize: 'words', autoCorrect: false },
  { name: 'jobNote', label: 'Job note', autoCapitalize: 'sentences' },
  { name: 'email', label: 'Email', keyboardType: 'email-address', autoCapitalize: 'none', autoCorrect: false },
  { name: 'phone', label: 'Phone', keyboardType: 'phone-pad' },
];

interface PersonFormSheetProps extends PersonFormOptions {
  focusedField?: keyof PersonFormValues;
}

export function PersonFormSheet({ focusedField = 'firstName', ...options }: PersonFormSheetProps): ReactElement {
  const form = usePersonForm(options);
  const isNew = options.person === undefined;
  return (
    <Sheet
      icon={isNew ? 'account-plus-outline' : 'account-edit-outline'}
      title={isNew ? 'New person' : 'Edit person'}
      subtitle="Only a name is required"
      hasUnsavedChanges={form.isDirty}
      footer={<Button label="Save" isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      {FIELDS.map((field, index) => {
        const nextField = FIELDS[index + 1];
        return (
          <FormTextField
            key={field.name}
            {...field}
            control={form.control}
            autoFocus={field.name === focusedField}
            autoComplete="off"
            returnKeyType={nextField ? 'next' : 'done'}
            submitBehavior={nextField ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={nextField && (() => form.focusField(nextField.name))}
          />
        );
      })}
    </Sheet>
  );
}
