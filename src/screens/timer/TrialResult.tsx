import type {PropsWithChildren} from 'react';
import {Notice} from '../../components/Notice';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import type {MeasuredTrial} from '../../tasks/start/sequence';
import {BandScale} from './BandScale';
import {TrialDial} from './dials';
import {TraceGraph} from './TraceGraph';

/** Its children stand above the graph. */
export function TrialResult({
  record: trial,
  children,
}: PropsWithChildren<{record: MeasuredTrial}>) {
  const {t, format} = useLanguage();
  return (
    <>
      <TrialDial trial={trial} />
      {trial.reason && (
        <Notice
          look={trial.state === 'false_start' ? 'danger' : 'caution'}
          message={t(`timer.reasons.${trial.reason}`)}
        />
      )}
      {trial.state === 'no_motion' && (
        <Notice look="info" message={t('timer.noMotionHint')} />
      )}
      {trial.reactionMs !== null && <BandScale reactionMs={trial.reactionMs} />}
      {children}
      <TraceGraph trial={trial} />
      {trial.sampleRateHz !== undefined && (
        <Caption centered>
          {t('timer.rate', {
            rate: format.unit(format.number(trial.sampleRateHz), 'hz'),
          })}
        </Caption>
      )}
    </>
  );
}
