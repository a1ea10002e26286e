import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import type { Dataset } from '../../domain/records/dataset';
import { useSession } from './useSession';

/**
 * Subscribes a screen to the whole dataset. While the screen is covered, it renders at low priority: a chart edit does
 * not wait for it, and the iOS back swipe still uncovers current content.
 */
export function useScreenDataset(): Dataset {
  const { state } = useSession().store;
  const navigation = useNavigation();
  const [dataset, setDataset] = useState(state.getState().dataset);
  useEffect(() => {
    const updateDataset = (): void => setDataset(state.getState().dataset);
    updateDataset();
    return state.subscribe(() => (navigation.isFocused() ? updateDataset() : startTransition(updateDataset)));
  }, [state, navigation]);
  return dataset;
}
