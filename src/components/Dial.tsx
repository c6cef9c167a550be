import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';
import {space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';

const SIZE = 240;
const RING = 12;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - RING) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface Props {
  /** How much of the ring is filled, 0 to 1. */
  share?: number;
  tone?: Tone;
}

export function Dial({
  share = 0,
  tone = 'action',
  children,
}: PropsWithChildren<Props>) {
  const {colors, largeText} = useTheme();

  // Large text does not fit a circle, so the ring becomes a frame that grows.
  if (largeText) {
    const borderColor = share > 0 ? colors[tone] : colors.track;
    return (
      <View
        testID="dial"
        style={[
          styles.face,
          styles.frame,
          {borderColor, backgroundColor: colors.card},
        ]}>
        {children}
      </View>
    );
  }

  const ring = {cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: RING};
  return (
    <View testID="dial" style={styles.dial}>
      <Svg width={SIZE} height={SIZE} aria-hidden>
        <Circle {...ring} stroke={colors.track} fill={colors.card} />
        {share > 0 && (
          <Circle
            {...ring}
            fill="none"
            stroke={colors[tone]}
            strokeLinecap="round"
            strokeDasharray={[
              CIRCUMFERENCE * Math.min(share, 1),
              CIRCUMFERENCE,
            ]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.face]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {width: SIZE, height: SIZE, alignSelf: 'center'},
  face: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xl,
  },
  frame: {borderWidth: RING, borderRadius: 48, padding: space.md},
});
