import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

/** Each method returns a function that removes `listener`. */
export interface DeviceEvents {
  subscribeToForeground(listener: () => void): () => void;
  subscribeToNetwork(listener: (isOnline: boolean) => void): () => void;
}

export const deviceEvents: DeviceEvents = {
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },

  subscribeToNetwork(listener) {
    const subscription = addNetworkStateListener(({ isInternetReachable }) => listener(isInternetReachable === true));
    return () => subscription.remove();
  },
};
