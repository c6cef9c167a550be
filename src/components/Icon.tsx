import {
  FontAwesomeFreeSolid,
  type FontAwesomeFreeSolidIconName,
} from '@react-native-vector-icons/fontawesome-free-solid/static';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import type {Tone} from '../theme/palettes';

export type IconName = FontAwesomeFreeSolidIconName;

const DIRECTIONAL: readonly IconName[] = [
  'arrow-left',
  'chevron-left',
  'chevron-right',
  'forward-step',
];

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

export const Icon = memo(function ThemedIcon({
  name,
  size = 18,
  tone = 'text',
}: Props) {
  const {colors} = useTheme();
  const {direction} = useLanguage();
  const mirrored = direction === 'rtl' && DIRECTIONAL.includes(name);
  return (
    <FontAwesomeFreeSolid
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={mirrored && styles.mirrored}
    />
  );
});

const styles = StyleSheet.create({
  mirrored: {transform: [{scaleX: -1}]},
});
