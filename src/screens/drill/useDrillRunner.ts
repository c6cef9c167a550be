import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, useSyncExternalStore} from 'react';
import {useDevice} from '../../contexts/DeviceContext';
import {useLogbook} from '../../contexts/LogbookContext';
import {useAppDispatch} from '../../state/store';
import {storedDrill} from '../../state/storedValue';
import type {Drill} from '../../tasks/documents';
import {createDrillRunner} from '../../tasks/drill/runner';
import {athleteAt, turnCount} from '../../tasks/drill/turns';
import {useStarter} from '../timer/useStarter';

/** Runs a drill for as long as its screen is in front, with the screen awake. */
export function useDrillRunner(drill: Drill) {
  const device = useDevice();
  const logbook = useLogbook();
  const dispatch = useAppDispatch();
  // Its options and language cannot change without leaving this screen.
  const starter = useStarter();

  const [runner] = useState(() => {
    // A lone athlete knows who is next.
    const nameToCall = (athleteId: string | null) =>
      drill.athleteIds.length > 1
        ? logbook.getSnapshot().athletes.find(({id}) => id === athleteId)?.name
        : undefined;

    return createDrillRunner(drill, {
      device,
      logbook,
      saveTurn: turn => dispatch(storedDrill.save({...drill, turn})).unwrap(),
      startOptions: athleteId => starter.options(nameToCall(athleteId)),
      onSaveFailed: trial => starter.callOut(trial, t => t('save.failed')),
      onMovedOn(trial, nextTurn) {
        const name = nameToCall(athleteAt(drill, nextTurn));
        if (nextTurn >= turnCount(drill)) {
          starter.callOut(trial, t => t('drill.complete'));
        } else {
          starter.callOut(
            trial,
            name ? t => t('drill.next', {name}) : undefined,
          );
        }
      },
    });
  });

  useFocusEffect(
    useCallback(() => {
      const letSleep = device.system.keepAwake();
      return () => {
        runner.pause('left_screen');
        letSleep();
      };
    }, [device, runner]),
  );

  return {runner, ...useSyncExternalStore(runner.subscribe, runner.getState)};
}
