import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {SEXES, type Sex} from '../athletics/types';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Text} from './Text';
import {Touch} from './Touch';

export interface Choice<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function Segmented<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const {colors} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, {backgroundColor: colors.track}]}>
      {choices.map(choice => {
        const chosen = choice.value === value;
        return (
          <Touch
            key={choice.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={[
              styles.segment,
              choices.length === 2 && styles.half,
              {borderColor: colors.track},
              chosen && {backgroundColor: colors.action},
            ]}>
            <Text variant="label" tone={chosen ? 'onAction' : 'text'} centered>
              {choice.label}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

export const SexSwitch = memo(function SexSegments(
  props: Pick<ChoiceProps<Sex>, 'value' | 'onChange'>,
) {
  const {t} = useLanguage();
  return (
    <Segmented
      label={t('sex.label')}
      choices={SEXES.map(value => ({value, label: t(`sex.${value}`)}))}
      {...props}
    />
  );
});

const styles = StyleSheet.create({
  track: {flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.card},
  half: {minWidth: '46%'},
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    borderWidth: 3,
    borderRadius: radius.card,
    paddingHorizontal: space.xs,
  },
});
