import {
  findTable,
  markFor,
  SCORING_TABLES,
  type ScoringGroup,
  type ScoringTable,
} from './scoring';
import type {Sex, Venue} from './types';

const INDOOR_COUNTERPARTS = new Map([
  ['100m', '60m'],
  ['300mH', '300m'],
  ['400mH', '400m'],
  ['4x100m', '4x200m'],
  ['2000mSC', '2000m'],
  ['3000mSC', '3000m'],
  ['10000m', '5000m'],
  ['mileRoad', 'mile'],
  ['3kmW', '3000mW'],
  ['5kmW', '5000mW'],
]);

const GROUP_COUNTERPARTS: Partial<Record<ScoringGroup, string[]>> = {
  hurdles: ['110mH', '100mH', '60mH'],
  road: ['5000m'],
  walks: ['10000mW'],
  throws: ['SP'],
  combined: ['decathlon', 'heptathlon', 'pentathlon'],
};

const MAX_EQUAL_MARKS = 4;

// Men's outdoor events, most telling first; `nearestTable` adapts them.
const RELATED: Record<ScoringGroup, string[]> = {
  sprints: ['100m', '200m', '400m', '110mH', 'LJ'],
  hurdles: ['110mH', '100m', '200m', '400mH', 'LJ'],
  relays: ['4x100m', '4x400m', '100m', '200m', '400m'],
  middle: ['400m', '800m', '1500m', 'mile', '3000m'],
  long: ['1500m', '3000m', '5000m', '10000m', 'halfMarathon'],
  road: ['5km', '10km', 'halfMarathon', 'marathon', '10000m'],
  walks: ['3000mW', '5000mW', '10000mW', '20kmW', '35kmW'],
  jumps: ['100m', 'LJ', 'TJ', 'HJ', 'PV'],
  throws: ['SP', 'DT', 'HT', 'JT', '100m'],
  combined: ['100m', '400m', '110mH', 'LJ'],
};

// With or without hurdles, these say more about each other than about the 100 m.
const LONG_SPRINTS = ['300m', '400m', '500m', '300mH', '400mH'];
const RELATED_TO_LONG_SPRINTS = ['200m', '400m', '400mH', '800m', '100m'];

export interface EqualMark {
  table: ScoringTable;
  mark: number;
}

/** The event's own table for this sex and venue, or else its counterpart's. */
export function nearestTable(
  eventKey: string,
  sex: Sex,
  venue: Venue,
): ScoringTable {
  const event = SCORING_TABLES.find(table => table.eventKey === eventKey);
  const [nearest] = [
    eventKey,
    INDOOR_COUNTERPARTS.get(eventKey) ?? [],
    (event && GROUP_COUNTERPARTS[event.group]) ?? [],
  ]
    .flat()
    .flatMap(key => findTable(key, sex, venue) ?? []);
  if (!nearest) {
    throw new Error(`Unknown event: ${eventKey}`);
  }
  return nearest;
}

/** What earns the same points in related events. Nothing equals a zero. */
export function equalMarks(table: ScoringTable, points: number): EqualMark[] {
  if (points <= 0) {
    return [];
  }
  const keys = LONG_SPRINTS.includes(table.eventKey)
    ? RELATED_TO_LONG_SPRINTS
    : RELATED[table.group];
  const related = keys.map(key => nearestTable(key, table.sex, table.venue));
  return Array.from(new Set(related))
    .filter(other => other.eventKey !== table.eventKey)
    .slice(0, MAX_EQUAL_MARKS)
    .map(other => ({table: other, mark: markFor(other, points)}));
}
