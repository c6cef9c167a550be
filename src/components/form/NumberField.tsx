import {memo, useRef} from 'react';
import {StyleSheet, type TextInput, View} from 'react-native';
import {toAsciiNumber} from '../../athletics/typedText';
import type {Unit} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius} from '../../theme/metrics';
import {Caption, Text} from '../Text';
import {Touch} from '../Touch';
import {Field, type FieldProps} from './Field';

/** The keys that a phone's number pad lacks. */
const extraKeys = {
  colon: {
    glyph: ':',
    press: (text: string, fromEnd: number) => {
      const caret = Math.max(0, text.length - fromEnd);
      return `${text.slice(0, caret)}:${text.slice(caret)}`;
    },
  },
  sign: {
    glyph: '±',
    press: (text: string) => {
      const typed = toAsciiNumber(text);
      const size = typed.replace(/^[+-]/, '');
      return typed.startsWith('-') ? size : `−${size}`;
    },
  },
};

interface Props extends FieldProps {
  value: string;
  onChangeText(text: string): void;
  unit?: Unit;
  extraKey?: keyof typeof extraKeys;
}

export const NumberField = memo(function NumericField({
  unit,
  extraKey,
  ...field
}: Props) {
  const {t} = useLanguage();
  const {colors} = useTheme();
  const input = useRef<TextInput>(null);
  const caret = useRef({text: '', fromEnd: 0});

  function press(key: keyof typeof extraKeys) {
    const {text, fromEnd} = caret.current;
    field.onChangeText(
      extraKeys[key].press(field.value, text === field.value ? fromEnd : 0),
    );
    input.current?.focus();
  }

  return (
    <Field
      ref={input}
      inputMode="decimal"
      inputAccessoryViewButtonLabel={t('common.close')}
      onSelectionChange={({nativeEvent: {selection}}) => {
        const fromEnd = Math.max(0, field.value.length - selection.end);
        caret.current = {text: field.value, fromEnd};
      }}
      style={styles.input}
      {...field}>
      {extraKey ? (
        <Touch
          aria-label={t(`input.keys.${extraKey}`)}
          disabled={field.readOnly}
          onPress={() => press(extraKey)}>
          <View style={[styles.key, {backgroundColor: colors.track}]}>
            <Text variant="heading" tone="action">
              {extraKeys[extraKey].glyph}
            </Text>
          </View>
        </Touch>
      ) : (
        unit && <Caption style={styles.unit}>{t(`units.${unit}`)}</Caption>
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  input: {writingDirection: 'ltr'},
  unit: {paddingHorizontal: 10, flexShrink: 0},
  key: {
    minWidth: 36,
    minHeight: 36,
    borderRadius: radius.inner,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
