import type { DeviceEvents } from '../../src/services/device/deviceEvents';

export class FakeDeviceEvents implements DeviceEvents {
  private readonly foregroundListeners = new Set<() => void>();
  private readonly networkListeners = new Set<(isOnline: boolean) => void>();

  subscribeToForeground(listener: () => void) {
    this.foregroundListeners.add(listener);
    return () => this.foregroundListeners.delete(listener);
  }

  subscribeToNetwork(listener: (isOnline: boolean) => void) {
    this.networkListeners.add(listener);
    return () => this.networkListeners.delete(listener);
  }

  emitForeground() {
    for (const listener of this.foregroundListeners) listener();
  }

  emitNetworkState(isOnline: boolean) {
    for (const listener of this.networkListeners) listener(isOnline);
  }
}
