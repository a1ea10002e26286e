import { execFileSync, spawn, type ChildProcess } from 'node:child_process';

const PORT = process.env.PREVIEW_PORT ?? '8090';
const EXPO_CLI = require.resolve('expo/bin/cli');

export const PREVIEW_URL = `http://localhost:${PORT}`;

/** Exports the production preview and serves it. The caller kills the returned process. */
export function startPreviewServer(): Promise<ChildProcess> {
  execFileSync(process.execPath, [EXPO_CLI, 'export', 'dev/preview', '--platform', 'web']);
  const server = spawn(process.execPath, [EXPO_CLI, 'serve', 'dev/preview/dist', '--port', PORT]);
  return new Promise((resolve, reject) => {
    server.stdout.on('data', (output: Buffer) => {
      if (output.includes(PREVIEW_URL)) resolve(server);
    });
    server.on('exit', (exitCode) => reject(new Error(`expo serve on port ${PORT} exited with code ${exitCode}`)));
  });
}
