import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {space} from '../theme/metrics';

export const Row = ({style, ...rest}: ViewProps) => (
  <View style={[styles.row, style]} {...rest} />
);

/** Takes the room that its siblings leave. */
export const Fill = ({style, ...rest}: ViewProps) => (
  <View style={[styles.fill, style]} {...rest} />
);

/** Stands halfway down whatever height is left. */
export const Middle = ({children}: PropsWithChildren) => (
  <View style={styles.middle}>{children}</View>
);

/** Columns, equal unless given shares, and stacked when the text is large. */
export function Columns({
  shares,
  children,
}: PropsWithChildren<{shares?: readonly number[]}>) {
  const {largeText} = useTheme();
  return (
    <View style={[styles.spaced, !largeText && styles.across]}>
      {Children.map(children, (child, index) => (
        <View style={!largeText && {flex: shares?.[index] ?? 1}}>{child}</View>
      ))}
    </View>
  );
}

/**
 * Two children per row if their text fits, otherwise one. The columns are equal
 * unless `fitContent` is set, which lets a long child share a row with a short one.
 */
export function Pairs({
  fitContent,
  children,
}: PropsWithChildren<{fitContent?: boolean}>) {
  const cellStyle = [styles.half, fitContent && styles.fitContent];
  return (
    <View style={styles.pairs}>
      {Children.map(
        children,
        child => child && <View style={cellStyle}>{child}</View>,
      )}
    </View>
  );
}

/** Lays its content out in one direction, whatever surrounds it. */
export const Directed = ({
  direction,
  style,
  ...rest
}: ViewProps & {direction: 'ltr' | 'rtl'}) => (
  <View style={[{direction}, style]} {...rest} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  fill: {flex: 1},
  middle: {flexGrow: 1, justifyContent: 'center', gap: space.lg},
  spaced: {gap: 10},
  across: {flexDirection: 'row'},
  pairs: {flexDirection: 'row', flexWrap: 'wrap', margin: -5},
  half: {flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', padding: 5},
  fitContent: {minWidth: '34%'},
});
