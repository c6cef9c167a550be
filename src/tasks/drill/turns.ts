import type {Drill} from '../documents';

export const turnCount = ({athleteIds, rounds}: Drill) =>
  athleteIds.length * rounds;

export const athleteAt = ({athleteIds}: Drill, turn: number) =>
  athleteIds[turn % athleteIds.length] ?? null;

export const roundAt = ({athleteIds}: Drill, turn: number) =>
  Math.floor(turn / athleteIds.length) + 1;
