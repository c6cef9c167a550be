import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Preferences} from '../tasks/documents';
import {documentThunk, readDocuments} from './documents';

const initialState: Preferences = {
  randomHold: true,
  speakResult: true,
  placementS: 3,
  marksS: 5,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesPatched: (
      state,
      {payload}: PayloadAction<Partial<Preferences>>,
    ) => ({...state, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(
      readDocuments.fulfilled,
      (state, {payload}) => payload.preferences.value ?? state,
    ),
});

/** Takes effect at once, and holds for this run even if it cannot be stored. */
export const changePreferences = documentThunk<
  void,
  Partial<Preferences>,
  {state: {preferences: Preferences; documentProblems: {unread: boolean}}}
>('preferences/change', async (patch, {dispatch, extra, getState}) => {
  // After a read error the state holds defaults, which must not replace stored values.
  if (getState().documentProblems.unread) {
    await dispatch(readDocuments());
  }
  dispatch(preferencesSlice.actions.preferencesPatched(patch));
  await extra.preferences.write(getState().preferences);
});
