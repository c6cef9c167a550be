import fc from 'fast-check';
import {MAX_BACKUP_MB, readBackup} from '../../src/tasks/backup';
import {isFields} from '../../src/tasks/storage/format';
import {createMapStore} from '../device/mapStore';
import {clock, fixture, picked, start, valueOf} from './builders';

const text = fixture('backup-format-1.json');
const file = JSON.parse(text);
const read = (content: string) => readBackup(picked(content), clock);
const edited = (fields: object) => JSON.stringify({...file, ...fields});
const sortKeys = (_: string, value: unknown) =>
  isFields(value)
    ? Object.fromEntries(
        Object.entries(value).sort(([a], [b]) => a.localeCompare(b)),
      )
    : value;

test.each([
  ['a byte-order mark', `\uFEFF${text}`],
  ['CRLF', text.replaceAll('\n', '\r\n')],
  ['tabs', JSON.stringify(file, null, '\t')],
  ['a zone offset', text.replaceAll('T17:32:00.000Z', 'T23:02:00+05:30')],
  ['a spaced offset', text.replaceAll('T17:32:00.000Z', ' 13:32:00 -0400')],
  ['one line', JSON.stringify(file)],
  ['sorted keys', JSON.stringify(file, sortKeys, 4)],
])('a backup saved again with %s reads the same', async (_, content) => {
  expect(valueOf(await read(content))).toEqual(valueOf(await read(text)));
});

test.each([
  ['truncated', 'an empty file', ' \n'],
  ['truncated', 'a cut in the first line', text.slice(0, 9)],
  [
    'truncated',
    'a cut with sorted keys',
    JSON.stringify(file, sortKeys).slice(0, 300),
  ],
  ['foreign', 'a CSV export', 'tool,localTime,athlete\r\n'],
  ['foreign', 'a picture', '\uFFFDPNG\r\n\u001a\n'],
  ['foreign', 'a JSON list', '[1, 2]'],
  ['foreign', "another app's backup", edited({app: 'laps'})],
  ['newer', 'a later format', '{"app":"offblocks","format":2}'],
  ['newer', 'records of a later tool', edited({relays: [{id: 'r1'}]})],
  ['damaged', 'a slip in the middle', text.replace('"Kofi"', '"Kofi')],
  ['damaged', 'a trailing comma', edited({}).replace(/\}$/, ',}')],
  ['damaged', 'a comment', `// June\n${text}`],
  ['damaged', 'a time in no zone', text.replace('17:32:00.000Z', '17:32:00')],
  ['damaged', 'no format', edited({format: undefined})],
  ['damaged', 'no athletes', edited({athletes: undefined})],
  ['damaged', 'a list that is not one', edited({trials: null})],
  ['damaged', 'a bad date', text.replace('2026-05-30', '2026-02-30')],
  [
    'damaged',
    'an outsize record',
    edited({trials: [{...file.trials[0], note: 'x'.repeat(40_000)}]}),
  ],
  [
    'damaged',
    'endless nesting',
    text.replace('"Kofi"', `"Kofi","x":${'['.repeat(1e5)}${']'.repeat(1e5)}`),
  ],
])('is refused as %s: %s', async (reason, _, content) => {
  expect(await read(content)).toEqual({ok: false, reason});
});

test('a backup that is cut anywhere is truncated', async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(text.trim().length - 1), async length => {
      expect(await read(text.slice(0, length))).toEqual({
        ok: false,
        reason: 'truncated',
      });
    }),
    {numRuns: 500},
  );
});

test('a file over the limit is refused without being read', async () => {
  const readText = jest.fn();
  const sizeBytes = MAX_BACKUP_MB * 1e6 + 1;
  expect(await readBackup({sizeBytes, readText}, clock)).toEqual({
    ok: false,
    reason: 'too_large',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('a file that the system cannot open is unreadable', async () => {
  const readText = () => Promise.reject(new Error('Permission denied'));
  expect(await readBackup({sizeBytes: 1, readText}, clock)).toEqual({
    ok: false,
    reason: 'unreadable',
  });
});

test('with any value in any field, a backup is refused or restores whole', async () => {
  const places = Object.keys(file)
    .filter(name => Array.isArray(file[name]))
    .flatMap(name => Object.keys(file[name][0]).map(field => ({name, field})));
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...places),
      fc.jsonValue({maxDepth: 1}),
      async ({name, field}, value) => {
        const result = await read(
          edited({[name]: [{...file[name][0], [field]: value}]}),
        );
        if (!result.ok) {
          return result.reason === 'damaged';
        }
        const store = createMapStore();
        await (await start(store)).addAll(result.value);
        const {entries, problems} = (await start(store)).getSnapshot();
        return (
          !problems.damaged && entries.length === result.value.entries.length
        );
      },
    ),
    {numRuns: 300},
  );
});
