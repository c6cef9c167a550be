import {readFile} from 'node:fs/promises';
import type {
  Athlete,
  RecordKind,
  RecordOf,
} from '../../../src/tasks/records/schemas';
import type {AppDriver} from './AppDriver';

export type Backup = {savedAt: string; athletes: Athlete[]} & {
  [Kind in RecordKind as `${Kind}s`]: RecordOf<Kind>[];
};

/** Taps `buttonName` and returns the text of the file that it downloads. */
export async function downloadText(app: AppDriver, buttonName: string) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.tapButton(buttonName);
  const download = await downloadEvent;
  return readFile(await download.path(), 'utf8');
}

/** Opens Settings and returns the parsed contents of a new backup file. */
export async function downloadBackup(app: AppDriver): Promise<Backup> {
  await app.openScreen('Settings');
  return JSON.parse(await downloadText(app, 'Back up'));
}

export const createBackupFile = (text: string) => ({
  name: 'backup.json',
  mimeType: 'application/json',
  buffer: Buffer.from(text),
});
