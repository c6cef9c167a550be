import {Picker} from '@react-native-picker/picker';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space, TOUCH_TARGET, typeScale} from '../../theme/metrics';
import type {ChoiceProps} from '../Segmented';
import {Labelled} from './Field';

/** The system's own picker: a menu on Android, a wheel on iOS. */
export function Select<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const {colors} = useTheme();
  const ink = {color: colors.text, backgroundColor: colors.card};
  return (
    <Labelled label={label}>
      <View
        style={[
          styles.box,
          {borderColor: colors.outline, backgroundColor: colors.card},
        ]}>
        <Picker
          aria-label={label}
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={value}
          onValueChange={chosen => onChange(chosen)}
          dropdownIconColor={colors.text}
          itemStyle={[styles.wheel, ink]}
          style={[styles.picker, ink]}>
          {choices.map(choice => (
            <Picker.Item key={choice.value} {...choice} style={ink} />
          ))}
        </Picker>
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1,
    borderRadius: radius.card,
    paddingHorizontal: space.sm,
    overflow: 'hidden',
  },
  picker: {...typeScale.strong, minHeight: TOUCH_TARGET, borderWidth: 0},
  wheel: {...typeScale.input, height: 110},
});
