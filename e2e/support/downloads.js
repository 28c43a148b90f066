import { readFile } from 'node:fs/promises';

/** Runs `share`, and returns the name and text of the file that the app handed to the share sheet. */
export async function readSharedFile(page, share) {
  const downloadStarted = page.waitForEvent('download');
  await share();
  const download = await downloadStarted;
  return { fileName: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
