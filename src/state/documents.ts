import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';
import type {Documents} from '../tasks/documents';

export const documentThunk = createAsyncThunk.withTypes<{extra: Documents}>();

export const readDocuments = documentThunk(
  'documents/read',
  async (_: void, {extra}) => {
    const [settings, calibration, preferences, drill] = await Promise.all([
      extra.settings.read(),
      extra.calibration.read(),
      extra.preferences.read(),
      extra.drill.read(),
    ]);
    return {settings, calibration, preferences, drill};
  },
);

export const documentProblemsSlice = createSlice({
  name: 'documentProblems',
  initialState: {unread: false, newer: false, damaged: false},
  reducers: {
    damageAcknowledged: state => ({...state, damaged: false}),
  },
  extraReducers: builder =>
    builder.addCase(readDocuments.fulfilled, (state, {payload}) => {
      const problems = Object.values(payload).map(({problem}) => problem);
      return {
        unread: problems.includes('unread'),
        newer: problems.includes('newer'),
        damaged: state.damaged || problems.includes('damaged'),
      };
    }),
});

export const {damageAcknowledged} = documentProblemsSlice.actions;
