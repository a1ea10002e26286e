import type { TokenStorage } from '../../src/services/dropbox/DropboxAccount';
import type { SyncProvider } from '../../src/services/sync/SyncProvider';
import { createFakeDropboxProvider, type RequestHandler } from '../fakes/dropbox/createFakeDropboxProvider';
import { FakeDropbox } from '../fakes/dropbox/FakeDropbox';
import { getScenario } from '../fakes/dropbox/previewScenarios';
import { BRIDGE_FUNCTION_NAME, createBridgeHandler, type BridgeFunction } from '../fakes/dropbox/requestBridge';

// The fake's state is kept in the Cache API, because the revisions of a large seed exceed the quota of localStorage.
const CACHE_NAME = 'preview.dropbox';
const STATE_CACHE_KEY = '/fake-dropbox-state.json';

/** A browser has no keychain. The tokens are valid only for the fake. */
const browserTokenStorage: TokenStorage = {
  getItemAsync: async (key) => localStorage.getItem(`preview.keychain.${key}`),
  setItemAsync: async (key, value) => localStorage.setItem(`preview.keychain.${key}`, value),
  deleteItemAsync: async (key) => localStorage.removeItem(`preview.keychain.${key}`),
};

/** Returns the handler of a fake Dropbox that lives in this browser profile and survives a reload. */
function createPersistentHandler(scenarioName: string | null): RequestHandler {
  const { prepare, interceptFileRequest } = getScenario(scenarioName);
  let dropboxPromise: Promise<FakeDropbox> | undefined;

  async function loadDropbox(): Promise<FakeDropbox> {
    const storedState = await caches.match(STATE_CACHE_KEY);
    const dropbox = new FakeDropbox(await storedState?.json());
    prepare?.(dropbox);
    return dropbox;
  }

  return async (request) => {
    const injectedResponse = request.url.includes('/2/files/') ? await interceptFileRequest?.(request) : undefined;
    if (injectedResponse) return injectedResponse;
    dropboxPromise ??= loadDropbox();
    const dropbox = await dropboxPromise;
    const response = await dropbox.handleRequest(request);
    const cache = await caches.open(CACHE_NAME);
    await cache.put(STATE_CACHE_KEY, new Response(JSON.stringify(dropbox.state)));
    return response;
  };
}

/** Returns the real Dropbox client on a fake Dropbox: the one that a test shares with this page, or the page's own. */
export function createPreviewSyncProvider(scenarioName: string | null): SyncProvider | null {
  if (scenarioName === 'unavailable') return null;
  const bridgeFunction: BridgeFunction | undefined = Reflect.get(window, BRIDGE_FUNCTION_NAME);
  const handleRequest = bridgeFunction ? createBridgeHandler(bridgeFunction) : createPersistentHandler(scenarioName);
  return createFakeDropboxProvider(
    (request) => (navigator.onLine ? handleRequest(request) : Promise.reject(new Error('navigator.onLine is false'))),
    browserTokenStorage,
  );
}
