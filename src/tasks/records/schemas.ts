import * as v from 'valibot';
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

const id = v.pipe(v.string(), v.nonEmpty());
const number = v.pipe(v.number(), v.finite());
const moment = v.pipe(v.string(), v.isoTimestamp());
const sex = v.picklist(SEXES);
const owned = {id, athleteId: v.nullable(id)};

export const athleteSchema = v.object({
  id,
  name: v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check(name => nameLength(name) <= MAX_NAME_LENGTH),
  ),
  sex,
  createdAt: moment,
});

export const recordSchemas = {
  trial: v.object({
    ...owned,
    startedAt: moment,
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
  plan: v.object({
    ...owned,
    sex,
    targetS: number,
    rows: v.array(
      v.object({hurdle: number, distM: number, splitS: number, cumS: number}),
    ),
    runInS: number,
    /** A real run: ten touchdowns and the finish, null where none was taken. */
    actualS: v.optional(v.array(v.nullable(number))),
    createdAt: moment,
  }),
  prediction: v.object({
    ...owned,
    d1M: number,
    t1S: number,
    d2M: number,
    t2S: number,
    paramA: number,
    paramB: number,
    targetM: number,
    predictedS: number,
    model: v.picklist(SPRINT_MODELS),
    createdAt: moment,
  }),
  adjustment: v.object({
    ...owned,
    event: v.picklist(WIND_EVENTS),
    sex,
    timeS: number,
    windMs: v.nullable(number),
    altitudeM: number,
    windAdjS: number,
    altAdjS: number,
    combinedS: number,
    createdAt: moment,
  }),
  conversion: v.object({
    ...owned,
    eventKey: id,
    sex,
    venue: v.picklist(VENUES),
    mark: number,
    points: number,
    direction: v.picklist(['toPoints', 'toMark']),
    handTimed: v.optional(v.boolean()),
    createdAt: moment,
  }),
};

export type Athlete = v.InferOutput<typeof athleteSchema>;
export type RecordKind = keyof typeof recordSchemas;
export type RecordOf<Kind extends RecordKind> = v.InferOutput<
  (typeof recordSchemas)[Kind]
>;

/** A record with its kind: the one shape that is saved, listed and exported. */
export type Entry<Kind extends RecordKind = RecordKind> = {
  [K in Kind]: {kind: K; record: RecordOf<K>};
}[Kind];

export const RECORD_KINDS = Object.keys(recordSchemas) as RecordKind[];

/** When it happened, as ISO text in UTC, which sorts as time does. */
export const momentOf = ({record}: Entry) =>
  'startedAt' in record ? record.startedAt : record.createdAt;
