import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {accept, refuse, type Result} from '../../athletics/result';
import type {Clock, PickedFile} from '../../device/types';
import {
  athleteSchema,
  collectionName,
  momentField,
  momentSchema,
  RECORD_KINDS,
  recordSchemas,
  type AnyRecord,
  type Entry,
} from '../records/schemas';
import {
  FORMAT,
  isFields,
  isNewer,
  parseFields,
  type Fields,
} from '../storage/format';
import {storable} from '../storage/pageText';
import {inSlices, type OnProgress} from '../storage/slices';
import {BACKUP_APP, MAX_BACKUP_BYTES, type Backup} from './backupFormat';

/** An empty file counts as `truncated`. */
export type BackupRefusal =
  'too_large' | 'truncated' | 'foreign' | 'newer' | 'damaged' | 'unreadable';

const LISTS = ['athletes', ...RECORD_KINDS.map(collectionName)];
const OPENING = `{"app":"${BACKUP_APP}"`;
// An editor that sorts keys puts records ahead of the app's name.
const OUR_FIELDS = new RegExp(`"app"\\s*:\\s*"${BACKUP_APP}"|"athleteId"\\s*:`);

// A list is absent from a backup made before its tool existed.
const listSchema = v.optional(v.custom<unknown[]>(Array.isArray), []);
const timestampSchema = v.pipe(v.string(), v.isoTimestamp());

function whyNotJson(text: string): BackupRefusal {
  if (OPENING.startsWith(text)) {
    return 'truncated';
  }
  if (!OUR_FIELDS.test(text)) {
    return 'foreign';
  }
  const count = (brace: RegExp) => text.match(brace)?.length ?? 0;
  return count(/\{/g) > count(/\}/g) ? 'truncated' : 'damaged';
}

/** Another program may have written the same instant with a zone's offset. */
function inUtc(row: unknown, field: string) {
  if (!isFields(row)) {
    return row;
  }
  const moment = row[field];
  return !v.is(momentSchema, moment) && v.is(timestampSchema, moment)
    ? {...row, [field]: parseISO(moment.replace(/ (?=[+-])/, '')).toISOString()}
    : row;
}

/** Restoring the rest would silently leave a later tool's records behind. */
const hasUnknownRecords = (file: Fields) =>
  Object.entries(file).some(
    ([name, list]) =>
      !LISTS.includes(name) && Array.isArray(list) && list.length > 0,
  );

/** Throws at the first record that could not be stored. */
async function checkRecords(
  file: Fields,
  pace: {clock: Clock; onProgress?: OnProgress},
): Promise<Backup> {
  const athletes = v
    .parse(listSchema, file.athletes)
    .map(athlete => storable(athleteSchema, inUtc(athlete, 'createdAt')));
  const entries = RECORD_KINDS.flatMap(kind =>
    v
      .parse(listSchema, file[collectionName(kind)])
      .map(record => ({kind, record})),
  );
  await inSlices(entries, pace, slice =>
    slice.forEach(entry => {
      const record = inUtc(entry.record, momentField(entry.kind));
      entry.record = storable<AnyRecord>(recordSchemas[entry.kind], record);
    }),
  );
  return {athletes, entries: entries as Entry[]};
}

async function readFields(
  picked: PickedFile,
): Promise<Result<Fields, BackupRefusal>> {
  if (picked.sizeBytes > MAX_BACKUP_BYTES) {
    return refuse('too_large');
  }
  try {
    // Trimming also takes off a byte-order mark.
    const text = (await picked.readText()).trim();
    // Some file providers cannot tell the size beforehand.
    if (text.length > MAX_BACKUP_BYTES) {
      return refuse('too_large');
    }
    const file = text.endsWith('}') && parseFields(text);
    return file ? accept(file) : refuse(whyNotJson(text));
  } catch {
    return refuse('unreadable');
  }
}

/** Checks the whole file. Never rejects, and changes nothing. */
export async function readBackup(
  picked: PickedFile,
  clock: Clock,
  onProgress?: OnProgress,
): Promise<Result<Backup, BackupRefusal>> {
  const read = await readFields(picked);
  if (!read.ok) {
    return read;
  }
  const file = read.value;
  if (file.app !== BACKUP_APP) {
    return refuse('foreign');
  }
  if (isNewer(file) || hasUnknownRecords(file)) {
    return refuse('newer');
  }
  if (file.format !== FORMAT || !file.athletes) {
    return refuse('damaged');
  }
  return checkRecords(file, {clock, onProgress}).then(accept, () =>
    refuse('damaged'),
  );
}
