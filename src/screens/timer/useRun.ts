import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef, useState} from 'react';
import {showToast} from '../../components/Toasts';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import type {AbortCause, Aborted, Running} from '../../tasks/start/run';

type Stage<Progress, Outcome> = {progress?: Progress; outcome?: Outcome};

const isAborted = (ended: object): ended is Aborted => 'aborted' in ended;

/** Holds one start or calibration at a time, and ends it with its screen. */
export function useRun<Progress, Outcome extends object>() {
  const {t} = useLanguage();
  const {voice} = useDevice();
  const running = useRef<Running<Outcome | Aborted> | null>(null);
  const [stage, setStage] = useState<Stage<Progress, Outcome>>({});

  const abort = useCallback(
    (cause: AbortCause) => running.current?.abort(cause),
    [],
  );
  useFocusEffect(useCallback(() => () => abort('left_screen'), [abort]));

  async function begin(
    first: Progress,
    run: (report: (progress: Progress) => void) => Running<Outcome | Aborted>,
  ) {
    if (running.current) {
      return null;
    }
    voice.stop();
    setStage({progress: first});
    running.current = run(progress => setStage({progress}));
    const outcome = await running.current.outcome;
    running.current = null;
    if (!isAborted(outcome)) {
      setStage({outcome});
      return outcome;
    }
    setStage({});
    if (outcome.aborted !== 'cancelled') {
      showToast('error', t(`timer.aborted.${outcome.aborted}`));
    }
    return null;
  }

  return {
    ...stage,
    begin,
    abort,
    /** Does nothing if another run has taken that outcome's place. */
    dismiss: (outcome: Outcome) =>
      setStage(now => (now.outcome === outcome ? {} : now)),
  };
}
