// Fails if an exported phone bundle holds a stand-in, a dev route or a test login.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

const readJson = (filePath) => JSON.parse(readFileSync(filePath, 'utf8'));
const testLogins = [...readJson('dev/accounts.json'), readJson('dev/staffAccount.json')].map(({ email }) => email);
const DEV_MARKERS = ['createFake', '/dev/mail', '/dev/samples', 'previewApiUrl', 'Dev panel', ...testLogins];

for (const platform of ['ios', 'android']) {
  const directory = `frontend/dist/_expo/static/js/${platform}`;
  const code = readdirSync(directory)
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n');

  assert.ok(code.includes('/auth/verify'), `${directory} does not hold the app`);
  for (const marker of DEV_MARKERS) assert.ok(!code.includes(marker), `the ${platform} bundle holds "${marker}"`);
}
console.log('The iOS and Android bundles hold no stand-in or test login.');
