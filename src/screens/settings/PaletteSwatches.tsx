import {StyleSheet, View} from 'react-native';
import {Gradient} from '../../components/Gradient';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touch} from '../../components/Touch';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space} from '../../theme/metrics';
import {colorsOf, type Palette, PALETTES} from '../../theme/palettes';

interface Props {
  value: Palette;
  onChange(palette: Palette): void;
}

export function PaletteSwatches({value, onChange}: Props) {
  const {t} = useLanguage();
  const {scheme} = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.palette')}
      style={styles.swatches}>
      {PALETTES.map(palette => {
        const colors = colorsOf(palette, scheme);
        const chosen = palette === value;
        return (
          <Touch
            key={palette}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(palette)}
            style={[
              styles.swatch,
              {borderColor: chosen ? colors.action : colors.track},
            ]}>
            <Gradient colors={colors} />
            <View style={[styles.dot, {backgroundColor: colors.action}]}>
              {chosen && <Icon name="check" size={14} tone="onAction" />}
            </View>
            <Text variant="label" centered>
              {t(`settings.palettes.${palette}`)}
            </Text>
          </Touch>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  swatches: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  swatch: {
    flexGrow: 1,
    minWidth: '31%',
    gap: space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  dot: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
