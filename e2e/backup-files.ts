import { readFile } from 'node:fs/promises';

import { clickControl } from './preview';

/** Exports a backup from the open Settings screen and returns the downloaded file. */
export async function exportBackupFile(page) {
  const downloadEvent = page.waitForEvent('download');
  await clickControl(page, /^Export backup/);
  await clickControl(page, /^Save to a folder/);
  const download = await downloadEvent;
  const content = await readFile(await download.path(), 'utf8');
  return { name: download.suggestedFilename(), content };
}
