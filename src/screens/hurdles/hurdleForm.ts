import {array, mixed, object} from 'yup';
import {compareRun} from '../../athletics/hurdleRun';
import {
  HURDLE_COUNT,
  HURDLE_TARGET_RANGE,
  planHurdles,
} from '../../athletics/hurdles';
import type {Sex} from '../../athletics/types';
import {
  optionalNumber,
  type Quantity,
  requiredNumber,
} from '../../components/form/numberRule';
import {UNFINISHED} from '../../components/form/useForm';
import type {Wording} from '../../contexts/LanguageContext';

export const TARGET: Quantity = {
  range: HURDLE_TARGET_RANGE,
  unit: 's',
  decimals: 2,
};

const TOUCHDOWN: Quantity = {range: {min: 3, max: 200}, unit: 's', decimals: 2};

/** Ten touchdowns and the finish. */
export const NO_RUN = Array.from({length: HURDLE_COUNT + 1}, () => '');

/** Names a point of the race: 0 is the start, 11 the finish. */
export function pointName({t, format}: Wording, point: number) {
  if (point === 0) {
    return t('hurdles.startLine');
  }
  return point > HURDLE_COUNT
    ? t('hurdles.finish')
    : t('hurdles.numbered', {number: format.number(point)});
}

// Whether a run is possible does not depend on the plan it is held against.
const ANY_PLAN = planHurdles('M', HURDLE_TARGET_RANGE.max);

export const planSchema = (wording: Wording) =>
  object({
    sex: mixed<Sex>().required(),
    targetS: requiredNumber(wording, TARGET),
  });

export const runSchema = (wording: Wording) =>
  object({
    actualS: array(optionalNumber(wording, TOUCHDOWN))
      .required()
      .test((times, {path, createError}) => {
        const run = compareRun(
          ANY_PLAN,
          times.map(timeS => timeS || null),
        );
        return (
          run.ok ||
          createError({
            // A whole number may be the first digits of a valid time.
            type: Number.isInteger(times[run.index]) ? UNFINISHED : 'run',
            path: `${path}[${run.index}]`,
            message: wording.t(`hurdles.${run.reason}`),
          })
        );
      }),
  });
