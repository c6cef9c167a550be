import {configureStore} from '@reduxjs/toolkit';
import {useDispatch, useSelector} from 'react-redux';
import type {Documents} from '../tasks/documents';
import {documentProblemsSlice} from './documents';
import {preferencesSlice} from './preferences';
import {settingsSlice} from './settings';
import {storedCalibration, storedDrill} from './storedValue';

export const createAppStore = (documents: Documents) =>
  configureStore({
    reducer: {
      settings: settingsSlice.reducer,
      preferences: preferencesSlice.reducer,
      calibration: storedCalibration.reducer,
      drill: storedDrill.reducer,
      documentProblems: documentProblemsSlice.reducer,
    },
    middleware: defaults => defaults({thunk: {extraArgument: documents}}),
  });

type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector =
  useSelector.withTypes<ReturnType<AppStore['getState']>>();
