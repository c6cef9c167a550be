import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {useSurface} from './Card';
import {Icon, type IconName} from './Icon';
import {Fill} from './layout';
import {Caption, Text} from './Text';
import {Touch, type TouchProps} from './Touch';

interface Props extends TouchProps {
  title: string;
  hint?: string;
  icon?: IconName;
  /** The row's result, at a glance. */
  figure?: string;
  figureTone?: Tone;
  trailing?: ReactNode;
  ground?: 'row' | 'card';
}

export function ListRow({
  title,
  hint,
  icon,
  figure,
  figureTone,
  trailing = !figure && <Icon name="chevron-right" size={14} tone="muted" />,
  ground = 'row',
  ...rest
}: Props) {
  const {colors, largeText} = useTheme();
  const result = figure && (
    <Text variant="heading" tone={figureTone} style={styles.figure}>
      {figure}
    </Text>
  );
  return (
    <Touch style={[useSurface(ground), styles.row]} {...rest}>
      {icon && !largeText && (
        <View style={[styles.disc, {backgroundColor: colors.track}]}>
          <Icon name={icon} size={15} tone="action" />
        </View>
      )}
      <Fill style={styles.words}>
        <Text variant="strong">{title}</Text>
        {hint && <Caption>{hint}</Caption>}
        {largeText && result}
      </Fill>
      {!largeText && result}
      {trailing}
    </Touch>
  );
}

/** One option of a list, with a tick when it is chosen. */
export function ChoiceRow({chosen, ...rest}: Props & {chosen: boolean}) {
  const {colors} = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={chosen}
      trailing={
        chosen ? (
          <Icon name="circle-check" size={TICK} tone="action" />
        ) : (
          <View style={[styles.unticked, {borderColor: colors.outline}]} />
        )
      }
      {...rest}
    />
  );
}

const TICK = 22;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: 10,
  },
  words: {gap: 2},
  figure: {flexShrink: 0},
  disc: {
    width: 36,
    height: 36,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  unticked: {
    width: TICK,
    height: TICK,
    borderWidth: 2,
    borderRadius: radius.round,
  },
});
