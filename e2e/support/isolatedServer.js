import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import { createApi } from './api';
import { expect, test } from './fixtures';
import { getDatabaseUrl, rootDirectory } from './settings';

const START_TIMEOUT_MS = 60_000;
/** A Tuesday, 10 am in Chicago. */
const START_TIME = '2027-01-12T16:00:00Z';
const targetDirectory = process.env.CARGO_TARGET_DIR ?? path.join(rootDirectory, 'server', 'target');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/**
 * A `test` whose `api`, `app` and `staff` use a server of their own, with an empty database and a stopped clock.
 * It is for tests that touch every carrier, as an ACH file does, or that set the clock.
 */
export const isolatedTest = test.extend({
  api: async ({ request }, provide, testInfo) => {
    const port = await findFreePort();
    const serverUrl = `http://127.0.0.1:${port}`;
    const server = spawn(path.join(targetDirectory, 'debug', 'milecairn-dev'), ['--reset', '--no-demo-data'], {
      env: {
        ...process.env,
        PORT: port,
        PUBLIC_URL: serverUrl,
        DATABASE_URL: getDatabaseUrl(`_${testInfo.parallelIndex}`),
        DEV_DATA_DIRECTORY: testInfo.outputPath('server-files'),
      },
      stdio: 'ignore',
    });
    const exit = once(server, 'exit');
    try {
      const api = createApi(request, serverUrl);
      await expect(() => api.put('/dev/clock', { now: START_TIME })).toPass({ timeout: START_TIMEOUT_MS });
      await provide(api);
    } finally {
      server.kill();
      await exit;
    }
  },
});
