import {createSlice} from '@reduxjs/toolkit';
import type {Calibration, Drill} from '../tasks/documents';
import {documentThunk, readDocuments} from './documents';

interface Values {
  calibration: Calibration;
  drill: Drill;
}

type Writers = {
  [Name in keyof Values]: {
    write(value: Values[Name]): Promise<void>;
    clear(): Promise<void>;
  };
};

type Readings = {[Name in keyof Values]: {value: Values[Name] | null}};

/** A value that may be absent, and that changes only once it is stored. */
function storedValue<Name extends keyof Values>(name: Name) {
  const save = documentThunk(
    `${name}/save`,
    (value: Values[Name] | null, {extra}) => {
      const writers: Writers = extra;
      return value ? writers[name].write(value) : writers[name].clear();
    },
  );
  const {reducer} = createSlice({
    name,
    initialState: null as Values[Name] | null,
    reducers: {},
    extraReducers: builder =>
      builder
        .addCase(readDocuments.fulfilled, (state, {payload}) => {
          const readings: Readings = payload;
          return payload[name].problem === 'unread'
            ? (state as Values[Name] | null)
            : readings[name].value;
        })
        .addCase(save.fulfilled, (_, {meta}) => meta.arg),
  });
  return {save, reducer};
}

export const storedCalibration = storedValue('calibration');
export const storedDrill = storedValue('drill');
