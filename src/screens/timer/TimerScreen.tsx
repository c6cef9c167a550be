import {useDrawerStatus} from '@react-navigation/drawer';
import {useEffect, useState} from 'react';
import {AthleteCarousel} from '../../components/athletes/CurrentAthlete';
import {DiscardDialog} from '../../components/DiscardDialog';
import {Body, Frame, Pinned} from '../../components/Frame';
import {RoundButton, RoundButtons} from '../../components/RoundButton';
import {Text} from '../../components/Text';
import {useSave} from '../../components/useSave';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import {useCurrentAthlete} from '../../contexts/LogbookContext';
import {
  type MeasuredTrial,
  runStart,
  type StartPhase,
} from '../../tasks/start/sequence';
import {DeviceNotices} from './DeviceNotices';
import {PhaseDial} from './dials';
import {FreshResult} from './FreshResult';
import {ReadyView} from './ReadyView';
import {RunningView} from './RunningView';
import {useBackButton} from './useBackButton';
import {useDeviceStatus} from './useDeviceStatus';
import {useRun} from './useRun';
import {useStarter} from './useStarter';

export function TimerScreen() {
  const {t} = useLanguage();
  const device = useDevice();
  const status = useDeviceStatus();
  const starter = useStarter();
  const athlete = useCurrentAthlete();
  const run = useRun<StartPhase, {trial: MeasuredTrial}>();
  const {progress: phase, outcome, abort} = run;
  const {save, prompt} = useSave(
    {
      result: outcome ?? null,
      toEntry: ({trial}, {id, athleteId}) => ({
        kind: 'trial',
        record: {id, athleteId, ...trial},
      }),
    },
    run.dismiss,
  );

  // The menu would cover Cancel.
  const menuOpen = useDrawerStatus() === 'open';
  useEffect(() => {
    if (menuOpen) {
      abort('left_screen');
    }
  }, [menuOpen, abort]);

  // This is the root screen, where the back button would close the app.
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  useBackButton(phase !== undefined, () => abort('cancelled'));
  useBackButton(outcome !== undefined, () => setIsConfirmingDiscard(true));

  async function start() {
    const options = starter.options();
    const ended = await run.begin(
      {name: 'placing', secondsLeft: options.placementS},
      report => runStart(device, options, report),
    );
    if (ended) {
      starter.callOut(ended.trial);
    }
  }

  return (
    <Frame title={t('timer.title')} toolBar={!phase && !outcome}>
      {phase ? (
        <RunningView
          onCancel={() => abort('cancelled')}
          footer={
            athlete && (
              <Text variant="title" centered>
                {athlete.name}
              </Text>
            )
          }>
          <DeviceNotices status={status} />
          <PhaseDial phase={phase} />
        </RunningView>
      ) : (
        <AthleteCarousel />
      )}
      {!phase && !outcome && <ReadyView status={status} onStart={start} />}
      {outcome && (
        <>
          <Body>
            <FreshResult
              trial={outcome.trial}
              athleteId={athlete?.id ?? null}
            />
          </Body>
          <Pinned>
            <RoundButtons>
              <RoundButton
                tone="danger"
                icon="xmark"
                label={t('common.discard')}
                onPress={() => run.dismiss(outcome)}
              />
              <RoundButton
                icon="rotate-right"
                label={t('common.retry')}
                onPress={start}
              />
              <RoundButton
                tone="success"
                icon="check"
                label={t('common.save')}
                onPress={save}
              />
            </RoundButtons>
          </Pinned>
        </>
      )}
      {prompt}
      {outcome && isConfirmingDiscard && (
        <DiscardDialog
          onDiscard={() => run.dismiss(outcome)}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Frame>
  );
}
