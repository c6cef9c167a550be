import type {TFunction} from 'i18next';
import {AccessibilityInfo} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAppSelector} from '../../state/store';
import {announce} from '../../tasks/start/announce';
import type {MeasuredTrial, StartOptions} from '../../tasks/start/sequence';
import {verdictOf} from './verdict';

export const useOffsetMs = () =>
  useAppSelector(state => state.calibration?.offsetMs ?? 0);

const resultInWords = (t: TFunction, trial: MeasuredTrial) =>
  trial.state === 'valid'
    ? t('voice.milliseconds', {count: trial.reactionMs ?? 0})
    : t(`timer.verdicts.${verdictOf(trial)}`);

/** The starter's part: the commands, the pauses, and calling out results. */
export function useStarter() {
  const device = useDevice();
  const language = useLanguage();
  const {spoken} = language;
  const offsetMs = useOffsetMs();
  const {placementS, marksS, randomHold, speakResult} = useAppSelector(
    state => state.preferences,
  );

  return {
    options: (calledName?: string): StartOptions => ({
      placementS,
      marksS,
      randomHold,
      offsetMs,
      lines: {
        intro: calledName ? spoken(() => calledName) : undefined,
        marks: spoken(t => t('voice.marks')),
        set: spoken(t => t('voice.set')),
      },
    }),
    callOut(trial: MeasuredTrial | null, then?: (t: TFunction) => string) {
      if (trial) {
        AccessibilityInfo.announceForAccessibility(
          resultInWords(language.t, trial),
        );
      }
      const result = speakResult && trial?.state !== 'suppressed' && trial;
      if (result || then) {
        const line = spoken(t =>
          [result && resultInWords(t, result), then?.(t)]
            .filter(Boolean)
            .join('. '),
        );
        announce(device, line);
      }
    },
  };
}
