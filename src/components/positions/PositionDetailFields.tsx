import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { Position } from '../../domain/records/schemas';
import { useOpenSheet } from '../../hooks/common/useSheets';
import type { PendingHolder } from '../../hooks/positions/usePendingHolder';
import type { PositionForm } from '../../hooks/positions/usePositionForm';
import { FormTextField } from '../common/TextField';
import { HolderCard } from './HolderCard';
import { PersonPickerSheet } from './PersonPickerSheet';
import { ReportsToField } from './ReportsToField';

interface PositionDetailFieldsProps {
  organizationId: string;
  /** `undefined` while the position is being created. */
  position?: Position;
  /** The position that a new one is inserted above. */
  subordinateId?: string;
  form: PositionForm;
  pendingHolder: PendingHolder;
}

export function PositionDetailFields({
  organizationId,
  position,
  subordinateId,
  form,
  pendingHolder,
}: PositionDetailFieldsProps): ReactElement {
  const openSheet = useOpenSheet();
  const { control, setAssignment, focusField } = form;
  const { value: parentId, onChange: setParentId } = useController({ control, name: 'parentId' }).field;
  return (
    <>
      <HolderCard
        {...pendingHolder}
        onAssign={() =>
          openSheet(<PersonPickerSheet organizationId={organizationId} position={position} onSelect={setAssignment} />)
        }
        onUnassign={() => setAssignment({ type: 'open' })}
      />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        autoFocus={!position}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField('department')}
      />
      <FormTextField
        control={control}
        name="department"
        label="Department"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <ReportsToField
        organizationId={organizationId}
        excludedRootId={position?.id ?? subordinateId}
        parentId={parentId}
        onChange={setParentId}
      />
      <FormTextField control={control} name="notes" label="Notes" multiline />
    </>
  );
}
