import {accept} from '../../athletics/result';
import type {Contents, IfComplete, Logbook} from '../records/logbook';
import type {OnProgress} from '../storage/slices';

/** What a restore will add. */
export interface RestorePlan extends Contents {
  /** How many of the backup's athletes and records it will skip. */
  readonly alreadyHere: number;
}

const sizeOf = ({athletes, entries}: Contents) =>
  athletes.length + entries.length;

export async function planRestore(
  logbook: Logbook,
  backup: Contents,
): IfComplete<RestorePlan> {
  const missing = await logbook.findMissing(backup);
  if (!missing.ok) {
    return missing;
  }
  const alreadyHere = sizeOf(backup) - sizeOf(missing.value);
  return accept({...missing.value, alreadyHere});
}

/** Rejects if a write fails. What was added stays, and a repeat adds the rest. */
export const applyRestore = (
  logbook: Logbook,
  plan: RestorePlan,
  onProgress?: OnProgress,
) => logbook.addAll(plan, onProgress);
