import type { ReactElement } from 'react';
import { Row } from '../components/common/Row';
import { RowGroup, SectionHeading } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { SegmentedControl, type Option } from '../components/common/SegmentedControl';
import { ImportFileRow } from '../components/import/ImportFileRow';
import { HighlightOpenRow } from '../components/settings/HighlightOpenRow';
import { PageSizeRow } from '../components/settings/PageSizeRow';
import { ExportEverythingRow } from '../components/share/ExportEverythingRow';
import { SyncSection } from '../components/sync/SyncSection';
import type { ColorSchemePreference } from '../domain/records/settings';
import { useSetting } from '../hooks/common/useSetting';
import type { StackScreenProps } from '../navigation/routes';

const COLOR_SCHEME_OPTIONS: Option<ColorSchemePreference>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const [colorScheme, setColorScheme] = useSetting('colorScheme');
  return (
    <Screen header={<ScreenHeader title="Settings" />} isScrollable>
      <SyncSection />
      <RowGroup heading="Your data">
        <ImportFileRow />
        <ExportEverythingRow />
      </RowGroup>
      <RowGroup heading="Charts">
        <HighlightOpenRow />
        <PageSizeRow />
      </RowGroup>
      <SectionHeading title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={COLOR_SCHEME_OPTIONS}
        value={colorScheme}
        onChange={setColorScheme}
      />
      <RowGroup heading="About">
        <Row
          icon="help-circle-outline"
          label="Help and privacy"
          hasChevron
          onPress={() => navigation.navigate('Help')}
        />
      </RowGroup>
    </Screen>
  );
}
