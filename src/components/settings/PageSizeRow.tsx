import type { ReactElement } from 'react';
import { PAGE_SIZE_NAMES } from '../../config/pageSizes';
import { useSetting } from '../../hooks/common/useSetting';
import { OptionPicker } from '../common/OptionPicker';
import { Row } from '../common/Row';

const LABEL = 'Page size';
const OPTIONS = PAGE_SIZE_NAMES.map((name) => ({ value: name, label: name }));

export function PageSizeRow(): ReactElement {
  const [pageSize, setPageSize] = useSetting('pageSize');
  return (
    <OptionPicker
      label={LABEL}
      options={OPTIONS}
      value={pageSize}
      onChange={setPageSize}
      renderTrigger={(onPress) => (
        <Row icon="file-outline" label={LABEL} value={pageSize} hasChevron onPress={onPress} />
      )}
    />
  );
}
