import type {Contents} from '../records/logbook';

export const BACKUP_APP = 'offblocks';

/** Keeps the text under the longest string that Hermes can hold. */
export const MAX_BACKUP_MB = 200;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MB * 1_000_000;

export interface Backup extends Contents {
  /** When the file was written, or null if it does not say. */
  readonly savedAt: string | null;
}
