import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL } from './support/addresses';
import { SMALL_VIEWPORT } from './support/screenshots';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const STARTUP_TIMEOUT_MS = 900_000;

/** The headless shell comes first, since it opens a page much faster than the full browser. */
const CHROMIUM_COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const lookup = spawnSync('sh', ['-c', CHROMIUM_COMMANDS.map((command) => `command -v ${command}`).join(' || ')]);
  const executablePath = process.env.CHROMIUM_PATH ?? lookup.stdout.toString().trim();
  if (executablePath === '') {
    console.error('Chromium was not found on PATH; install it or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

export default defineConfig({
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: APP_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage: [{ name: 'apiUrl', value: API_URL }] }] },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'tests', testDir: 'tests' },
    {
      name: 'screenshots',
      testDir: 'screenshots',
      timeout: 600_000,
      use: { viewport: SMALL_VIEWPORT, deviceScaleFactor: 1.5 },
    },
  ],
  webServer: [
    {
      // Tests create their own data. Only screenshots use the sample accounts.
      command: `go -C server run ./dev -temporary -seed=${process.argv.some((argument) => argument.includes('screenshots'))}`,
      cwd: ROOT_DIRECTORY,
      env: { LISTEN_ADDRESS: `127.0.0.1:${API_PORT}` },
      url: `${API_URL}/readyz`,
      gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
      timeout: STARTUP_TIMEOUT_MS,
    },
    {
      command: `npx expo export --platform web --no-minify && npx expo serve --port ${APP_PORT}`,
      cwd: path.join(ROOT_DIRECTORY, 'mobile/dev'),
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: APP_URL,
      timeout: STARTUP_TIMEOUT_MS,
    },
  ],
});
