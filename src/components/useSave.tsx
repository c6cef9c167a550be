import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {v4 as uuid} from 'uuid';
import {useLanguage} from '../contexts/LanguageContext';
import {
  useCurrentAthlete,
  useHasRecord,
  useLogbook,
} from '../contexts/LogbookContext';
import type {Entry} from '../tasks/records/schemas';
import {AthleteForm} from './athletes/AthleteForm';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {showToast, useWrite} from './Toasts';
import {usePreferences} from './usePreferences';

export interface Stamp {
  id: string;
  athleteId: string | null;
  createdAt: string;
}

export interface Saveable<Result> {
  /** Keeps its identity for as long as it is the same result. */
  result: Result | null;
  toEntry(result: Result, stamp: Stamp): Entry;
}

/** The one way that a tool's result becomes a record. */
export function useSave<Result>(
  {result, toEntry}: Saveable<Result>,
  onSaved?: (result: Result) => void,
) {
  const {t} = useLanguage();
  const logbook = useLogbook();
  const write = useWrite();
  const [preferences, changePreferences] = usePreferences();
  const currentId = useCurrentAthlete()?.id ?? null;
  const [prompting, setPrompting] = useState(false);

  type Attempt = {result: Result; entry: Entry} | null;
  const lastAttempt = useRef<Attempt>(null);
  const [lastSaved, setLastSaved] = useState<Attempt>(null);
  const isFor = (attempt: Attempt, athleteId: string | null) =>
    attempt?.result === result && attempt?.entry.record.athleteId === athleteId;

  const isSaved = useHasRecord(
    isFor(lastSaved, currentId) ? lastSaved?.entry.record.id : undefined,
  );

  const stamped = (toSave: Result, athleteId: string | null) =>
    toEntry(toSave, {
      id: uuid(),
      athleteId,
      createdAt: new Date().toISOString(),
    });

  async function saveFor(athleteId: string | null) {
    if (result === null) {
      return;
    }
    // A second tap or a retry repeats the id, so the logbook keeps one record.
    const attempt = (isFor(lastAttempt.current, athleteId) &&
      lastAttempt.current) || {result, entry: stamped(result, athleteId)};
    lastAttempt.current = attempt;
    if (await write(logbook.add(attempt.entry))) {
      setLastSaved(attempt);
      showToast('success', t('save.done'));
      onSaved?.(result);
    }
  }

  function answerPrompt(athleteId: string | null) {
    setPrompting(false);
    changePreferences({athleteId});
    saveFor(athleteId);
  }

  const draft = prompting && result !== null && stamped(result, null).record;
  return {
    isSaved,
    save() {
      Keyboard.dismiss();
      const hasProfiles = logbook.getSnapshot().athletes.length > 0;
      if (hasProfiles || preferences.athleteId === null) {
        saveFor(currentId);
      } else {
        setPrompting(true);
      }
    },
    prompt: draft && (
      <Dialog title={t('save.firstTitle')} onClose={() => setPrompting(false)}>
        <AthleteForm
          athlete={'sex' in draft ? {sex: draft.sex} : undefined}
          message={t('save.firstMessage')}
          onSaved={({id}) => answerPrompt(id)}>
          <Button
            look="onCard"
            label={t('save.unassigned')}
            onPress={() => answerPrompt(null)}
          />
        </AthleteForm>
      </Dialog>
    ),
  };
}
