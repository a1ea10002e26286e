import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { CreateButton } from '../components/common/CreateButton';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { OrganizationFormSheet } from '../components/organizations/OrganizationFormSheet';
import { PersonFormSheet } from '../components/people/PersonFormSheet';
import { useStyles } from '../hooks/common/useAppTheme';
import { useOpenSheet } from '../hooks/common/useSheets';
import { tabBarStyles } from '../styles/common/tabBar.styles';
import { COMPACT_MAX_FONT_SCALE } from '../styles/typography';
import type { TabParams } from './routes';

const TAB_ICONS: Record<keyof TabParams, { selected: IconName; unselected: IconName }> = {
  Organizations: { selected: 'sitemap', unselected: 'sitemap-outline' },
  People: { selected: 'account-group', unselected: 'account-group-outline' },
};

/** Two tabs around a raised button, which creates a record of the selected tab's type. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(tabBarStyles);
  const openSheet = useOpenSheet();
  const selectedTab = state.routeNames[state.index];

  function renderTab(name: keyof TabParams): ReactElement {
    const isSelected = name === selectedTab;
    const color = isSelected ? 'accent' : 'onSurfaceMuted';
    return (
      <Touchable
        role="tab"
        aria-label={name}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} size={26} color={color} />
        <AppText variant="tag" color={color} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {name}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <View style={styles.background} />
      <View style={styles.content}>
        {renderTab('Organizations')}
        {selectedTab === 'People' ? (
          <CreateButton label="New person" onPress={() => openSheet(<PersonFormSheet />)} />
        ) : (
          <CreateButton label="New organization" onPress={() => openSheet(<OrganizationFormSheet />)} />
        )}
        {renderTab('People')}
      </View>
    </View>
  );
}
