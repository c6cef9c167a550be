import type {Contents} from '../records/logbook';

export const BACKUP_APP = 'offblocks';

/** Keeps the text under the longest string that Hermes can hold. */
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export type Backup = Contents;
