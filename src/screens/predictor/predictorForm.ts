import {mixed, object} from 'yup';
import {parseNumber} from '../../athletics/marks';
import {
  KNOWN_DISTANCE_RANGE,
  sprintTimeRange,
  TARGET_DISTANCE_RANGE,
} from '../../athletics/prediction';
import {inRange} from '../../athletics/range';
import type {Range, SprintModel} from '../../athletics/types';
import {requiredNumber} from '../../components/form/numberRule';
import type {Wording} from '../../contexts/LanguageContext';

export const EMPTY_FORM = {
  d1M: '',
  t1S: '',
  d2M: '',
  t2S: '',
  targetM: '',
  model: 'curve' as SprintModel,
};

const ANY_SPRINT_TIME: Range = {
  min: sprintTimeRange(KNOWN_DISTANCE_RANGE.min).min,
  max: sprintTimeRange(KNOWN_DISTANCE_RANGE.max).max,
};

function knownDistance(text: string) {
  const parsed = parseNumber(text, {decimals: 0});
  return parsed.ok && inRange(parsed.value, KNOWN_DISTANCE_RANGE)
    ? parsed.value
    : null;
}

export function predictorSchema(wording: Wording, values: typeof EMPTY_FORM) {
  const shortM = knownDistance(values.d1M);
  const longM = knownDistance(values.d2M);
  const metres = (range: Range) =>
    requiredNumber(wording, {range, unit: 'm', decimals: 0});
  const timeOver = (distM: number | null) =>
    requiredNumber(wording, {
      range: distM ? sprintTimeRange(distM) : ANY_SPRINT_TIME,
      unit: 's',
      decimals: 2,
    });

  return object({
    d1M: metres(KNOWN_DISTANCE_RANGE),
    t1S: timeOver(shortM),
    d2M: metres(KNOWN_DISTANCE_RANGE).test({
      message: () => wording.t('predictor.outOfOrder'),
      test: () => !shortM || !longM || shortM < longM,
    }),
    t2S: timeOver(longM),
    targetM: metres(TARGET_DISTANCE_RANGE),
    model: mixed<SprintModel>().required(),
  });
}
