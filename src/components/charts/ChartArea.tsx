import {type ReactNode, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../contexts/ThemeContext';
import {fonts, radius, space} from '../../theme/metrics';
import type {Tone} from '../../theme/palettes';
import {Directed, Row} from '../layout';
import {Caption} from '../Text';

/** What a card leaves on the smallest phone; used until it has been measured. */
const NARROWEST = 264;

export const tickFont = {fontFamily: fonts.regular, fontSize: 12};

export interface ChartAreaProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  legend: readonly (readonly [Tone, string])[];
}

/** Gives a chart its width, and keeps it left to right in every language. */
export function ChartArea({
  label,
  height,
  legend,
  children,
}: ChartAreaProps & {children(width: number): ReactNode}) {
  const {colors} = useTheme();
  const [width, setWidth] = useState(NARROWEST);
  return (
    <View>
      <Directed
        accessible
        role="img"
        aria-label={label}
        direction="ltr"
        style={{height}}
        onLayout={({nativeEvent: {layout}}) =>
          layout.width > 0 && setWidth(layout.width)
        }>
        <View aria-hidden>{children(width)}</View>
      </Directed>
      <Row aria-hidden style={styles.legend}>
        {legend.map(([tone, name]) => (
          <Row key={name} style={styles.entry}>
            <View style={[styles.swatch, {backgroundColor: colors[tone]}]} />
            <Caption>{name}</Caption>
          </Row>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {justifyContent: 'center', flexWrap: 'wrap', rowGap: space.xs},
  entry: {gap: 6, maxWidth: '100%'},
  swatch: {width: 10, height: 10, borderRadius: radius.round},
});
