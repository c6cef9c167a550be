import {accept, refuse, type Result} from '../../athletics/result';
import type {Clock, FileToSave} from '../../device/types';
import type {Logbook} from '../records/logbook';
import {collectionName, RECORD_KINDS, recordsOfKind} from '../records/schemas';
import {FORMAT} from '../storage/format';
import {encodeRow, ROW_SEPARATOR} from '../storage/pageText';
import {inSlices, type OnProgress} from '../storage/slices';
import {BACKUP_APP, MAX_BACKUP_BYTES} from './backupFormat';
import {datedFileName} from './fileName';

// Hermes has it, but React Native's types leave it out.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export async function writeBackup(
  logbook: Logbook,
  clock: Clock,
  onProgress?: OnProgress,
): Promise<Result<FileToSave, 'incomplete' | 'too_large'>> {
  const contents = await logbook.readAll();
  if (!contents.ok) {
    return contents;
  }

  const encoder = new TextEncoder();
  let bytes = 0;
  function counted(text: string) {
    bytes += encoder.encode(text).length;
    return text;
  }
  const startList = (name: string) => [counted(`,\n"${name}":[`)];
  function extendList(list: string[], rows: readonly unknown[]) {
    if (rows.length > 0 && bytes <= MAX_BACKUP_BYTES) {
      const lead = list.length > 1 ? ROW_SEPARATOR : '\n';
      list.push(counted(lead + rows.map(encodeRow).join(ROW_SEPARATOR)));
    }
  }

  const athletes = startList('athletes');
  extendList(athletes, contents.value.athletes);
  const lists = new Map(
    RECORD_KINDS.map(kind => [kind, startList(collectionName(kind))]),
  );
  await inSlices(contents.value.entries, {clock, onProgress}, slice =>
    lists.forEach((list, kind) => extendList(list, recordsOfKind(slice, kind))),
  );

  const head = {app: BACKUP_APP, format: FORMAT, savedAt: new Date()};
  const parts = [
    counted(JSON.stringify(head).slice(0, -1)),
    ...[athletes, ...lists.values()].flatMap(list => [...list, counted('\n]')]),
    counted('\n}\n'),
  ];
  if (bytes > MAX_BACKUP_BYTES) {
    return refuse('too_large');
  }
  const name = datedFileName('backup', 'json');
  return accept({name, mimeType: 'application/json', parts});
}
