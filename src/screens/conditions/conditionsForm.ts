import {mixed, object} from 'yup';
import {
  ALTITUDE_RANGE,
  EVENT_SEX,
  EVENT_TIME_RANGES,
  WIND_RANGE,
} from '../../athletics/conditions';
import {type Sex, WIND_EVENTS, type WindEvent} from '../../athletics/types';
import {optionalNumber, requiredNumber} from '../../components/form/numberRule';
import type {Wording} from '../../contexts/LanguageContext';

export const emptyForm = (sex: Sex) => ({
  event: '100' as WindEvent,
  sex,
  timeS: '',
  windMs: '',
  altitudeM: '',
});

export const conditionsSchema = (
  wording: Wording,
  {event}: ReturnType<typeof emptyForm>,
) =>
  object({
    event: mixed<WindEvent>().required(),
    sex: mixed<Sex>().required(),
    timeS: requiredNumber(wording, {
      range: EVENT_TIME_RANGES[event],
      unit: 's',
      decimals: 2,
    }),
    windMs: optionalNumber(wording, {
      range: WIND_RANGE,
      unit: 'mps',
      decimals: 1,
    }),
    altitudeM: optionalNumber(wording, {
      range: ALTITUDE_RANGE,
      unit: 'm',
      decimals: 0,
    }),
  });

/** The sprint hurdles are 100 m for women and 110 m for men. */
export const eventFor = (event: WindEvent, sex: Sex) =>
  (EVENT_SEX[event] && WIND_EVENTS.find(other => EVENT_SEX[other] === sex)) ??
  event;
