import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Card} from './Card';
import {Text} from './Text';

export type Fact = readonly [label: string, value: string];

interface Props {
  title?: string;
  facts: readonly (Fact | false)[];
}

export function Facts({title, facts}: Props) {
  const {colors} = useTheme();
  return (
    <Card title={title} style={styles.card}>
      {facts
        .filter(fact => fact !== false)
        .map(([label, value]) => (
          <View
            accessible
            key={label}
            style={[styles.fact, {backgroundColor: colors.row}]}>
            <Text variant="note" tone="muted">
              {label}
            </Text>
            <Text variant="strong">{value}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 6},
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.inner,
  },
});
