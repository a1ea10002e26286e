import { startPreviewServer } from './previewServer';

/**
 * Serves the preview for one Playwright run, and returns the teardown. Playwright's `webServer` is not used, because it
 * starts a separate process group, which keeps the port after a run is killed.
 */
export default async function setUpPreviewServer(): Promise<() => void> {
  const server = await startPreviewServer();
  return () => server.kill();
}
