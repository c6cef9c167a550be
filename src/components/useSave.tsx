import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {v4 as uuid} from 'uuid';
import type {Sex} from '../athletics/types';
import {useLanguage} from '../contexts/LanguageContext';
import {
  useCurrentAthlete,
  useHasRecord,
  useLogbook,
} from '../contexts/LogbookContext';
import type {Athlete, Entry} from '../tasks/records/schemas';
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
  result: Result | null;
  toEntry(result: Result, stamp: Stamp): Entry;
}

interface SaveAttempt {
  /** Results are compared by value, because a form may recompute an equal one. */
  resultJson: string;
  entry: Entry;
}

const getResultSex = (result: object | null) =>
  result && 'sex' in result ? (result.sex as Sex) : undefined;

/** The one way that a tool's result becomes a record. */
export function useSave<Result extends object>(
  {result, toEntry}: Saveable<Result>,
  onSaved?: (result: Result) => void,
) {
  const {t} = useLanguage();
  const logbook = useLogbook();
  const write = useWrite();
  const [preferences, changePreferences] = usePreferences();
  const currentId = useCurrentAthlete()?.id ?? null;
  const [prompting, setPrompting] = useState(false);

  const resultJson = JSON.stringify(result);
  const attempts = useRef<SaveAttempt[]>([]);
  const [savedAttempts, setSavedAttempts] = useState<SaveAttempt[]>([]);
  const isCurrentResult = (attempt: SaveAttempt) =>
    attempt.resultJson === resultJson;
  const findEntry = (candidates: SaveAttempt[], athleteId: string | null) =>
    candidates
      .filter(isCurrentResult)
      .find(({entry}) => entry.record.athleteId === athleteId)?.entry;
  const isSaved = useHasRecord(findEntry(savedAttempts, currentId)?.record.id);

  async function saveFor(athleteId: string | null) {
    if (result === null) {
      return;
    }
    // A second tap or a retry repeats the id, so the logbook keeps one record.
    let entry = findEntry(attempts.current, athleteId);
    if (!entry) {
      const createdAt = new Date().toISOString();
      entry = toEntry(result, {id: uuid(), athleteId, createdAt});
      attempts.current = [
        ...attempts.current.filter(isCurrentResult),
        {resultJson, entry},
      ];
    }
    if (await write(logbook.add(entry))) {
      setSavedAttempts(attempts.current);
      showToast('success', t('save.done'));
      onSaved?.(result);
    }
  }

  function selectOwner(athleteId: string | null) {
    setPrompting(false);
    changePreferences({athleteId});
  }

  // Selecting a new athlete applies their sex to the form, so the save waits
  // until the result has been recomputed for it.
  const [newAthlete, setNewAthlete] = useState<Athlete | null>(null);
  const resultSex = getResultSex(result);
  const saveForNewAthlete = useEffectEvent(saveFor);
  useEffect(() => {
    if (newAthlete && (!resultSex || resultSex === newAthlete.sex)) {
      setNewAthlete(null);
      saveForNewAthlete(newAthlete.id);
    }
  }, [newAthlete, resultSex]);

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
    prompt: prompting && (
      <Dialog title={t('save.firstTitle')} onClose={() => setPrompting(false)}>
        <AthleteForm
          athlete={{sex: resultSex}}
          message={t('save.firstMessage')}
          onSaved={athlete => {
            selectOwner(athlete.id);
            setNewAthlete(athlete);
          }}>
          <Button
            look="onCard"
            label={t('save.unassigned')}
            onPress={() => {
              selectOwner(null);
              saveFor(null);
            }}
          />
        </AthleteForm>
      </Dialog>
    ),
  };
}
