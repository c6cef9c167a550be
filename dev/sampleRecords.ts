import {subDays} from 'date-fns/subDays';
import {v4 as uuid} from 'uuid';
import {adjustTime} from '../src/athletics/conditions';
import {planHurdles} from '../src/athletics/hurdles';
import {roundTo} from '../src/athletics/marks';
import {predictSprint} from '../src/athletics/prediction';
import {
  judgeStart,
  LISTEN_MS,
  TONE_LENGTH_MS,
  untimed,
} from '../src/athletics/reaction';
import {findTable, pointsFor} from '../src/athletics/scoring';
import {typicalTimeS} from '../src/athletics/sprintCurve';
import {encodeTrace} from '../src/athletics/trace';
import type {Sample} from '../src/athletics/types';
import type {Clock, Store} from '../src/device/types';
import {createLogbook, type Contents} from '../src/tasks/records/logbook';
import type {
  Athlete,
  Entry,
  RecordKind,
  RecordOf,
} from '../src/tasks/records/schemas';

/** Women and men by turns. */
const NAMES =
  'Amara Kofi Zoë Mateo Yuki Łukasz Inès Noah Priya Omar Freya Tiago'.split(
    ' ',
  );

const RECORDS_PER_DAY = 30;
const MAX_TRAINING_DAYS = 900;
const SESSION_MS = 2 * 60 * 60 * 1000;
const TRIAL_SHARE = 0.8;
const GROUP_SIZE = 12;
const MIN_ROUNDS = 4;
const TONE_AT = 2200;

type Random = () => number;

interface Attempt {
  athlete: Athlete;
  /** From 0, the squad's best on the last day, to 1, its slowest on the first. */
  level: number;
  random: Random;
}

function seededRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = (Math.abs(Math.trunc(seed)) % (modulus - 1)) + 1;
  return () => (state = (state * 48271) % modulus) / modulus;
}

/** Blocks that ring weakly from `onsetMs` after the tone, then take the push. */
function simulateStart(onsetMs: number) {
  const samples: Sample[] = [];
  for (let at = 0; at <= TONE_AT + LISTEN_MS; at += 5) {
    const ms = Math.max(0, at - TONE_AT - onsetMs);
    const push = 1.6 * (ms / 110) ** 3 * Math.exp(3 - (3 * ms) / 110);
    const ring = Math.min(0.08, ms / 100) * Math.exp(-ms / 300) + push / 4;
    samples.push({
      at,
      x: push + ring * Math.sin(ms / 7),
      y: ring * Math.cos(ms / 7),
      z: 1 + 0.004 * Math.sin(at * at + onsetMs),
    });
  }
  const judgement = judgeStart({
    samples,
    setAt: 0,
    toneAt: TONE_AT,
    toneLengthMs: TONE_LENGTH_MS,
    offsetMs: 0,
  });
  return {
    ...judgement,
    trace: encodeTrace(samples, TONE_AT, judgement.motionAt),
  };
}

// Judging is the slow part, and there are only some 200 different onsets.
const simulated = new Map<number, ReturnType<typeof simulateStart>>();

function startAt(onsetMs: number) {
  const start = simulated.get(onsetMs) ?? simulateStart(onsetMs);
  simulated.set(onsetMs, start);
  return start;
}

function onsetMsOf({level, random}: Attempt) {
  const luck = random();
  if (luck < 0.05) {
    return Math.round(random() * 18) * 10 - 100;
  }
  const scatterMs = 14 * random() + 55 * random() * random();
  return luck > 0.99 ? LISTEN_MS : Math.round(118 + 70 * level + scatterMs);
}

const hundredS = ({athlete, level, random}: Attempt) =>
  roundTo((athlete.sex === 'M' ? 10.5 : 11.6) + 1.3 * level + random() / 5, 2);

type Outcome<Kind extends RecordKind> = Omit<
  RecordOf<Kind>,
  'id' | 'athleteId' | 'startedAt' | 'createdAt'
>;

const OUTCOMES: {[Kind in RecordKind]: (attempt: Attempt) => Outcome<Kind>} = {
  trial: attempt => ({
    toneAt: TONE_AT,
    offsetMs: 0,
    ...(attempt.random() < 0.01
      ? {audioRoute: 'bluetooth', ...untimed('wireless')}
      : {audioRoute: 'speaker', ...startAt(onsetMsOf(attempt))}),
  }),
  plan(attempt) {
    const {sex} = attempt.athlete;
    const targetS = Math.round(hundredS(attempt) * 10) / 2;
    const plan = planHurdles(sex, targetS);
    const fade = attempt.random() / 30;
    const actualS = [...plan.rows.map(row => row.cumS), targetS].map(timeS =>
      roundTo(timeS * (0.99 + (fade * timeS) / targetS), 2),
    );
    return {sex, targetS, ...plan, ...(attempt.random() < 0.4 && {actualS})};
  },
  prediction(attempt) {
    const t2S = hundredS(attempt);
    const t1S = roundTo((t2S * typicalTimeS(60)) / typicalTimeS(100), 2);
    const targetM = [150, 200, 300, 400][Math.floor(attempt.random() * 4)]!;
    const input = {
      d1M: 60,
      t1S,
      d2M: 100,
      t2S,
      targetM,
      model: 'curve',
    } as const;
    const result = predictSprint(input);
    if (!result.ok) {
      throw new Error(`A sample prediction was refused: ${result.reason}`);
    }
    const {paramA, paramB, predictedS} = result.value;
    return {...input, paramA, paramB, predictedS};
  },
  adjustment(attempt) {
    const race = {
      event: '100',
      sex: attempt.athlete.sex,
      timeS: hundredS(attempt),
      windMs: (Math.round(attempt.random() * 55) - 20) / 10,
      altitudeM: Math.round(attempt.random() ** 4 * 180) * 10,
    } as const;
    return {...race, ...adjustTime(race)};
  },
  conversion(attempt) {
    const table = findTable('100m', attempt.athlete.sex, 'outdoor')!;
    const {eventKey, sex, venue} = table;
    const mark = hundredS(attempt);
    const points = pointsFor(table, mark);
    return {eventKey, sex, venue, mark, points, direction: 'toPoints'};
  },
};

const CALCULATORS = (Object.keys(OUTCOMES) as RecordKind[]).filter(
  kind => kind !== 'trial',
);

/** Three sessions a week, the last of them ending at `until`. */
const sessionStart = (until: Date, sessionsAgo: number) =>
  subDays(until, Math.round((sessionsAgo * 7) / 3)).getTime() - SESSION_MS;

export interface SquadOptions {
  athletes: number;
  records: number;
  seed: number;
  until: Date;
}

/** The same squad for the same options, with its entries newest first. */
export function sampleSquad(options: SquadOptions) {
  const {records, seed, until} = options;
  const random = seededRandom(seed);
  const bytes = new Uint8Array(16);
  const newId = () => uuid({random: bytes.map(() => random() * 256)});
  const days = Math.min(
    MAX_TRAINING_DAYS,
    Math.ceil(records / RECORDS_PER_DAY),
  );

  const squad = Array.from({length: Math.max(1, options.athletes)}, (_, n) => ({
    talent: random(),
    athlete: {
      id: newId(),
      name: NAMES[n] ?? `Lane ${n + 1 - NAMES.length}`,
      sex: n % 2 ? 'M' : 'F',
      createdAt: new Date(sessionStart(until, days) + n).toISOString(),
    } satisfies Athlete,
  }));

  const entries: Entry[] = [];
  for (let day = 1; day <= days; day++) {
    const count = Math.round((records * day) / days) - entries.length;
    const trials = Math.round(count * TRIAL_SHARE);
    const size = Math.min(
      squad.length,
      GROUP_SIZE,
      Math.ceil(trials / MIN_ROUNDS),
    );
    const drillTurns = (days - day) % 2 === 0 ? trials - (trials % size) : 0;
    const drillId = newId();
    const first = Math.floor(random() * squad.length);
    const from = sessionStart(until, days - day);

    for (let turn = 0; turn < count; turn++) {
      const {athlete, talent} = squad[(first + (turn % size)) % squad.length]!;
      const level = 0.7 * talent + 0.3 * (1 - day / days);
      const kind =
        turn < trials
          ? 'trial'
          : CALCULATORS[(day + turn) % CALCULATORS.length]!;
      const moment = new Date(from + (SESSION_MS * turn) / count).toISOString();
      const record = {
        id: newId(),
        athleteId: options.athletes > 0 ? athlete.id : null,
        [kind === 'trial' ? 'startedAt' : 'createdAt']: moment,
        ...OUTCOMES[kind]({athlete, level, random}),
        ...(size > 1 && turn < drillTurns && {drillId, drillTurn: turn}),
      };
      entries.push({kind, record} as Entry);
    }
  }
  return {
    athletes: squad
      .slice(0, options.athletes)
      .map(({athlete}): Athlete => athlete),
    entries: entries.reverse(),
  };
}

/** Adds the squad to what is stored. Start the app only afterwards. */
export async function fillStore(store: Store, clock: Clock, squad: Contents) {
  const added = await createLogbook({store, clock}).addAll(squad);
  if (!added.ok) {
    throw new Error('The store holds pages that cannot be read');
  }
}
