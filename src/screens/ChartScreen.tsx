import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Breadcrumb } from '../components/chart/Breadcrumb';
import { ChartCanvas } from '../components/chart/ChartCanvas';
import { ChartMenuRows } from '../components/chart/ChartMenuRows';
import { ChartToolbar } from '../components/chart/ChartToolbar';
import { DepartmentLegend } from '../components/chart/DepartmentLegend';
import { FirstUseHint } from '../components/chart/FirstUseHint';
import { Outline } from '../components/chart/Outline';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { RoundButton } from '../components/common/RoundButton';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { ChartIllustration } from '../components/organizations/ChartIllustration';
import { OrganizationMenuSheet } from '../components/organizations/OrganizationMenuSheet';
import { NewPositionSheet } from '../components/positions/NewPositionSheet';
import { PositionSheet } from '../components/positions/PositionSheet';
import { isPositionExpanded } from '../domain/chart/collapsing';
import { formatPositionCounts } from '../domain/records/positionText';
import type { Position } from '../domain/records/schemas';
import { useChartScreen } from '../hooks/chart/useChartScreen';
import { useCompactLayout } from '../hooks/chart/useCompactLayout';
import { useEditHistory } from '../hooks/chart/useEditHistory';
import { useOpenSheet } from '../hooks/common/useSheets';
import type { StackScreenProps } from '../navigation/routes';
import { TOOLBAR_CLEARANCE } from '../styles/chart/chartScreen.styles';

export function ChartScreen({ route, navigation }: StackScreenProps<'Chart'>): ReactElement | null {
  const { organizationId, positionId } = route.params;
  const { organization, tree, people, rootId, isOutline, revealRequest, commands, clearRevealRequest, ...actions } =
    useChartScreen(organizationId, positionId);
  const history = useEditHistory(organizationId);
  const [isCompact] = useCompactLayout(organizationId);
  const openSheet = useOpenSheet();
  const bottomInset = useSafeAreaInsets().bottom + TOOLBAR_CLEARANCE;

  const openPosition = useCallback(
    (position: Position) => {
      clearRevealRequest();
      openSheet(<PositionSheet initialPosition={position} chart={commands} />);
    },
    [clearRevealRequest, openSheet, commands],
  );
  if (!organization) return null;

  const addPosition = (parentId: string | null): void =>
    openSheet(<NewPositionSheet organizationId={organizationId} parentId={parentId} chart={commands} />);
  const openMenu = (): void =>
    openSheet(
      <OrganizationMenuSheet organizationId={organizationId}>
        <ChartMenuRows organizationId={organizationId} rootId={rootId} />
      </OrganizationMenuSheet>,
    );

  const isEmpty = tree.positions.size === 0;
  const viewProps = { tree, people, rootId, revealRequest, bottomInset };
  const toolbar = (
    <ChartToolbar
      organizationId={organizationId}
      rootId={rootId}
      isEmpty={isEmpty}
      isOutline={isOutline}
      chart={commands}
      history={history}
      onToggleOutline={actions.toggleOutline}
    />
  );

  return (
    <Screen
      avoidsKeyboard={false}
      header={
        <ScreenHeader
          title={organization.name}
          subtitle={formatPositionCounts(tree)}
          actions={<RoundButton icon="dots-horizontal" label="More" onPress={openMenu} />}
        />
      }
    >
      {organization.kind === 'draft' && (
        <Banner
          isPinned
          tone="draft"
          icon="pencil-ruler-outline"
          message="Draft: changes stay in this chart"
          action={{ label: 'Compare', onPress: () => navigation.navigate('Compare', { organizationId }) }}
        />
      )}
      {rootId !== null && <Breadcrumb tree={tree} rootId={rootId} onSelect={commands.focusBranch} />}
      {isEmpty && (
        <>
          <EmptyState
            graphic={<ChartIllustration />}
            title="No positions yet"
            message="Start with the position at the top, then add those that report to it."
          >
            <Button label="Add first position" icon="plus" onPress={() => addPosition(null)} />
          </EmptyState>
          <View style={{ height: bottomInset }} />
          {toolbar}
        </>
      )}
      {!isEmpty && isOutline && (
        <>
          <Outline
            {...viewProps}
            onPress={openPosition}
            onToggle={actions.toggleCollapsed}
            onAddSubordinate={({ id }) => addPosition(id)}
          />
          {toolbar}
        </>
      )}
      {!isEmpty && !isOutline && (
        <>
          <DepartmentLegend tree={tree} />
          <FirstUseHint positionCount={tree.positions.size} />
          <ChartCanvas
            {...viewProps}
            key={rootId}
            isCompact={isCompact}
            isExpanded={isPositionExpanded}
            onPressCard={openPosition}
            onToggleCard={actions.toggleCollapsed}
            onDrop={actions.dropPosition}
          >
            {toolbar}
          </ChartCanvas>
        </>
      )}
    </Screen>
  );
}
