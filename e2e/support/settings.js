import { accessSync, constants } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const rootDirectory = path.resolve(__dirname, '../..');
export const serverPort = process.env.E2E_PORT ?? '8090';
export const previewPort = process.env.E2E_PREVIEW_PORT ?? '8091';
export const serverUrl = process.env.E2E_SERVER_URL ?? `http://127.0.0.1:${serverPort}`;
export const previewUrl = process.env.E2E_PREVIEW_URL ?? `http://127.0.0.1:${previewPort}`;

/** The dev database's address with `_e2e` and `suffix` after its name. The server drops and recreates it. */
export function getDatabaseUrl(suffix = '') {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/milecairn_dev');
  url.pathname += `_e2e${suffix}`;
  return url.href;
}

function isExecutable(filePath) {
  try {
    accessSync(filePath, constants.X_OK);
    return true;
  } catch {
    return false;
  }
}

/** CHROMIUM_PATH, else a Chromium on PATH, else undefined for Playwright's own download. */
export function findChromium() {
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidates.find(isExecutable);
}
