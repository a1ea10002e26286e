import { useState, type ReactElement } from 'react';
import type { PositionFields } from '../../domain/editing/positionEdits';
import type { ChartCommands } from '../../hooks/chart/useChartScreen';
import { useCloseSheet } from '../../hooks/common/useSheets';
import { useNewPosition, type NewPositionTarget } from '../../hooks/positions/useNewPosition';
import { usePendingHolder } from '../../hooks/positions/usePendingHolder';
import { Button, ButtonRow } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { PositionDetailFields } from './PositionDetailFields';
import { StyleEditor } from './StyleEditor';

interface NewPositionSheetProps extends NewPositionTarget {
  chart: ChartCommands;
}

interface NewPositionFormProps extends NewPositionSheetProps {
  lastSavedTitle: string | undefined;
  onAddAnother: (savedFields: PositionFields) => void;
}

function NewPositionForm({ chart, lastSavedTitle, onAddAnother, ...target }: NewPositionFormProps): ReactElement {
  const { form, manager, savePosition } = useNewPosition(target);
  const pendingHolder = usePendingHolder(undefined, form.assignment);
  const closeSheet = useCloseSheet();
  const isInsertion = target.subordinateId !== undefined;
  const placementText = manager ? `Reporting to ${manager.title}` : 'At the top of the chart';

  function saveAndReveal(onSaved: (fields: PositionFields) => void): void {
    savePosition((positionId, fields) => {
      chart.revealPosition({ positionId, alignment: 'nearest' });
      onSaved(fields);
    });
  }

  return (
    <Sheet
      icon="plus"
      title={isInsertion ? 'New manager' : 'New position'}
      subtitle={lastSavedTitle === undefined ? placementText : `${lastSavedTitle} added`}
      hasUnsavedChanges={form.isDirty}
      footer={
        <ButtonRow>
          {!isInsertion && (
            <Button
              label="Save and add another"
              flex={2}
              variant="secondary"
              onPress={() => saveAndReveal(onAddAnother)}
            />
          )}
          <Button label="Save" flex={1} isBusy={form.isSaving} onPress={() => saveAndReveal(closeSheet)} />
        </ButtonRow>
      }
    >
      <PositionDetailFields
        organizationId={target.organizationId}
        subordinateId={target.subordinateId}
        form={form}
        pendingHolder={pendingHolder}
      />
      <StyleEditor control={form.control} holder={pendingHolder.holder} />
    </Sheet>
  );
}

/** After "Save and add another", a new form starts under the same manager. */
export function NewPositionSheet(props: NewPositionSheetProps): ReactElement {
  const [savedPositions, setSavedPositions] = useState<readonly PositionFields[]>([]);
  const lastSaved = savedPositions.at(-1);
  return (
    <NewPositionForm
      {...props}
      key={savedPositions.length}
      parentId={lastSaved ? lastSaved.parentId : props.parentId}
      lastSavedTitle={lastSaved?.title}
      onAddAnother={(fields) => setSavedPositions([...savedPositions, fields])}
    />
  );
}
