// An event key with its distance replaced by "#".
const PATTERNS = {
  '#m': 'metres',
  '#km': 'kilometres',
  '#miles': 'miles',
  '#mH': 'hurdles',
  '#mSC': 'steeplechase',
  '4x#m': 'relay',
  '4x#mMixed': 'mixed_relay',
  '#mW': 'track_walk',
  '#kmW': 'road_walk',
  mile: 'mile',
  mileRoad: 'road_mile',
  halfMarathon: 'half_marathon',
  marathon: 'marathon',
  halfMarathonW: 'half_marathon_walk',
  marathonW: 'marathon_walk',
  HJ: 'high_jump',
  PV: 'pole_vault',
  LJ: 'long_jump',
  TJ: 'triple_jump',
  SP: 'shot_put',
  DT: 'discus',
  HT: 'hammer',
  JT: 'javelin',
  pentathlon: 'pentathlon',
  heptathlon: 'heptathlon',
  decathlon: 'decathlon',
} as const;

export type EventPattern = (typeof PATTERNS)[keyof typeof PATTERNS];

export interface EventDescription {
  pattern: EventPattern;
  /** In the pattern's own unit: m, km or miles. For a relay, one leg. */
  distance?: number;
}

const DISTANCE = /\d+(?=k?m)/;
const patternByShape = new Map(Object.entries(PATTERNS));

/** The parts of an event's name. Takes the key of a scoring table. */
export function describeEvent(eventKey: string): EventDescription {
  const pattern = patternByShape.get(eventKey.replace(DISTANCE, '#'));
  if (!pattern) {
    throw new Error(`Unknown event: ${eventKey}`);
  }
  const distance = DISTANCE.exec(eventKey);
  return distance ? {pattern, distance: Number(distance[0])} : {pattern};
}
