import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { DialogHost } from '../components/common/DialogHost';
import { SheetHost } from '../components/common/SheetHost';
import { ToastHost } from '../components/common/ToastHost';
import { useAppTheme } from '../hooks/common/useAppTheme';
import { ChartScreen } from '../screens/ChartScreen';
import { CompareScreen } from '../screens/CompareScreen';
import { ContactImportScreen } from '../screens/ContactImportScreen';
import { HelpScreen } from '../screens/HelpScreen';
import { PersonScreen } from '../screens/PersonScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SpreadsheetImportScreen } from '../screens/SpreadsheetImportScreen';
import { getNavigationTheme } from '../styles/libraryThemes';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const theme = useAppTheme();
  return (
    <NavigationContainer theme={getNavigationTheme(theme)}>
      <SheetHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* The iOS back swipe would take over a pan to the right on the chart. */}
          <Stack.Group screenOptions={{ fullScreenGestureEnabled: false }}>
            <Stack.Screen name="Chart" component={ChartScreen} />
            <Stack.Screen name="Compare" component={CompareScreen} />
          </Stack.Group>
          <Stack.Screen name="Person" component={PersonScreen} />
          <Stack.Screen name="ContactImport" component={ContactImportScreen} />
          <Stack.Screen name="SpreadsheetImport" component={SpreadsheetImportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Restore" component={RestoreScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </Stack.Navigator>
      </SheetHost>
      <DialogHost />
      <ToastHost />
    </NavigationContainer>
  );
}
