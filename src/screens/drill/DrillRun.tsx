import {useState} from 'react';
import {Button, IconButton} from '../../components/Button';
import {ConfirmDialog} from '../../components/ConfirmDialog';
import {Body, Frame, Pinned} from '../../components/Frame';
import {Middle, Row} from '../../components/layout';
import {Notice} from '../../components/Notice';
import {Text} from '../../components/Text';
import {useWrite} from '../../components/Toasts';
import {UnsavedGuard} from '../../components/UnsavedGuard';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAthleteName} from '../../contexts/LogbookContext';
import type {Drill} from '../../tasks/documents';
import {athleteAt, turnCount} from '../../tasks/drill/turns';
import {DeviceNotices} from '../timer/DeviceNotices';
import {PhaseDial, WordDial} from '../timer/dials';
import {FreshResult} from '../timer/FreshResult';
import {RunningView} from '../timer/RunningView';
import {useDeviceStatus} from '../timer/useDeviceStatus';
import {DrillControls} from './DrillControls';
import {NextUp} from './NextUp';
import {useDrillRunner} from './useDrillRunner';

export function DrillRun({drill, onEnd}: {drill: Drill; onEnd(): void}) {
  const {t} = useLanguage();
  const write = useWrite();
  const status = useDeviceStatus();
  const {runner, ...state} = useDrillRunner(drill);
  const {stage, turn, last} = state;
  const lastName = useAthleteName(last && athleteAt(drill, last.turn));
  const [ending, setEnding] = useState(false);
  const complete = turn >= turnCount(drill);

  if (stage.name === 'starting') {
    return (
      <Frame title={t('drill.title')}>
        <RunningView
          onCancel={() => runner.pause('cancelled')}
          footer={<NextUp drill={drill} {...state} />}>
          <DeviceNotices status={status} />
          <PhaseDial phase={stage.phase} />
        </RunningView>
      </Frame>
    );
  }

  const unsaved = stage.name === 'unsaved';
  const busy = unsaved || stage.name === 'saving';
  return (
    <Frame
      title={t('drill.title')}
      action={
        !complete && (
          <IconButton
            icon="flag-checkered"
            label={t('drill.end')}
            disabled={busy}
            onPress={() => {
              runner.pause('cancelled');
              setEnding(true);
            }}
          />
        )
      }>
      <Body>
        {stage.name === 'paused' && stage.cause !== 'cancelled' && (
          <Notice message={t(`timer.aborted.${stage.cause}`)} />
        )}
        {last?.trial?.state !== 'suppressed' && (
          <DeviceNotices status={status} />
        )}
        {last && (
          <Row>
            <Text variant="heading" grow numberOfLines={2}>
              {last.trial ? lastName : t('drill.skipped', {name: lastName})}
            </Text>
            <Button
              look="secondary"
              icon="rotate-left"
              label={t('common.undo')}
              disabled={busy}
              onPress={() => write(runner.undo())}
            />
          </Row>
        )}
        {last?.trial?.reason === 'left_early' && (
          <Notice look="info" message={t('drill.redoHint')} />
        )}
        {last?.trial ? (
          <FreshResult trial={last.trial} athleteId={last.trial.athleteId} />
        ) : (
          <Middle>
            <WordDial
              icon="person-running"
              title={t('timer.ready')}
              hint={t('timer.layPhone')}
            />
          </Middle>
        )}
      </Body>
      <Pinned>
        {!unsaved && <NextUp drill={drill} {...state} />}
        <DrillControls
          {...state}
          runner={runner}
          complete={complete}
          onEnd={onEnd}
        />
      </Pinned>
      {ending && (
        <ConfirmDialog
          title={t('drill.end')}
          message={t('drill.endMessage')}
          onCancel={() => setEnding(false)}>
          <Button
            label={t('drill.end')}
            onPress={() => {
              setEnding(false);
              onEnd();
            }}
          />
        </ConfirmDialog>
      )}
      <UnsavedGuard unsaved={unsaved} />
    </Frame>
  );
}
