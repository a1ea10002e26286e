import type { ReactElement } from 'react';
import type { Organization } from '../../domain/records/schemas';
import { useOpenSheet } from '../../hooks/common/useSheets';
import { useOrganizationForm } from '../../hooks/organizations/useOrganizationForm';
import { Button } from '../common/Button';
import { RowGroup } from '../common/RowGroup';
import { SelectableRow } from '../common/SelectableRow';
import { Sheet } from '../common/Sheet';
import { FormTextField } from '../common/TextField';
import { TeamSetupSheet } from '../teams/TeamSetupSheet';
import { KIND_DISPLAY, ORGANIZATION_KINDS } from './organizationKinds';

/** Edits the name and kind of `organization`, or creates an organization if none is given. */
export function OrganizationFormSheet({ organization }: { organization?: Organization }): ReactElement {
  const openSheet = useOpenSheet();
  const form = useOrganizationForm(organization, (organizationId, kind) => {
    if (kind === 'temporary') openSheet(<TeamSetupSheet organizationId={organizationId} />);
  });
  return (
    <Sheet
      icon="sitemap-outline"
      title={organization ? 'Edit organization' : 'New organization'}
      hasUnsavedChanges={form.isDirty}
      footer={<Button label={organization ? 'Save' : 'Create'} isBusy={form.isSaving} onPress={form.saveForm} />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
      />
      <RowGroup heading="Kind">
        {ORGANIZATION_KINDS.map((kind) => {
          const { description, ...display } = KIND_DISPLAY[kind];
          return (
            <SelectableRow
              key={kind}
              {...display}
              role="radio"
              detail={description}
              isChecked={kind === form.kind}
              onPress={() => form.setKind(kind)}
            />
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
