import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row, type RowProps } from './Row';

interface SelectableRowProps extends Omit<RowProps, 'hasChevron'> {
  role: 'checkbox' | 'radio';
  isChecked: boolean;
}

/** A row of a multiple-choice (`checkbox`) or single-choice (`radio`) list. */
export function SelectableRow({ trailing, ...rowProps }: SelectableRowProps): ReactElement {
  const checkedIcon = rowProps.role === 'radio' ? 'radiobox-marked' : 'check-circle';
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          {trailing}
          {rowProps.isChecked ? (
            <Icon name={checkedIcon} size={24} />
          ) : (
            <Icon name="circle-outline" size={24} color="onSurfaceMuted" />
          )}
        </>
      }
    />
  );
}
