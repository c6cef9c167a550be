import type {ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Caption, Text} from './Text';

const WIDTH_PER_COLUMN = 64;

export interface Column<Item> {
  title: string;
  /** Its share of the width. */
  flex?: number;
  strong?: boolean;
  /** Starts at the leading edge, as the first column does. */
  leading?: boolean;
  cell(item: Item, index: number): ReactNode;
}

interface Props<Item> {
  columns: readonly Column<Item>[];
  items: readonly Item[];
}

export function Table<Item>({columns, items}: Props<Item>) {
  const {colors, fontScale, largeText} = useTheme();
  const cellStyles = columns.map(({flex = 1, leading}, index) => [
    index > 0 && !leading && styles.trailing,
    {flex},
  ]);
  const tinted = [styles.row, {backgroundColor: colors.row}];

  const table = (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        {columns.map(({title}, column) => (
          <View key={column} role="columnheader" style={cellStyles[column]}>
            <Caption>{title}</Caption>
          </View>
        ))}
      </View>
      {items.map((item, index) => (
        <View
          key={index}
          accessible
          role="row"
          style={index % 2 === 0 ? tinted : styles.row}>
          {columns.map(({cell, strong}, column) => {
            const content = cell(item, index);
            return (
              <View key={column} role="cell" style={cellStyles[column]}>
                {typeof content === 'string' ? (
                  <Text variant={strong ? 'strong' : 'note'}>{content}</Text>
                ) : (
                  content
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );

  if (!largeText) {
    return table;
  }
  const width = WIDTH_PER_COLUMN * columns.length * fontScale;
  return (
    <ScrollView
      horizontal
      tabIndex={0}
      contentContainerStyle={[styles.scrollContent, {width}]}>
      {table}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  table: {flexGrow: 1, flexShrink: 1},
  scrollContent: {flexGrow: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 6,
    borderRadius: radius.inner - space.xs,
  },
  trailing: {alignItems: 'flex-end'},
});
