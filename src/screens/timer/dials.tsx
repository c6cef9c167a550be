import type {PropsWithChildren} from 'react';
import {StyleSheet} from 'react-native';
import {Badge} from '../../components/Badge';
import {Dial} from '../../components/Dial';
import {Icon, type IconName} from '../../components/Icon';
import {Caption, Text} from '../../components/Text';
import {NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useAppSelector} from '../../state/store';
import type {MeasuredTrial, StartPhase} from '../../tasks/start/sequence';
import type {Tone} from '../../theme/palettes';
import {verdictLooks, verdictOf} from './verdict';

const FULL_RING_MS = 400;

interface Face {
  hint?: string;
  share?: number;
  tone?: Tone;
}

const Hint = ({children}: PropsWithChildren) => (
  <Caption centered style={styles.hint}>
    {children}
  </Caption>
);

export function WordDial({
  icon,
  title,
  hint,
  ...ring
}: Face & {icon: IconName; title: string}) {
  return (
    <Dial {...ring}>
      <Icon name={icon} size={44} tone="action" />
      <Text variant={hint ? 'title' : 'display'} centered style={styles.title}>
        {title}
      </Text>
      {hint && <Hint>{hint}</Hint>}
    </Dial>
  );
}

export function NumberDial({
  value,
  hint,
  children,
  ...ring
}: PropsWithChildren<Face & {value: number | null}>) {
  const {format} = useLanguage();
  const isLong = value !== null && value >= 1000;
  return (
    <Dial {...ring}>
      <Text variant={isLong ? 'figure' : 'dial'} testID="figure">
        {value === null ? NO_VALUE : format.number(value)}
      </Text>
      {hint && <Hint>{hint}</Hint>}
      {children}
    </Dial>
  );
}

export function PhaseDial({phase}: {phase: StartPhase}) {
  const {t} = useLanguage();
  const placementS = useAppSelector(state => state.preferences.placementS);
  switch (phase.name) {
    case 'placing':
      return (
        <NumberDial
          value={phase.secondsLeft}
          share={phase.secondsLeft / placementS}
          hint={t('timer.layPhone')}
        />
      );
    case 'marks':
      return <WordDial icon="shoe-prints" title={t('voice.marks')} share={1} />;
    case 'set':
      // The ring stands still: a moving one would give the tone away.
      return (
        <WordDial icon="hand" title={t('voice.set')} share={1} tone="accent" />
      );
    default:
      return (
        <WordDial
          icon="person-running"
          title={t('timer.go')}
          share={1}
          tone="success"
        />
      );
  }
}

export function TrialDial({trial}: {trial: MeasuredTrial}) {
  const {t} = useLanguage();
  const verdict = verdictOf(trial);
  const look = verdictLooks[verdict];
  const {reactionMs} = trial;
  return (
    <NumberDial
      value={reactionMs}
      hint={reactionMs === null ? undefined : t('units.ms')}
      tone={look.tone}
      share={verdict === 'false_start' ? 1 : (reactionMs ?? 0) / FULL_RING_MS}>
      <Badge {...look} label={t(`timer.verdicts.${verdict}`)} />
    </NumberDial>
  );
}

const styles = StyleSheet.create({
  // The padding keeps each line inside the ring at its vertical offset.
  title: {paddingHorizontal: 6},
  hint: {paddingHorizontal: 16},
});
