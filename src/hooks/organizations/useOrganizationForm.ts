import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, type Control } from 'react-hook-form';
import {
  createOrganization,
  organizationFormSchema,
  updateOrganization,
  type OrganizationFields,
} from '../../domain/editing/organizationEdits';
import type { Organization, OrganizationKind } from '../../domain/records/schemas';
import { pickChangedFields } from '../../utils/collections';
import { useEdits } from '../common/useEdits';
import { useCloseSheet } from '../common/useSheets';
import { useStackNavigation } from '../common/useStackNavigation';

interface OrganizationForm {
  control: Control<OrganizationFields>;
  kind: OrganizationKind;
  setKind: (kind: OrganizationKind) => void;
  isDirty: boolean;
  isSaving: boolean;
  saveForm: () => void;
}

/** Edits `organization`, as it was when the form opened, or creates one if it is `undefined`. */
export function useOrganizationForm(
  organization: Organization | undefined,
  onCreated: (organizationId: string, kind: OrganizationKind) => void,
): OrganizationForm {
  const navigation = useStackNavigation();
  const closeSheet = useCloseSheet();
  const { applyEdit } = useEdits();
  const initialFields: OrganizationFields = { name: organization?.name ?? '', kind: organization?.kind ?? 'standard' };
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(organizationFormSchema),
    defaultValues: initialFields,
  });
  const { field: kindField } = useController({ control, name: 'kind' });

  async function saveNewOrganization(fields: OrganizationFields): Promise<void> {
    const result = await applyEdit(createOrganization, fields);
    if (!result.ok) return;
    closeSheet();
    navigation.navigate('Chart', { organizationId: result.organizationId });
    onCreated(result.organizationId, fields.kind);
  }

  async function saveChanges(organizationId: string, fields: OrganizationFields): Promise<void> {
    const result = await applyEdit(updateOrganization, {
      organizationId,
      fields: pickChangedFields(initialFields, fields),
    });
    if (result.ok) closeSheet();
  }

  return {
    control,
    kind: kindField.value,
    setKind: kindField.onChange,
    isDirty: formState.isDirty,
    isSaving: formState.isSubmitting,
    saveForm: handleSubmit((fields) =>
      organization ? saveChanges(organization.id, fields) : saveNewOrganization(fields),
    ),
  };
}
