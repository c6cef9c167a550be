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
  /** Starts at the leading edge, as the first column does. */
  leading?: boolean;
  renderCell(item: Item): ReactNode;
}

interface Props<Item> {
  columns: readonly Column<Item>[];
  items: readonly Item[];
}

export function Table<Item>({columns, items}: Props<Item>) {
  const {colors, fontScale, largeText} = useTheme();
  const tinted = [styles.row, {backgroundColor: colors.row}];
  const cellStyles = columns.map(({flex = 1, leading}, columnIndex) => [
    styles.cell,
    columnIndex > 0 && !leading && styles.alignEnd,
    {flex},
  ]);

  const table = (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        {columns.map(({title}, columnIndex) => (
          <View
            key={columnIndex}
            role="columnheader"
            style={cellStyles[columnIndex]}>
            <Caption>{title}</Caption>
          </View>
        ))}
      </View>
      {items.map((item, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="row"
          style={rowIndex % 2 === 0 ? tinted : styles.row}>
          {columns.map(({renderCell}, columnIndex) => {
            const content = renderCell(item);
            return (
              <View
                key={columnIndex}
                role="cell"
                style={cellStyles[columnIndex]}>
                {typeof content === 'string' ? (
                  <Text variant="note">{content}</Text>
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
  cell: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  alignEnd: {justifyContent: 'flex-end'},
});
