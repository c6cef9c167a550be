import {StyleSheet, View, type ViewProps} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import type {Tone} from '../theme/palettes';
import {Heading} from './Text';

/** The style of anything that lies on the gradient like a card. */
export function useSurface(tone: Tone = 'card') {
  const {colors, lift} = useTheme();
  return [styles.surface, lift, {backgroundColor: colors[tone]}];
}

export function Card({
  title,
  style,
  children,
  ...rest
}: ViewProps & {title?: string}) {
  return (
    <View style={[useSurface(), styles.card, style]} {...rest}>
      {title && <Heading>{title}</Heading>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {borderRadius: radius.card},
  card: {padding: space.md, gap: space.sm},
});
