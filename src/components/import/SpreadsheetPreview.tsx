import { useMemo, type ReactElement } from 'react';
import { getMappingWarning, hasTitleOrName } from '../../domain/import/spreadsheet/columnMapping';
import type { ImportPreview } from '../../domain/import/spreadsheet/importPreview';
import { describeRowIssue } from '../../domain/import/spreadsheet/rowIssues';
import { getTreeStatistics } from '../../domain/records/treeStatistics';
import { useSpreadsheetImport } from '../../hooks/import/useSpreadsheetImport';
import { formatCount, formatNumber } from '../../utils/text';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { RowList } from '../common/RowList';
import { Screen } from '../common/Screen';
import { StatStrip } from '../common/StatStrip';
import { FormTextField } from '../common/TextField';
import { ColumnMappingGroup } from './ColumnMappingGroup';
import { MatchingGroup } from './MatchingGroup';

interface SpreadsheetPreviewProps {
  header: ReactElement;
  fileName: string;
  initialPreview: ImportPreview;
}

export function SpreadsheetPreview({ header, fileName, initialPreview }: SpreadsheetPreviewProps): ReactElement {
  const { spreadsheet, options, plan, ...form } = useSpreadsheetImport(fileName, initialPreview);
  const { positionCount, personCount, openCount, levelCount } = getTreeStatistics(plan.tree);
  const issueRowCount = useMemo(() => new Set(plan.issues.map(({ rowNumber }) => rowNumber)).size, [plan]);
  const issueHeading = `${formatCount(issueRowCount, 'row')} to check`;
  const warning = getMappingWarning(options.mapping) ?? (issueRowCount > 0 ? `${issueHeading}, listed below` : null);

  const summary = (
    <>
      <StatStrip
        stats={[
          { label: 'Positions', value: formatNumber(positionCount) },
          { label: 'People', value: formatNumber(personCount) },
          { label: 'Open', value: formatNumber(openCount), color: openCount > 0 ? 'warning' : 'accent' },
          { label: 'Levels', value: formatNumber(levelCount) },
        ]}
      />
      <FormTextField
        control={form.control}
        name="name"
        label="Organization name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      {warning !== null && <Banner tone="warning" icon="alert-outline" message={warning} />}
      <ColumnMappingGroup spreadsheet={spreadsheet} mapping={options.mapping} onChange={form.setColumn} />
      <MatchingGroup plan={plan} options={options} onChange={form.setOptions} />
    </>
  );
  const importButton = (
    <Button
      label={`Import ${formatCount(positionCount, 'position')}`}
      disabled={!hasTitleOrName(options.mapping)}
      isBusy={form.isBusy}
      onPress={form.submitImport}
    />
  );

  return (
    <Screen header={header} footer={importButton}>
      <RowList
        header={summary}
        items={plan.issues}
        getKey={(issue) => describeRowIssue(issue).label}
        getHeading={() => issueHeading}
        renderRow={(issue) => <Row icon="alert-outline" tone="warning" {...describeRowIssue(issue)} />}
      />
    </Screen>
  );
}
