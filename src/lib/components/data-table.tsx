import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../theme/theme';
import { spacing, type ColorName } from '../theme/tokens';
import { Column } from './layout';
import { Text } from './text';

const LABEL_COLUMN_MIN_WIDTH = 72;
const DEFAULT_COLUMN_WIDTH = 50;
const LATIN_LETTER_WIDTH = 7.5;

export interface DataColumn<Item> {
  title: string;
  getValue: (item: Item) => string | number;
  color?: ColorName;
  bold?: boolean;
  width?: number;
}

interface DataTableProps<Item> {
  /** The first column holds the row labels and takes the remaining width. */
  columns: DataColumn<Item>[];
  items: readonly Item[];
}

/** Returns a width at which no word of `labels` breaks. Devanagari words are shorter. */
function getLabelColumnWidth(labels: string[]): number {
  const words = labels.join(' ').match(/[a-z]+/gi) ?? [];
  return Math.max(LABEL_COLUMN_MIN_WIDTH, ...words.map((word) => word.length * LATIN_LETTER_WIDTH));
}

/** A table of figures. At large text its columns would not fit, so each row becomes a block. */
export function DataTable<Item>(props: DataTableProps<Item>): ReactElement {
  return useTheme().hasLargeText ? <StackedTable {...props} /> : <GridTable {...props} />;
}

function StackedTable<Item>({ columns, items }: DataTableProps<Item>): ReactElement {
  const [labelColumn, ...figureColumns] = columns;
  return (
    <Column gap="md">
      {items.map((item, rowIndex) => (
        <View key={rowIndex} accessible>
          <Text variant="small" bold>
            {labelColumn?.getValue(item)}
          </Text>
          <View style={styles.figures}>
            {figureColumns.map(({ title, color, bold, getValue }) => (
              <Text key={title} variant="caption" color="textMuted">
                {`${title}: `}
                <Text variant="caption" color={color} bold={bold}>
                  {getValue(item)}
                </Text>
              </Text>
            ))}
          </View>
        </View>
      ))}
    </Column>
  );
}

/** It scrolls horizontally when it is wider than its parent. */
function GridTable<Item>({ columns, items }: DataTableProps<Item>): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const cellStyles = columns.map(({ getValue, width = DEFAULT_COLUMN_WIDTH }, index) =>
    index === 0
      ? {
          flexGrow: 1,
          width: getLabelColumnWidth(items.map((item) => String(getValue(item)))) * fontScale,
        }
      : { width: width * fontScale, textAlign: 'right' as const },
  );
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      tabIndex={0}
      style={styles.scrollView}
      contentContainerStyle={styles.grow}
    >
      <View role="table" style={styles.grow}>
        <View role="row" style={styles.row}>
          {columns.map((column, index) => (
            <Text
              key={column.title}
              role="columnheader"
              variant="caption"
              color="textMuted"
              style={cellStyles[index]}
            >
              {column.title}
            </Text>
          ))}
        </View>
        {items.map((item, rowIndex) => (
          <View
            key={rowIndex}
            role="row"
            accessible
            aria-label={columns
              .map((column) => `${column.title} ${column.getValue(item)}`)
              .join(', ')}
            style={[styles.row, { borderTopWidth: 1, borderColor: colors.border }]}
          >
            {columns.map((column, index) => (
              <Text
                key={column.title}
                role="cell"
                variant="small"
                color={column.color}
                bold={column.bold}
                style={cellStyles[index]}
              >
                {column.getValue(item)}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginVertical: -spacing.xs },
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  grow: { flexGrow: 1 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
});
