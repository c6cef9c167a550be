import {createSlice} from '@reduxjs/toolkit';
import type {Preferences} from '../tasks/documents';
import {documentThunk, readDocuments} from './documents';

const initialState: Preferences = {
  randomHold: true,
  speakResult: true,
  placementS: 3,
  marksS: 5,
};

/** Takes effect at once, and holds for this run even if it cannot be stored. */
export const changePreferences = documentThunk<
  void,
  Partial<Preferences>,
  {state: {preferences: Preferences}}
>('preferences/change', (_, {extra, getState}) =>
  extra.preferences.write(getState().preferences),
);

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(
        readDocuments.fulfilled,
        (state, {payload}) => payload.preferences.value ?? state,
      )
      .addCase(changePreferences.pending, (state, {meta}) => ({
        ...state,
        ...meta.arg,
      })),
});
