import {addMinutes} from 'date-fns/addMinutes';
import {subDays} from 'date-fns/subDays';
import type {Athlete, RecordOf} from '../../../src/tasks/records/schemas';
import {plan, trial} from '../../storage/builders';

/** The system time at the start of each test: local noon, 15 June 2026. */
export const NOW = new Date(2026, 5, 15, 12);

const buildAthlete = (name: string, sex: Athlete['sex']): Athlete => ({
  id: name.toLowerCase(),
  name,
  sex,
  createdAt: subDays(NOW, 90).toISOString(),
});

export const AMARA = buildAthlete('Amara', 'F');
export const KOFI = buildAthlete('Kofi', 'M');
export const LENA = buildAthlete('Lena', 'F');

interface RecordOptions {
  athlete?: Athlete;
  daysAgo?: number;
}

let recordCount = 0;

/** Within a day, a record that is built later gets a later timestamp. */
const createTimestamp = (daysAgo: number) =>
  addMinutes(subDays(NOW, daysAgo), recordCount - 600).toISOString();

export function buildTrial({
  athlete,
  daysAgo = 0,
  ...fields
}: RecordOptions & Partial<RecordOf<'trial'>> = {}) {
  recordCount++;
  return trial(recordCount, {
    athleteId: athlete?.id ?? null,
    startedAt: createTimestamp(daysAgo),
    ...fields,
  });
}

/** A men's 400 m hurdles plan for 48.00. */
export function buildPlan({athlete, daysAgo = 0}: RecordOptions = {}) {
  recordCount++;
  return plan(recordCount, {
    athleteId: athlete?.id ?? null,
    createdAt: createTimestamp(daysAgo),
  });
}
