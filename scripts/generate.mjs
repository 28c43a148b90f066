// Writes the generated files: server/.sqlx, server/openapi.json and the app's API types.
// With --check it writes nothing, and fails if one is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const isCheck = process.argv.includes('--check');

// The query macros are checked against a database that has the migrations and nothing else.
const schemaDatabaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://localhost/milecairn_dev');
schemaDatabaseUrl.pathname += '_schema';

function runCargo(args, { env, stdout = 'inherit' } = {}) {
  return execFileSync('cargo', args, {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
}

function prepareQueries() {
  const env = { DATABASE_URL: schemaDatabaseUrl.href, SQLX_OFFLINE: 'false' };
  runCargo(['sqlx', 'database', 'reset', '-y'], { env });
  try {
    runCargo(
      ['sqlx', 'prepare', '--workspace', ...(isCheck ? ['--check'] : []), '--', '--workspace', '--all-targets'],
      { env },
    );
  } finally {
    runCargo(['sqlx', 'database', 'drop', '-y'], { env });
  }
}

function writeOrCheckFile(filePath, content) {
  if (!isCheck) {
    writeFileSync(filePath, content);
  } else if (!existsSync(filePath) || readFileSync(filePath, 'utf8') !== content) {
    console.error(`${filePath} is stale: run npm run generate`);
    process.exitCode = 1;
  }
}

prepareQueries();
const openApi = runCargo(['run', '--quiet', '--bin', 'milecairn', '--', 'openapi'], { stdout: 'pipe' });
writeOrCheckFile('server/openapi.json', openApi);
writeOrCheckFile(
  'frontend/src/services/api.d.ts',
  COMMENT_HEADER + astToString(await generateTypes(JSON.parse(openApi))),
);
