import type { ReactElement } from 'react';
import { FlatList, ScrollView } from 'react-native';
import { Button } from '../components/common/Button';
import { Chip } from '../components/common/Chip';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ImportFileButton } from '../components/import/ImportFileButton';
import { ChartIllustration } from '../components/organizations/ChartIllustration';
import { OrganizationCard } from '../components/organizations/OrganizationCard';
import { OrganizationFormSheet } from '../components/organizations/OrganizationFormSheet';
import { KIND_DISPLAY, ORGANIZATION_KINDS } from '../components/organizations/organizationKinds';
import { SyncStatusLine } from '../components/sync/SyncStatusLine';
import { useStyles } from '../hooks/common/useAppTheme';
import { useOpenSheet } from '../hooks/common/useSheets';
import { useStackNavigation } from '../hooks/common/useStackNavigation';
import { useOrganizationList } from '../hooks/organizations/useOrganizationList';
import { organizationsStyles } from '../styles/organizations/organizations.styles';

export function OrganizationsScreen(): ReactElement {
  const styles = useStyles(organizationsStyles);
  const navigation = useStackNavigation();
  const openSheet = useOpenSheet();
  const { hasOrganizations, summaries, kindFilter, setKindFilter } = useOrganizationList();

  const header = (
    <ScreenHeader
      variant="tab"
      title="Organizations"
      subtitle={<SyncStatusLine />}
      actions={<RoundButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />}
    />
  );

  if (!hasOrganizations) {
    return (
      <Screen header={header}>
        <EmptyState
          graphic={<ChartIllustration />}
          title="No organizations yet"
          message="Map who reports to whom in a company, a team or a one-off event."
        >
          <Button label="Create organization" icon="plus" onPress={() => openSheet(<OrganizationFormSheet />)} />
          <ImportFileButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        <Chip label="All" isSelected={kindFilter === 'all'} onPress={() => setKindFilter('all')} />
        {ORGANIZATION_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={KIND_DISPLAY[kind].label}
            isSelected={kindFilter === kind}
            onPress={() => setKindFilter(kind)}
          />
        ))}
      </ScrollView>
      {summaries.length === 0 ? (
        <EmptyState
          graphic="filter-variant"
          tone="neutral"
          title={`No ${kindFilter} organizations`}
          message="Your organizations are all of another kind."
        >
          <Button label="Show all" variant="secondary" onPress={() => setKindFilter('all')} />
        </EmptyState>
      ) : (
        <FlatList
          data={summaries}
          keyExtractor={({ organization }) => organization.id}
          renderItem={({ item }) => <OrganizationCard {...item} />}
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}
