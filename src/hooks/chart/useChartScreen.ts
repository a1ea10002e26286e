import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { expandAncestors } from '../../domain/chart/collapsing';
import { setCollapsed } from '../../domain/editing/setCollapsed';
import { movePosition } from '../../domain/editing/structureEdits';
import { isInSubtree } from '../../domain/records/positionTree';
import { getTree, resolveDataset } from '../../domain/records/resolveDataset';
import type { Position } from '../../domain/records/schemas';
import { useOrganizationData, type OrganizationData } from '../common/useDataset';
import { useEdits } from '../common/useEdits';
import { useSession } from '../common/useSession';
import { useStackNavigation } from '../common/useStackNavigation';
import type { DropHandler } from './useCardDrag';
import type { RevealRequest } from './useChartFraming';

/** What a sheet can ask of the chart below it. The functions stay valid for as long as the chart is open. */
export interface ChartCommands {
  revealPosition: (request: RevealRequest) => void;
  /** `null` shows the whole organization. */
  focusBranch: (positionId: string | null) => void;
}

interface ChartScreenState extends OrganizationData {
  /** The root of the focused branch. */
  rootId: string | null;
  isOutline: boolean;
  revealRequest: RevealRequest | null;
  commands: ChartCommands;
  toggleOutline: () => void;
  clearRevealRequest: () => void;
  toggleCollapsed: (position: Position) => void;
  dropPosition: DropHandler;
}

export function useChartScreen(organizationId: string, initialPositionId: string | undefined): ChartScreenState {
  const { store, services } = useSession();
  const { applyEdit } = useEdits();
  const data = useOrganizationData(organizationId);
  const [focusedId, setFocusedId] = useState<string | null>(null);
  const [isOutline, setIsOutline] = useState(false);
  const [revealRequest, setRevealRequest] = useState<RevealRequest | null>(
    initialPositionId === undefined ? null : { positionId: initialPositionId, alignment: 'center' },
  );

  const navigation = useStackNavigation();
  const shouldClose = useIsFocused() && !data.organization;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  const getCurrentTree = useCallback(
    () => getTree(resolveDataset(store.state.getState().dataset), organizationId),
    [store, organizationId],
  );
  useEffect(() => {
    if (revealRequest) void applyEdit(setCollapsed, expandAncestors(getCurrentTree(), revealRequest.positionId));
  }, [revealRequest, applyEdit, getCurrentTree]);

  const commands = useMemo(
    (): ChartCommands => ({
      revealPosition(request) {
        const tree = getCurrentTree();
        setFocusedId((rootId) => (rootId !== null && isInSubtree(tree, request.positionId, rootId) ? rootId : null));
        setRevealRequest(request);
      },
      focusBranch(positionId) {
        if (positionId !== null) void applyEdit(setCollapsed, new Map([[positionId, false]]));
        setFocusedId(positionId);
        setRevealRequest(null);
      },
    }),
    [applyEdit, getCurrentTree],
  );

  const clearRevealRequest = useCallback(() => setRevealRequest(null), []);
  const toggleCollapsed = useCallback(
    ({ id, collapsed }: Position) => applyEdit(setCollapsed, new Map([[id, !collapsed]])),
    [applyEdit],
  );
  const dropPosition = useCallback(
    async (positionId: string, parentId: string) => {
      const result = await applyEdit(movePosition, { positionId, parentId }, organizationId);
      services.haptics.playFeedback(result.ok ? 'drop' : 'refusal');
    },
    [applyEdit, services, organizationId],
  );

  return {
    ...data,
    rootId: focusedId !== null && data.tree.positions.has(focusedId) ? focusedId : null,
    isOutline,
    revealRequest,
    commands,
    toggleOutline: () => setIsOutline(!isOutline),
    clearRevealRequest,
    toggleCollapsed,
    dropPosition,
  };
}
