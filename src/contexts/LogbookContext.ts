import {useIsFocused} from '@react-navigation/native';
import {createContext, useMemo, useSyncExternalStore} from 'react';
import {useAppSelector} from '../state/store';
import type {Logbook} from '../tasks/records/logbook';
import {useLanguage} from './LanguageContext';
import {useRequired} from './required';

export const LogbookContext = createContext<Logbook | null>(null);

export const useLogbook = () => useRequired(LogbookContext);

type Snapshot = ReturnType<Logbook['getSnapshot']>;

export function useLogbookPart<Part extends keyof Snapshot>(part: Part) {
  const {subscribe, getSnapshot} = useLogbook();
  return useSyncExternalStore(subscribe, () => getSnapshot()[part]);
}

export function useHasRecord(recordId: string | undefined) {
  const {subscribe, getSnapshot} = useLogbook();
  return useSyncExternalStore(
    subscribe,
    () =>
      recordId !== undefined &&
      getSnapshot().entries.some(({record}) => record.id === recordId),
  );
}

const ignoreChanges = () => () => {};

/** A screen out of sight catches up when it returns, so saves don't pay for it. */
export function useRecords() {
  const {subscribe, getSnapshot} = useLogbook();
  const isFocused = useIsFocused();
  const {entries, loaded} = useSyncExternalStore(
    isFocused ? subscribe : ignoreChanges,
    getSnapshot,
  );
  return {entries, allLoaded: loaded === 'all'};
}

/** In the alphabetical order of the language in use. */
export function useAthletes() {
  const athletes = useLogbookPart('athletes');
  const {language} = useLanguage();
  return useMemo(() => {
    const collator = new Intl.Collator(language, {numeric: true});
    return [...athletes].sort((a, b) => collator.compare(a.name, b.name));
  }, [athletes, language]);
}

export const useAthlete = (id: string | null | undefined) =>
  useLogbookPart('athletes').find(athlete => athlete.id === id);

export function useAthleteName(id: string | null | undefined) {
  const {t} = useLanguage();
  return useAthlete(id)?.name ?? t('athletes.unassigned');
}

export const useCurrentAthlete = () =>
  useAthlete(useAppSelector(state => state.preferences.athleteId));
