import {StyleSheet, View} from 'react-native';
import {TAPS_NEEDED} from '../../athletics/taps';
import {Card} from '../../components/Card';
import {Caption, Text} from '../../components/Text';
import {NO_VALUE} from '../../contexts/format';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space} from '../../theme/metrics';

export function TapSamples({samples}: {samples: readonly number[]}) {
  const {t, format} = useLanguage();
  const {colors} = useTheme();
  return (
    <Card>
      <Caption>{t('calibration.taps')}</Caption>
      <View role="list" style={styles.slots}>
        {Array.from({length: TAPS_NEEDED}, (_, index) => {
          const ms = samples[index];
          return (
            <View
              key={index}
              role="listitem"
              style={[styles.slot, {backgroundColor: colors.row}]}>
              <Text
                variant="heading"
                tone={ms === undefined ? 'muted' : 'text'}>
                {ms === undefined ? NO_VALUE : format.number(ms)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  slots: {flexDirection: 'row', flexWrap: 'wrap', gap: 6},
  slot: {
    flexGrow: 1,
    minWidth: '18%',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.inner,
  },
});
