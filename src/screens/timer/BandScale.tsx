import {StyleSheet, View} from 'react-native';
import {clamp} from '../../athletics/range';
import {bandOf, ELITE_MS} from '../../athletics/reaction';
import {Bar} from '../../components/Bar';
import {Card} from '../../components/Card';
import {Directed} from '../../components/layout';
import {Caption} from '../../components/Text';
import {useLanguage} from '../../contexts/LanguageContext';
import {useTheme} from '../../contexts/ThemeContext';
import {radius, space} from '../../theme/metrics';
import {verdictLooks} from './verdict';

const BANDS = [
  {band: 'false_start', min: 0, max: ELITE_MS.min},
  {band: 'elite', ...ELITE_MS},
  {band: 'slow', min: ELITE_MS.max, max: 300},
] as const;

const MARKER = 18;

/** Where a reaction lies among the three bands. */
export function BandScale({reactionMs}: {reactionMs: number}) {
  const {t, format} = useLanguage();
  const {colors, largeText} = useTheme();
  const [from, to] = [format.number(ELITE_MS.min), format.number(ELITE_MS.max)];
  const labels = {
    false_start: t('timer.below', {ms: from}),
    elite: format.range(from, to),
    slow: t('timer.above', {ms: to}),
  };

  return (
    <Card>
      <Directed
        direction="ltr"
        style={[styles.scale, !largeText && styles.across]}>
        {BANDS.map(({band, min, max}) => {
          const along = (clamp(reactionMs, {min, max}) - min) / (max - min);
          return (
            <View key={band} style={[styles.band, !largeText && styles.third]}>
              <Bar tone={verdictLooks[band].tone} />
              <Caption centered>{labels[band]}</Caption>
              {band === bandOf(reactionMs) && (
                <View style={styles.rail}>
                  <View style={{flex: along}} />
                  <View
                    style={[
                      styles.marker,
                      {borderColor: colors.text, backgroundColor: colors.card},
                    ]}
                  />
                  <View style={{flex: 1 - along}} />
                </View>
              )}
            </View>
          );
        })}
      </Directed>
    </Card>
  );
}

const styles = StyleSheet.create({
  scale: {columnGap: 3, rowGap: space.md, paddingTop: space.xs},
  across: {flexDirection: 'row'},
  band: {gap: space.sm},
  third: {flex: 1},
  rail: {position: 'absolute', top: -5, width: '100%', flexDirection: 'row'},
  marker: {
    width: MARKER,
    height: MARKER,
    borderWidth: 3,
    borderRadius: radius.round,
  },
});
