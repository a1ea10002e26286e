import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Organizations: undefined;
  People: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `positionId` is the card to center and mark when the chart opens. */
  Chart: { organizationId: string; positionId?: string };
  /** Shows how `organizationId` differs from `baselineId`, which defaults to the source of the draft. */
  Compare: { organizationId: string; baselineId?: string };
  Person: { personId: string };
  ContactImport: undefined;
  /** `text` is the decoded content of the spreadsheet. */
  SpreadsheetImport: { fileName: string; text: string };
  Settings: undefined;
  Restore: undefined;
  Help: undefined;
};

export type StackScreenProps<Route extends keyof StackParams> = NativeStackScreenProps<StackParams, Route>;
export type StackNavigation = NativeStackNavigationProp<StackParams>;
