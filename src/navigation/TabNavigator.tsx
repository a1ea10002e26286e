import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { OrganizationsScreen } from '../screens/OrganizationsScreen';
import { PeopleScreen } from '../screens/PeopleScreen';
import type { TabParams } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Organizations" component={OrganizationsScreen} />
      <Tabs.Screen name="People" component={PeopleScreen} />
    </Tabs.Navigator>
  );
}
