import {startOfDay} from 'date-fns/startOfDay';
import {drillOf} from '../../tasks/records/queries';
import {type Entry, momentOf} from '../../tasks/records/schemas';

export type ListItem = {key: string} & (
  {day: Date} | {entry: Entry} | {drillId: string; entries: Entry[]}
);

/**
 * The first `wanted` rows of a newest-first list, under a heading for each day.
 * It reads no further than it must, so its cost does not grow with the history.
 */
export function listItems(
  entries: readonly Entry[],
  wanted: number,
  foldDrills: boolean,
) {
  const items: ListItem[] = [];
  const drillsOfDay = new Map<string | undefined, Entry[]>();
  let midnight = '';

  for (const entry of entries) {
    const isNewDay = items.length === 0 || momentOf(entry) < midnight;
    const isFull = items.length >= wanted;
    // A drill that is listed counts its starts to the end of its day.
    if (isFull && (isNewDay || drillsOfDay.size === 0)) {
      break;
    }
    if (isNewDay) {
      const day = startOfDay(momentOf(entry));
      midnight = day.toISOString();
      drillsOfDay.clear();
      items.push({key: midnight, day});
    }

    const drillId = foldDrills ? drillOf(entry) : undefined;
    const listedDrill = drillsOfDay.get(drillId);
    if (listedDrill) {
      listedDrill.push(entry);
    } else if (isFull) {
      continue;
    } else if (drillId) {
      const drill = {key: midnight + drillId, drillId, entries: [entry]};
      drillsOfDay.set(drillId, drill.entries);
      items.push(drill);
    } else {
      items.push({key: entry.kind + entry.record.id, entry});
    }
  }
  return items;
}
