import {type PropsWithChildren, useState} from 'react';
import {StyleSheet, TextInput, type TextInputProps, View} from 'react-native';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space, TOUCH_TARGET, typeScale} from '../../theme/metrics';
import {Icon} from '../Icon';
import {Caption, Text} from '../Text';
import {useAnnouncement} from '../useAnnouncement';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: React.Ref<TextInput>;
}

/** The white box to type in; its children stand at its end. */
function Input({label, invalid, children, onBlur, style, ...rest}: InputProps) {
  const {colors, scheme} = useTheme();
  const {direction} = useLanguage();
  const [focused, setFocused] = useState(false);
  const edge = focused ? colors.action : colors.outline;
  return (
    <View
      style={[
        styles.box,
        (focused || invalid) && styles.marked,
        rest.readOnly && styles.disabled,
        {
          backgroundColor: colors.card,
          borderColor: invalid ? colors.danger : edge,
          outlineColor: invalid ? colors.danger : edge,
        },
      ]}>
      <TextInput
        aria-label={label}
        aria-disabled={rest.readOnly}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        keyboardAppearance={scheme}
        placeholderTextColor={colors.muted}
        underlineColorAndroid="transparent"
        onFocus={() => setFocused(true)}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          !rest.value && styles.empty,
          direction === 'rtl' && styles.rightAligned,
          {color: colors.text},
          style,
        ]}
        {...rest}
      />
      {children}
    </View>
  );
}

export function FieldError({children: message}: {children: string}) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}

/** The visible label; the control under it names itself to screen readers. */
export const Labelled = ({
  label,
  children,
}: PropsWithChildren<{label: string}>) => (
  <View style={styles.field}>
    <Caption aria-hidden>{label}</Caption>
    {children}
  </View>
);

export interface FieldProps extends InputProps {
  error?: string;
}

export function Field({error, ...input}: FieldProps) {
  return (
    <Labelled label={input.label}>
      <Input invalid={Boolean(error)} {...input} />
      {error && <FieldError>{error}</FieldError>}
    </Labelled>
  );
}

export function SearchField(props: Pick<InputProps, 'value' | 'onChangeText'>) {
  const {t} = useLanguage();
  return (
    <Input
      role="searchbox"
      label={t('common.search')}
      placeholder={t('common.search')}
      {...props}>
      <View style={styles.searchIcon}>
        <Icon name="magnifying-glass" size={16} tone="muted" />
      </View>
    </Input>
  );
}

const styles = StyleSheet.create({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.card,
  },
  marked: {outlineWidth: 1, outlineStyle: 'solid'},
  disabled: {opacity: 0.45},
  input: {
    ...typeScale.input,
    fontVariant: ['tabular-nums'],
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: 0,
    // The box around it shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  empty: typeScale.body,
  // Unlike Text, TextInput does not mirror its alignment in an RTL layout.
  rightAligned: {textAlign: 'right'},
  searchIcon: {paddingHorizontal: space.md},
});
