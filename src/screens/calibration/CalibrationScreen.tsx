import {useState} from 'react';
import {COUNT_IN_BEATS, OFFSET_MS} from '../../athletics/taps';
import {Button} from '../../components/Button';
import {SliderCard} from '../../components/form/Slider';
import {Body, Frame, Pinned} from '../../components/Frame';
import {Pairs} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Caption} from '../../components/Text';
import {showToast, useWrite} from '../../components/Toasts';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAppDispatch, useAppSelector} from '../../state/store';
import {storedCalibration} from '../../state/storedValue';
import type {Calibration} from '../../tasks/documents';
import {
  type CalibrationOutcome,
  type CalibrationProgress,
  runCalibration,
} from '../../tasks/start/calibration';
import type {Aborted} from '../../tasks/start/run';
import {DeviceNotices} from '../timer/DeviceNotices';
import {NumberDial} from '../timer/dials';
import {useDeviceStatus} from '../timer/useDeviceStatus';
import {useRun} from '../timer/useRun';
import {TappingView} from './TappingView';
import {TapSamples} from './TapSamples';

type Offset = Pick<Calibration, 'offsetMs' | 'samples'>;

const UNCALIBRATED: Offset = {offsetMs: 0, samples: []};

export function CalibrationScreen() {
  const {t, format} = useLanguage();
  const device = useDevice();
  const status = useDeviceStatus();
  const dispatch = useAppDispatch();
  const write = useWrite();
  const saved = useAppSelector(state => state.calibration);
  const [draft, setDraft] = useState<Offset | null>(null);
  const {progress, outcome, ...run} = useRun<
    CalibrationProgress,
    Exclude<CalibrationOutcome, Aborted>
  >();
  const {offsetMs, samples} = draft ?? saved ?? UNCALIBRATED;
  const verdict = outcome && 'verdict' in outcome ? outcome.verdict : null;

  async function tap() {
    const ended = await run.begin(
      {countIn: COUNT_IN_BEATS, samples: [], lastTap: null, earlyTaps: 0},
      report => runCalibration(device, report),
    );
    if (ended && 'offsetMs' in ended && ended.verdict !== 'refused') {
      setDraft(ended);
    }
  }

  function replaceDraft(next: Offset | null) {
    setDraft(next);
    if (outcome) {
      run.dismiss(outcome);
    }
  }

  async function store(calibration: Calibration | null) {
    if (await write(dispatch(storedCalibration.save(calibration)).unwrap())) {
      replaceDraft(null);
      showToast('success', t('save.done'));
    }
  }

  const tapAction = {
    label: outcome ? t('common.redo') : t('timer.start'),
    onPress: tap,
  };
  const saveAction = {
    label: t('common.save'),
    disabled: !draft,
    onPress() {
      const updatedAt = new Date().toISOString();
      store({id: 'device', offsetMs, samples, updatedAt});
    },
  };
  const isTrusted = !verdict || verdict === 'good' || verdict === 'no_delay';
  const [first, second] =
    draft && isTrusted ? [saveAction, tapAction] : [tapAction, saveAction];

  if (progress) {
    return (
      <Frame title={t('calibration.title')}>
        <TappingView
          progress={progress}
          onCancel={() => run.abort('cancelled')}
        />
      </Frame>
    );
  }
  return (
    <Frame title={t('calibration.title')}>
      <Body>
        {outcome && 'untimed' in outcome ? (
          <Notice
            look="danger"
            message={t(`timer.reasons.${outcome.untimed}`)}
          />
        ) : (
          <DeviceNotices status={status} />
        )}
        <Notice
          look={isTrusted ? 'info' : 'caution'}
          message={
            verdict
              ? t(`calibration.verdicts.${verdict}`)
              : t('calibration.how')
          }
        />
        <NumberDial
          value={offsetMs}
          hint={t('units.ms')}
          share={Math.abs(offsetMs) / OFFSET_MS.max}>
          {samples.length > 0 && verdict !== 'no_delay' && (
            <Caption centered>{t('stats.median')}</Caption>
          )}
        </NumberDial>
        {samples.length > 0 && <TapSamples samples={samples} />}
        <SliderCard
          label={t('calibration.offset')}
          hint={t('calibration.offsetHint')}
          range={OFFSET_MS}
          value={offsetMs}
          valueText={format.ms(offsetMs)}
          onChange={ms => replaceDraft({offsetMs: ms, samples: []})}
        />
      </Body>
      <Pinned>
        <Button {...first} />
        <Pairs>
          <Button
            look="secondary"
            label={t('calibration.reset')}
            disabled={!saved && !draft}
            onPress={() => store(null)}
          />
          <Button look="secondary" {...second} />
        </Pairs>
      </Pinned>
      <UnsavedGuard unsaved={draft !== null} />
    </Frame>
  );
}
