import type {ComponentType} from 'react';
import type {Fact} from '../../components/Facts';
import type {Tool} from '../../components/routes';
import {joinFacts} from '../../contexts/format';
import type {Wording} from '../../contexts/LanguageContext';
import type {Entry, RecordKind, RecordOf} from '../../tasks/records/schemas';
import type {Tone} from '../../theme/palettes';
import {AdjustmentResult} from '../conditions/AdjustmentResult';
import {eventName, windEventName} from '../eventName';
import {PlanResult} from '../hurdles/PlanResult';
import {PredictionResult} from '../predictor/PredictionResult';
import {markWithUnit} from '../scoring/markText';
import {ScoreResult} from '../scoring/ScoreResult';
import {tableOf} from '../scoring/scoringForm';
import {TrialResult} from '../timer/TrialResult';
import {verdictOf} from '../timer/verdict';

interface RecordView<Kind extends RecordKind> {
  tool: Tool;
  /** The tool's own view of the result. */
  Result: ComponentType<{record: RecordOf<Kind>}>;
  /** What a row in a list shows. */
  glance(
    record: RecordOf<Kind>,
    wording: Wording,
  ): {title: string; figure: string; figureTone?: Tone};
  /** What went into the result. */
  facts(record: RecordOf<Kind>, wording: Wording): (Fact | false)[];
}

const VERDICT_TONES: Record<string, Tone> = {
  elite: 'success',
  false_start: 'danger',
};

/** All that lists and the detail screen know about each kind of record. */
export const recordViews: {[Kind in RecordKind]: RecordView<Kind>} = {
  trial: {
    tool: 'timer',
    Result: TrialResult,
    glance: (trial, {t, format}) => ({
      title: t(`timer.verdicts.${verdictOf(trial)}`),
      figure: format.ms(trial.reactionMs),
      figureTone: VERDICT_TONES[verdictOf(trial)],
    }),
    facts: ({rawMs, offsetMs, audioRoute}, {t, format}) => [
      rawMs !== null && [t('timer.measured'), format.ms(rawMs)],
      [t('calibration.title'), format.ms(offsetMs)],
      [t('timer.route'), t(`timer.routes.${audioRoute}`)],
    ],
  },
  plan: {
    tool: 'hurdles',
    Result: PlanResult,
    glance: ({targetS}, wording) => ({
      title: eventName(wording, '400mH'),
      figure: wording.format.number(targetS, 2),
    }),
    facts: ({targetS, sex}, {t, format}) => [
      [t('hurdles.target'), format.seconds(targetS)],
      [t('sex.label'), t(`sex.${sex}`)],
    ],
  },
  prediction: {
    tool: 'predictor',
    Result: PredictionResult,
    glance: ({targetM, predictedS}, {t, format}) => ({
      title: joinFacts(format.metres(targetM), t('predictor.predicted')),
      figure: format.time(predictedS),
    }),
    facts({d1M, t1S, d2M, t2S, model}, {t, format}) {
      const race = (distM: number, timeS: number) =>
        joinFacts(format.metres(distM), format.time(timeS));
      return [
        [t('predictor.shorter'), race(d1M, t1S)],
        [t('predictor.longer'), race(d2M, t2S)],
        [t('predictor.model'), t(`predictor.models.${model}`)],
      ];
    },
  },
  adjustment: {
    tool: 'conditions',
    Result: AdjustmentResult,
    glance: ({event, timeS, combinedS}, wording) => ({
      title: joinFacts(
        windEventName(wording, event),
        wording.format.number(timeS, 2),
      ),
      figure: wording.format.number(combinedS, 2),
    }),
    facts: ({event, sex, timeS, windMs, altitudeM}, {t, format}) => [
      [t('common.event'), windEventName({t, format}, event)],
      [t('sex.label'), t(`sex.${sex}`)],
      [t('common.time'), format.seconds(timeS)],
      [
        t('conditions.wind'),
        windMs === null
          ? t('conditions.noReading')
          : format.unit(format.signed(windMs, 1), 'mps'),
      ],
      [t('conditions.altitude'), format.metres(altitudeM)],
    ],
  },
  conversion: {
    tool: 'scoring',
    Result: ScoreResult,
    glance: (score, {t, format}) => ({
      title: joinFacts(
        eventName({t, format}, score.eventKey),
        markWithUnit(format, tableOf(score), score.mark, score.handTimed),
      ),
      figure: format.unit(format.number(score.points), 'points'),
    }),
    facts: ({sex, venue, handTimed = false}, {t}) => [
      [t('sex.label'), t(`sex.${sex}`)],
      [t('scoring.venue'), t(`scoring.${venue}`)],
      handTimed && [t('common.time'), t('scoring.handTimed')],
    ],
  },
};

export function viewOf<Kind extends RecordKind>({kind, record}: Entry<Kind>) {
  const {tool, Result, glance, facts}: RecordView<Kind> = recordViews[kind];
  return {
    tool,
    result: () => <Result record={record} />,
    glance: (wording: Wording) => glance(record, wording),
    facts: (wording: Wording) => facts(record, wording),
  };
}
