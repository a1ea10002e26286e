import type { Dataset } from '../../src/domain/records/dataset';
import { openConnectedDevice } from '../builders/syncDevice';
import { advanceTime, pressButton, renderApp } from './app';

/** Starts the app and connects it in Settings. `otherDevice` shares the remote file, and its clock is ahead. */
export async function renderConnectedApp(dataset: Dataset) {
  const app = await renderApp(dataset);
  const { syncProvider, deviceEvents } = app.services;
  await pressButton('Settings');
  await pressButton('Connect');
  const otherDevice = await openConnectedDevice({ versions: syncProvider.remote.versions });
  otherDevice.clock.now += 60_000;

  return {
    ...app,
    ...syncProvider,
    otherDevice,
    /** Uploads the edits of `otherDevice` and lets the app merge them, whichever screen is open. */
    async receiveRemoteEdits() {
      await otherDevice.sync.requestSync();
      deviceEvents.emitForeground();
      await advanceTime();
    },
  };
}
