import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { resolveDataset, type ResolvedDataset } from '../../domain/records/resolveDataset';
import { useSession } from '../common/useSession';

/** Subscribes to the resolved dataset only while the screen is focused, so a chart edit renders no covered screen. */
export function useFocusedDataset(): ResolvedDataset {
  const { state } = useSession().store;
  const [dataset, setDataset] = useState(state.getState().dataset);
  useFocusEffect(
    useCallback(() => {
      setDataset(state.getState().dataset);
      return state.subscribe((nextState) => setDataset(nextState.dataset));
    }, [state]),
  );
  return resolveDataset(dataset);
}
