// Starts the dev server and Metro: `preview` serves the browser preview, `phone` a development build.
import { readFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

import concurrently from 'concurrently';

const isPhone = process.argv[2] === 'phone';
const port = process.env.PORT ?? '8080';
const previewPort = process.env.PREVIEW_PORT ?? '8081';
const host = isPhone ? getLanAddress() : 'localhost';
const serverUrl = process.env.PUBLIC_URL ?? `http://${host}:${port}`;

function getLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? 'localhost';
}

async function waitUntilServerIsReady() {
  const isReady = () =>
    fetch(`http://127.0.0.1:${port}/health/ready`).then(
      (response) => response.ok,
      () => false,
    );
  // An unreferenced timer lets the process exit if the server fails to start.
  while (!(await isReady())) await sleep(500, undefined, { ref: false });
}

function printSummary() {
  const readJson = (path) => JSON.parse(readFileSync(new URL(path, import.meta.url), 'utf8'));
  const accounts = [...readJson('../accounts.json'), readJson('../staffAccount.json')];
  const lines = [
    'Milecairn is ready.',
    `  ${isPhone ? 'Metro:  ' : 'Preview:'}       http://${host}:${previewPort}`,
    `  Server:        ${serverUrl}`,
    `  Staff console: ${serverUrl}/staff`,
    '',
    'Test logins (each sign-in code is printed here):',
    ...accounts.map(({ email, description }) => `  ${email.padEnd(32)} ${description}`),
  ];
  console.log(`\n${lines.join('\n')}\n`);
}

const server = {
  name: 'server',
  command: 'cargo run --bin milecairn-dev',
  cwd: 'server',
  env: { PORT: port, PUBLIC_URL: serverUrl, ...(isPhone && { BIND_ADDRESS: '0.0.0.0' }) },
};
const metro = {
  name: 'app',
  command: `expo start ${isPhone ? '--dev-client' : '--web'} --port ${previewPort}`,
  cwd: isPhone ? 'frontend' : 'dev',
  env: { EXPO_PUBLIC_API_URL: serverUrl, EXPO_PUBLIC_API_PORT: port, EXPO_OFFLINE: '1', BROWSER: 'none' },
};

waitUntilServerIsReady().then(printSummary);
concurrently([server, metro], { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
