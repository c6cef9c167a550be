import {memo, type ReactNode} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {radius, space} from '../theme/metrics';
import {Text} from './Text';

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

const CELL_TEXT_PROPS = {
  header: {variant: 'caption', tone: 'muted'},
  strong: {variant: 'strong'},
  plain: {variant: 'note'},
} as const;

interface CellProps {
  kind: keyof typeof CELL_TEXT_PROPS;
  flex: number;
  alignEnd: boolean;
  content: ReactNode;
}

/** Memoized, so that a keystroke re-renders only the cells whose text changes. */
const Cell = memo(function TableCell({
  kind,
  flex,
  alignEnd,
  content,
}: CellProps) {
  return (
    <View
      role={kind === 'header' ? 'columnheader' : 'cell'}
      style={[styles.cell, alignEnd && styles.alignEnd, {flex}]}>
      {typeof content === 'string' ? (
        <Text {...CELL_TEXT_PROPS[kind]}>{content}</Text>
      ) : (
        content
      )}
    </View>
  );
});

interface Props<Item> {
  columns: readonly Column<Item>[];
  items: readonly Item[];
}

export function Table<Item>({columns, items}: Props<Item>) {
  const {colors, fontScale, largeText} = useTheme();
  const tinted = [styles.row, {backgroundColor: colors.row}];
  const getCellLayout = (
    {flex = 1, leading}: Column<Item>,
    columnIndex: number,
  ) => ({
    flex,
    alignEnd: columnIndex > 0 && !leading,
  });

  const table = (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        {columns.map((column, columnIndex) => (
          <Cell
            key={columnIndex}
            kind="header"
            content={column.title}
            {...getCellLayout(column, columnIndex)}
          />
        ))}
      </View>
      {items.map((item, rowIndex) => (
        <View
          key={rowIndex}
          accessible
          role="row"
          style={rowIndex % 2 === 0 ? tinted : styles.row}>
          {columns.map((column, columnIndex) => (
            <Cell
              key={columnIndex}
              kind={column.strong ? 'strong' : 'plain'}
              content={column.cell(item, rowIndex)}
              {...getCellLayout(column, columnIndex)}
            />
          ))}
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
