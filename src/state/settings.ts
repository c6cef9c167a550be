import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {shallowEqual} from 'react-redux';
import type {Settings} from '../tasks/documents';
import {documentThunk, readDocuments} from './documents';

const initialState: {saved: Settings; preview: Settings | null} = {
  saved: {palette: 'aqua', mode: 'system', locale: null},
  preview: null,
};

export const saveSettings = documentThunk(
  'settings/save',
  (settings: Settings, {extra}) => extra.settings.write(settings),
);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsPreviewed(state, {payload}: PayloadAction<Partial<Settings>>) {
      state.preview = {...(state.preview ?? state.saved), ...payload};
    },
    previewDropped(state) {
      state.preview = null;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(readDocuments.fulfilled, (state, {payload}) => {
        state.saved = payload.settings.value ?? state.saved;
      })
      .addCase(saveSettings.fulfilled, (state, {meta}) => {
        state.saved = meta.arg;
      }),
  selectors: {
    selectShownSettings: ({preview, saved}) => preview ?? saved,
    selectHasUnsavedSettings: ({preview, saved}) =>
      preview !== null && !shallowEqual(preview, saved),
  },
});

export const {settingsPreviewed, previewDropped} = settingsSlice.actions;
export const {selectShownSettings, selectHasUnsavedSettings} =
  settingsSlice.selectors;
