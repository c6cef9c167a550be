import fc from 'fast-check';
import Papa from 'papaparse';
import {exportCsv, readBackup} from '../../src/tasks/backup';
import type {Contents} from '../../src/tasks/records/logbook';
import {
  athlete,
  clock,
  fixture,
  picked,
  textOf,
  times,
  trial,
  valueOf,
} from './builders';

async function exported({entries, athletes}: Contents, decimalComma = false) {
  const text = textOf(
    await exportCsv(entries, athletes, {clock, decimalComma}),
  );
  const {data, errors} = Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
    delimiter: decimalComma ? ';' : ',',
    newline: '\r\n',
  });
  expect(errors).toEqual([]);
  return {text, rows: data};
}

const startBy = (name: string) => ({
  athletes: [athlete('a', name)],
  entries: [trial(1, {athleteId: 'a', rawMs: -27.5, offsetMs: -5})],
});

test('a file has a byte-order mark, fixed headers and local times', async () => {
  const startedAt = new Date(2026, 6, 4, 23, 5, 9).toISOString();
  const entries = [trial(1, {startedAt, trace: '-100:5:AB'})];
  expect((await exported({athletes: [], entries})).text).toBe(
    '\uFEFFtool,localTime,athlete,startedAt,toneAt,motionAt,rawMs,offsetMs,' +
      'reactionMs,audioRoute,state,reason,sampleRateHz,drillId,drillTurn,id,athleteId\r\n' +
      `trial,2026-07-04 23:05:09,,${startedAt},1000,1150,150,0,150,speaker,valid,,,,,t1,\r\n`,
  );
});

test('every kind has its result under its own field names', async () => {
  const file = picked(fixture('backup-format-1.json'));
  const {rows, text} = await exported(valueOf(await readBackup(file, clock)));
  expect(rows).toHaveLength(13);
  expect(text).not.toMatch(/object|undefined|null|NaN/);
  for (const cells of [
    {tool: 'trial', athlete: 'Kofi', reactionMs: '173'},
    {tool: 'plan', splitS2: '4.38', cumS10: '51.92', actualS11: '58.22'},
    {tool: 'prediction', athlete: 'Zoë', predictedS: '25.860174'},
    {tool: 'adjustment', athlete: '', windMs: '', combinedS: '22.4'},
    {tool: 'conversion', eventKey: '100m', mark: '11.55', points: '731'},
  ]) {
    expect(rows).toContainEqual(expect.objectContaining(cells));
  }
});

test.each([
  [false, ',-27.5,-5,'],
  [true, ';-27,5;-5;'],
])(
  'negative numbers stay numbers (decimal comma: %s)',
  async (comma, cells) => {
    expect((await exported(startBy('Zoë'), comma)).text).toContain(cells);
  },
);

test.each([
  '=1+1',
  '+A1',
  '-2+3',
  '@SUM(A1)',
  ' =1',
  '=1\n+1',
  '＝1',
  '-5',
  '007',
  '3/4',
  '1e5',
  'TRUE',
])('the name %j stays text', async name => {
  expect((await exported(startBy(name))).rows[0]!.athlete).toBe(`'${name}`);
});

test('no formula hides behind the other delimiter', async () => {
  expect((await exported(startBy('A;=1+1'))).text).toContain(',"A;=1+1",');
});

test('any name comes back in its own cell', async () => {
  const unit = fc.oneof(
    fc.string({unit: 'grapheme', minLength: 1, maxLength: 1}),
    fc.constantFrom('"', ',', ';', '\n', '\r', 'é', '山'),
  );
  await fc.assert(
    fc.asyncProperty(fc.string({unit}), fc.boolean(), async (rest, comma) => {
      const {rows} = await exported(startBy(`Ł${rest}`), comma);
      expect(rows).toMatchObject([{athlete: `Ł${rest}`, id: 't1'}]);
    }),
  );
});

test('a long export has each record once, in order', async () => {
  const {rows} = await exported({athletes: [], entries: times(2001, trial)});
  expect(rows.map(row => row.id)).toEqual(times(2001, n => `t${n}`));
});
