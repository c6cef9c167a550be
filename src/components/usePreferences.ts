import {changePreferences} from '../state/preferences';
import {useAppDispatch, useAppSelector} from '../state/store';
import type {Preferences} from '../tasks/documents';
import {useWrite} from './Toasts';

export function usePreferences() {
  const dispatch = useAppDispatch();
  const write = useWrite();
  return [
    useAppSelector(state => state.preferences),
    (patch: Partial<Preferences>) =>
      write(dispatch(changePreferences(patch)).unwrap()),
  ] as const;
}
