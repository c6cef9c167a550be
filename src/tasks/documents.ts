import * as v from 'valibot';
import {OFFSET_MS} from '../athletics/taps';
import type {Range} from '../athletics/types';
import type {Store} from '../device/types';
import {LANGUAGES} from '../i18n/languages';
import {MODES, PALETTES} from '../theme/palettes';
import {createDocument} from './storage/document';

export const PAUSE_S: Range = {min: 3, max: 30};
export const DRILL_ROUNDS: Range = {min: 1, max: 20};
export const DRILL_REST_S: Range = {min: 5, max: 600};

const within = ({min, max}: Range) =>
  v.pipe(v.number(), v.minValue(min), v.maxValue(max));

const settingsSchema = v.object({
  palette: v.picklist(PALETTES),
  mode: v.picklist(MODES),
  locale: v.nullable(v.picklist(LANGUAGES)),
});

const calibrationSchema = v.object({
  id: v.literal('device'),
  offsetMs: within(OFFSET_MS),
  samples: v.array(v.number()),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

const drillOptionsSchema = v.object({
  rounds: v.pipe(within(DRILL_ROUNDS), v.integer()),
  restS: v.nullable(within(DRILL_REST_S)),
});

const preferencesSchema = v.object({
  /** Null once "Unassigned" was chosen; absent until anything was. */
  athleteId: v.nullish(v.string()),
  randomHold: v.boolean(),
  speakResult: v.boolean(),
  placementS: within(PAUSE_S),
  marksS: within(PAUSE_S),
  lastDrillOptions: v.optional(drillOptionsSchema),
});

const drillSchema = v.object({
  id: v.string(),
  athleteIds: v.pipe(v.array(v.string()), v.nonEmpty()),
  ...drillOptionsSchema.entries,
  /** No earlier turn is still to run. Saved trials may be further on. */
  turn: v.pipe(v.number(), v.integer(), v.minValue(0)),
});

export type Settings = v.InferOutput<typeof settingsSchema>;
export type Calibration = v.InferOutput<typeof calibrationSchema>;
export type Preferences = v.InferOutput<typeof preferencesSchema>;
export type Drill = v.InferOutput<typeof drillSchema>;

/** The values that are stored once per phone. */
export const openDocuments = (store: Store) => ({
  settings: createDocument(store, 'settings', settingsSchema),
  calibration: createDocument(store, 'calibration', calibrationSchema),
  preferences: createDocument(store, 'preferences', preferencesSchema),
  drill: createDocument(store, 'drill', drillSchema),
});

export type Documents = ReturnType<typeof openDocuments>;
