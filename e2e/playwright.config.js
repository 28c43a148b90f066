import path from 'node:path';

import { defineConfig } from '@playwright/test';

import {
  findChromium,
  getDatabaseUrl,
  previewPort,
  previewUrl,
  rootDirectory,
  serverPort,
  serverUrl,
} from './support/settings';

const BUILD_TIMEOUT_MS = 30 * 60_000;
const outputDirectory = path.join(rootDirectory, 'test-results');

const server = {
  name: 'server',
  command: 'cargo run --bin milecairn-dev -- --reset',
  cwd: path.join(rootDirectory, 'server'),
  url: `${serverUrl}/health/ready`,
  env: {
    PORT: serverPort,
    PUBLIC_URL: serverUrl,
    DATABASE_URL: getDatabaseUrl(),
    DEV_DATA_DIRECTORY: path.join(outputDirectory, 'server-files'),
  },
  timeout: BUILD_TIMEOUT_MS,
};

const preview = {
  name: 'preview',
  command: 'npx expo export --platform web && npx sirv dist --single --quiet',
  cwd: path.join(rootDirectory, 'dev'),
  url: previewUrl,
  // sirv reads HOST and PORT.
  env: { EXPO_OFFLINE: '1', HOST: '127.0.0.1', PORT: previewPort },
  timeout: BUILD_TIMEOUT_MS,
};

export default defineConfig({
  outputDir: outputDirectory,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only when repeated is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'tests' },
    { name: 'screenshots', testDir: 'screenshots', timeout: 300_000 },
    { name: 'bench', testDir: 'bench', timeout: 30 * 60_000, retries: 0, use: { actionTimeout: 120_000 } },
  ],
  // E2E_SERVER_URL and E2E_PREVIEW_URL name ones that are already running.
  webServer: [!process.env.E2E_SERVER_URL && server, !process.env.E2E_PREVIEW_URL && preview].filter(Boolean),
});
