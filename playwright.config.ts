import { defineConfig } from '@playwright/test';

import { LAUNCH_OPTIONS, PHONE_OPTIONS } from './e2e/support/browser';

const PREVIEW_PORT = 8092;
const SERVER_PORT = 8010;

/** Set PREVIEW_URL to test a preview that is already running, in place of a fresh build. */
const baseURL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

const previewServer = {
  command: `npm run build -w dev && npm run serve -w dev -- --port ${PREVIEW_PORT}`,
  cwd: __dirname,
  url: baseURL,
  env: { EXPO_PUBLIC_API_URL: `http://localhost:${SERVER_PORT}` },
  timeout: 600_000,
};

const backupServer = {
  command: 'poetry -C server run python -m dev.serve',
  cwd: __dirname,
  url: `http://localhost:${SERVER_PORT}/health`,
  env: {
    SERVER_PORT: String(SERVER_PORT),
    CORS_ORIGINS: baseURL,
    DATABASE_NAME: 'tillcast_e2e',
    UPLOADS_PER_HOUR: '10000',
    NEW_BACKUPS_PER_DAY: '10000',
  },
};

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: { ...PHONE_OPTIONS, baseURL, launchOptions: LAUNCH_OPTIONS, actionTimeout: 30_000 },
  webServer: process.env.PREVIEW_URL ? [] : [previewServer, backupServer],
});
