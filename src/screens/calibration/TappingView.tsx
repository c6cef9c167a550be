import {TAPS_NEEDED} from '../../athletics/taps';
import {useLanguage} from '../../contexts/LanguageContext';
import type {CalibrationProgress} from '../../tasks/start/calibration';
import {NumberDial, WordDial} from '../timer/dials';
import {RunningView} from '../timer/RunningView';
import {TapSamples} from './TapSamples';

interface Props {
  progress: CalibrationProgress;
  onCancel(): void;
}

export function TappingView({progress, onCancel}: Props) {
  const {t} = useLanguage();
  const {countIn, samples, lastTap} = progress;
  return (
    <RunningView onCancel={onCancel} footer={<TapSamples samples={samples} />}>
      {countIn > 0 ? (
        <NumberDial value={countIn} hint={t('calibration.listen')} />
      ) : (
        <WordDial
          icon="hand-pointer"
          title={t('calibration.tapNow')}
          hint={t(`calibration.lastTap.${lastTap ?? 'accepted'}`)}
          share={samples.length / TAPS_NEEDED}
        />
      )}
    </RunningView>
  );
}
