import * as v from 'valibot';
import {HURDLE_COUNT} from '../../athletics/hurdles';
import {findTable} from '../../athletics/scoring';
import {
  FALSE_START_REASONS,
  SEXES,
  SPRINT_MODELS,
  START_STATES,
  UNTIMED_REASONS,
  VENUES,
  WIND_EVENTS,
} from '../../athletics/types';
import {ROUTES} from '../../device/types';

export const MAX_NAME_LENGTH = 60;

/** Counts characters, not UTF-16 units, so that every script gets its 60. */
export const nameLength = (name: string) => Array.from(name).length;

const UTC_TO_THE_MS =
  /^(19|2\d)\d\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])T([01]\d|2[0-3])(:[0-5]\d){2}\.\d{3}Z$/;

function isMoment(text: unknown) {
  if (typeof text !== 'string' || !UTC_TO_THE_MS.test(text)) {
    return false;
  }
  const day = Number(text.slice(8, 10));
  return day <= 28 || new Date(text).getUTCDate() === day;
}

/** Just what `toISOString` writes, since no other spelling sorts as time does. */
export const momentSchema = v.custom<string>(isMoment);

// These bounds only keep arithmetic finite. They are far wider than the forms'
// limits, so that changing a form never turns a saved record into damage.
const between = (min: number, max: number) =>
  v.custom<number>(n => typeof n === 'number' && n >= min && n <= max);
const number = between(-1e15, 1e15);
const positive = between(1e-6, 1e6);
const id = v.pipe(v.string(), v.nonEmpty());
const sex = v.picklist(SEXES);
const owned = {id, athleteId: v.nullable(id)};

const rises = (values: readonly number[]) =>
  values.every((value, index) => value > (values[index - 1] ?? 0));

const hurdleRows = v.pipe(
  v.array(
    v.object({
      hurdle: number,
      distM: positive,
      splitS: positive,
      cumS: positive,
    }),
  ),
  v.length(HURDLE_COUNT),
  v.everyItem((row, index) => row.hurdle === index + 1),
  v.check(rows => rises(rows.map(row => row.distM))),
  v.check(rows => rises(rows.map(row => row.cumS))),
);

/** A real run: ten touchdowns and the finish, null where none was taken. */
const actualRun = v.pipe(
  v.array(v.nullable(positive)),
  v.length(HURDLE_COUNT + 1),
  v.check(times => rises(times.filter(time => time !== null))),
);

export const athleteSchema = v.object({
  id,
  name: v.pipe(
    v.string(),
    v.check(name => name.trim() !== '' && nameLength(name) <= MAX_NAME_LENGTH),
  ),
  sex,
  createdAt: momentSchema,
});

export const recordSchemas = {
  trial: v.pipe(
    v.object({
      ...owned,
      startedAt: momentSchema,
      toneAt: number,
      motionAt: v.nullable(number),
      rawMs: v.nullable(number),
      offsetMs: number,
      reactionMs: v.nullable(number),
      audioRoute: v.picklist(ROUTES),
      state: v.picklist(START_STATES),
      reason: v.optional(
        v.picklist([...FALSE_START_REASONS, ...UNTIMED_REASONS]),
      ),
      sampleRateHz: v.optional(number),
      trace: v.optional(v.string()),
      drillId: v.optional(id),
      drillTurn: v.optional(number),
    }),
    v.check(({state, reactionMs}) => state !== 'valid' || reactionMs !== null),
  ),
  plan: v.object({
    ...owned,
    sex,
    targetS: positive,
    rows: hurdleRows,
    runInS: positive,
    actualS: v.optional(actualRun),
    createdAt: momentSchema,
  }),
  prediction: v.pipe(
    v.object({
      ...owned,
      d1M: positive,
      t1S: positive,
      d2M: positive,
      t2S: positive,
      paramA: positive,
      paramB: positive,
      targetM: positive,
      predictedS: positive,
      model: v.picklist(SPRINT_MODELS),
      createdAt: momentSchema,
    }),
    // The curve is fitted again from the two marks whenever it is drawn.
    v.check(({d1M, t1S, d2M, t2S}) => {
      const exponent = Math.log(t2S / t1S) / Math.log(d2M / d1M);
      return d1M < d2M && exponent > 0 && exponent < 5;
    }),
  ),
  adjustment: v.object({
    ...owned,
    event: v.picklist(WIND_EVENTS),
    sex,
    timeS: positive,
    windMs: v.nullable(between(-100, 100)),
    altitudeM: between(-1000, 10_000),
    windAdjS: positive,
    altAdjS: positive,
    combinedS: positive,
    createdAt: momentSchema,
  }),
  conversion: v.pipe(
    v.object({
      ...owned,
      eventKey: id,
      sex,
      venue: v.picklist(VENUES),
      mark: between(0, 1e6),
      points: v.pipe(between(0, 1e6), v.integer()),
      direction: v.picklist(['toPoints', 'toMark']),
      handTimed: v.optional(v.boolean()),
      createdAt: momentSchema,
    }),
    // Rendering a conversion requires its scoring table.
    v.check(
      record =>
        findTable(record.eventKey, record.sex, record.venue) !== undefined,
    ),
  ),
};

export type Athlete = v.InferOutput<typeof athleteSchema>;
export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = v.InferOutput<
  (typeof recordSchemas)[Kind]
>;

export type AnyRecord = RecordOf<RecordKind>;

/** A record with its kind: the one shape that is saved, listed and exported. */
export type Entry<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: {kind: K; record: RecordOf<K>};
}[Kind];

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

export const momentField = (kind: RecordKind) =>
  kind === 'trial' ? 'startedAt' : 'createdAt';

/** When it happened, as ISO text in UTC, which sorts as time does. */
export const momentOf = ({kind, record}: Entry) =>
  (record as {startedAt?: string; createdAt?: string})[momentField(kind)]!;

/** The key of a kind's first page in the store, and of its list in a backup. */
export const collectionName = (kind: RecordKind) => `${kind}s`;

export const recordsOfKind = (entries: readonly Entry[], kind: RecordKind) =>
  entries.filter(entry => entry.kind === kind).map(entry => entry.record);
