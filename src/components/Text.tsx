import {memo} from 'react';
import {
  Text as NativeText,
  Platform,
  StyleSheet,
  type TextProps,
} from 'react-native';
import {useLanguage} from '../contexts/LanguageContext';
import {useTheme} from '../contexts/ThemeContext';
import {FIXED_FROM_SIZE, typeScale} from '../theme/metrics';
import type {Tone} from '../theme/palettes';

export type TextVariant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

/** Memoized, because most labels are unchanged when a form re-renders. */
export const Text = memo(function ThemedText({
  variant = 'body',
  tone = 'text',
  centered,
  grow,
  style,
  ...rest
}: Props) {
  const {colors} = useTheme();
  const {direction} = useLanguage();
  return (
    <NativeText
      allowFontScaling={typeScale[variant].fontSize < FIXED_FROM_SIZE}
      style={[
        styles.text,
        // Tabular Inter widens hyphens too, so plain words go without it.
        /\d/.test(String(rest.children)) && styles.tabular,
        styles[variant],
        centered && styles.centered,
        grow && styles.grow,
        {color: colors[tone], writingDirection: direction},
        style,
      ]}
      {...rest}
    />
  );
});

export const Heading = (props: Props) => (
  <Text role="heading" variant="heading" {...props} />
);

export const Caption = (props: Props) => (
  <Text variant="caption" tone="muted" {...props} />
);

const styles = StyleSheet.create({
  ...typeScale,
  text: {
    flexShrink: 1,
    minWidth: 0,
    maxWidth: '100%',
    // iOS mirrors text in an RTL layout only if textAlign is set.
    textAlign: Platform.select({ios: 'left'}),
  },
  tabular: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
  grow: {flex: 1},
});
