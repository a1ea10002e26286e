import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { createPosition, type PositionFields } from '../../domain/editing/positionEdits';
import { matchDepartmentColors } from '../../domain/formatting/departmentLegend';
import { DEFAULT_POSITION_STYLE } from '../../domain/records/defaults';
import { listChildren, type PositionTree } from '../../domain/records/positionTree';
import { hasSameContent } from '../../domain/records/recordContent';
import type { Position } from '../../domain/records/schemas';
import { useOrganizationData } from '../common/useDataset';
import { useEdits } from '../common/useEdits';
import { useCloseSheetWhen } from '../common/useSheets';
import { usePositionForm, type PositionForm } from './usePositionForm';

export interface NewPositionTarget {
  organizationId: string;
  parentId: string | null;
  /** Inserts the new position as the manager of this one. */
  subordinateId?: string;
}

interface NewPosition {
  form: PositionForm;
  /** The position that the form's "Reports to" field holds. */
  manager: Position | undefined;
  /** Creates the position and, if that succeeds, calls `onCreated`. */
  savePosition: (onCreated: (positionId: string, fields: PositionFields) => void) => void;
}

/** A new position starts in its manager's department, and looks like its teammates if they all look alike. */
function getInitialFields(tree: PositionTree, { parentId, subordinateId }: NewPositionTarget): PositionFields {
  const department = tree.positions.get(subordinateId ?? parentId ?? '')?.department ?? '';
  const teamStyles = listChildren(tree, parentId).map(({ style }) => style);
  const [firstStyle = DEFAULT_POSITION_STYLE] = teamStyles;
  const style = teamStyles.every((other) => hasSameContent(other, firstStyle)) ? firstStyle : DEFAULT_POSITION_STYLE;
  return { title: '', department, notes: '', parentId, style: matchDepartmentColors(tree, style, department) };
}

export function useNewPosition(target: NewPositionTarget): NewPosition {
  const { organizationId, subordinateId } = target;
  const { organization, tree } = useOrganizationData(organizationId);
  const { applyEdit } = useEdits();
  const [initialFields] = useState(() => getInitialFields(tree, target));
  const form = usePositionForm(initialFields);
  const parentId = useWatch({ control: form.control, name: 'parentId' });
  useCloseSheetWhen(!organization);

  return {
    form,
    manager: parentId === null ? undefined : tree.positions.get(parentId),
    savePosition: (onCreated) =>
      form.submitForm(async (fields) => {
        const isStyleChosen = !hasSameContent(fields.style, initialFields.style);
        const style = isStyleChosen ? fields.style : matchDepartmentColors(tree, fields.style, fields.department);
        const input = { organizationId, subordinateId, fields: { ...fields, style }, assignment: form.assignment };
        const result = await applyEdit(createPosition, input, organizationId);
        if (result.ok) onCreated(result.positionId, fields);
      }),
  };
}
