import {addDays} from 'date-fns/addDays';
import {startOfDay} from 'date-fns/startOfDay';
import {type Entry, momentOf, type RecordKind, type RecordOf} from './schemas';

/** Whatever is left out matches every record. */
export interface Filter {
  /** Null is the unassigned records. */
  athleteId?: string | null;
  kind?: RecordKind;
  drillId?: string;
  /** Any moment of a local day, in epoch ms. */
  day?: number;
}

export const drillOf = (entry: Entry) =>
  entry.kind === 'trial' ? entry.record.drillId : undefined;

export function findEntries(
  entries: readonly Entry[],
  {athleteId, kind, drillId, day}: Filter,
) {
  let found = entries;
  if (athleteId !== undefined) {
    found = found.filter(entry => entry.record.athleteId === athleteId);
  }
  if (kind !== undefined) {
    found = found.filter(entry => entry.kind === kind);
  }
  if (drillId !== undefined) {
    found = found.filter(entry => drillOf(entry) === drillId);
  }
  if (day !== undefined) {
    const from = startOfDay(day).toISOString();
    const until = startOfDay(addDays(day, 1)).toISOString();
    found = found.filter(
      entry => momentOf(entry) >= from && momentOf(entry) < until,
    );
  }
  return found;
}

export const findRecords = <Kind extends RecordKind>(
  entries: readonly Entry[],
  filter: Filter & {kind: Kind},
) => findEntries(entries, filter).map(entry => entry.record as RecordOf<Kind>);
