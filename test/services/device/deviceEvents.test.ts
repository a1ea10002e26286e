import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { deviceEvents } from '../../../src/services/device/deviceEvents';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

test('only the active state counts as the foreground', () => {
  const listener = jest.fn();
  deviceEvents.subscribeToForeground(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  for (const state of ['inactive', 'background', 'active'] as const) emitState(state);

  expect(listener).toHaveBeenCalledTimes(1);
});

test.each([true, false])('a connected network is online if the internet is reachable: %s', (isInternetReachable) => {
  const listener = jest.fn();
  deviceEvents.subscribeToNetwork(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: true, isInternetReachable });

  expect(listener).toHaveBeenCalledWith(isInternetReachable);
});
