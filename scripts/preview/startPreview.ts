import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as waitForDelay } from 'node:timers/promises';

import { launchChromium } from './launchChromium';
import { PreviewPage, type Viewport } from './PreviewPage';

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  server.close();
  if (!address || typeof address === 'string') throw new Error('The server has no TCP address');
  return address.port;
}

/** Starts the server of `npm run dev` on a free port. */
async function startDevServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const server = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', 'dev', '--port', String(port)],
    {
      env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => server.kill());

  const deadline = Date.now() + START_TIMEOUT_MS;
  const isListening = () =>
    fetch(`${url}/status`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isListening())) {
    if (server.exitCode !== null || Date.now() > deadline)
      throw new Error(`The dev server did not start at ${url}`);
    await waitForDelay(POLL_INTERVAL_MS);
  }
  return { url, stopServer: () => server.kill() };
}

/** Opens the dev entry in Chromium. `PREVIEW_URL` names a dev server that is already running. */
export async function startPreview() {
  const server = process.env.PREVIEW_URL ? undefined : await startDevServer();
  const url = server?.url ?? process.env.PREVIEW_URL;
  const browser = await launchChromium();

  return {
    /** `query` holds the dev options. Each page has its own storage. */
    async openApp(query: string, viewport: Viewport, deviceScaleFactor = 1): Promise<PreviewPage> {
      const page = await browser.newPage({ viewport, deviceScaleFactor, locale: 'en-US' });
      const app = new PreviewPage(page);
      await app.loadApp(`${url}/?${query}`);
      return app;
    },

    async stopPreview(): Promise<void> {
      await browser.close();
      server?.stopServer();
    },
  };
}
