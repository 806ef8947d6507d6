import { memo, useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SvgAst } from 'react-native-svg';
import type { Stimulus } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Text } from '@/src/lib/components/text';
import type { Language } from '@/src/lib/i18n/language';
import { useTheme } from '@/src/lib/theme/theme';
import { fontFamilies, spacing } from '@/src/lib/theme/tokens';
import { parseFigure } from './parse-figure';
import { getLocalizedText } from './question-language';

const COLLAPSIBLE_PASSAGE_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 5;
const CHARACTER_WIDTH = 8;
const MAX_COLUMN_CHARACTER_COUNT = 14;
const DEFAULT_FIGURE_ASPECT_RATIO = 4 / 3;

export const StimulusView = memo(function StimulusView({
  stimulus,
  language,
}: {
  stimulus: Stimulus;
  language: Language;
}): ReactElement {
  const { passage, table, figure } = stimulus;
  return (
    <>
      {passage && <Passage text={getLocalizedText(passage, language)} />}
      {table && (
        <Table rows={table.map((row) => row.map((cell) => getLocalizedText(cell, language)))} />
      )}
      {figure && (
        <Figure svg={figure.svg} description={getLocalizedText(figure.description, language)} />
      )}
    </>
  );
});

function Passage({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = text.length > COLLAPSIBLE_PASSAGE_LENGTH;
  return (
    <Card style={isCollapsible && styles.collapsiblePassage}>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </Text>
      {isCollapsible && (
        <Button
          variant="text"
          label={t(isExpanded ? 'questions.collapsePassage' : 'questions.expandPassage')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}

function Table({ rows }: { rows: string[][] }): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [headerRow = [], ...bodyRows] = rows;
  // A header wraps between words, so only its longest word counts toward the column's width.
  const columnWidths = headerRow.map((header, columnIndex) => {
    const texts = [...header.split(/\s/), ...bodyRows.map((row) => row[columnIndex] ?? '')];
    const characterCount = Math.min(
      MAX_COLUMN_CHARACTER_COUNT,
      Math.max(...texts.map((text) => text.length)),
    );
    return characterCount * CHARACTER_WIDTH * fontScale + 2 * spacing.md;
  });
  return (
    <Card style={styles.tableCard}>
      <ScrollView horizontal persistentScrollbar tabIndex={0} contentContainerStyle={styles.grow}>
        <View role="table" style={styles.grow}>
          {rows.map((row, rowIndex) => (
            <View
              key={rowIndex}
              role="row"
              style={[
                styles.tableRow,
                rowIndex === 0
                  ? { backgroundColor: colors.primaryTint }
                  : { borderTopWidth: 1, borderColor: colors.border },
              ]}
            >
              {row.map((cell, columnIndex) => (
                <Text
                  key={columnIndex}
                  role={rowIndex === 0 ? 'columnheader' : 'cell'}
                  variant="small"
                  bold={rowIndex === 0}
                  align={columnIndex === 0 ? undefined : 'center'}
                  style={[styles.tableCell, { width: columnWidths[columnIndex] }]}
                >
                  {cell}
                </Text>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

function getAspectRatio(svg: string): number {
  const viewBox = /viewBox=["']([^"']+)/.exec(svg)?.[1] ?? '';
  const [, , width, height] = viewBox
    .trim()
    .split(/[\s,]+/)
    .map(Number);
  return width && height ? width / height : DEFAULT_FIGURE_ASPECT_RATIO;
}

function Figure({ svg, description }: { svg: string; description: string }): ReactElement {
  const { colors } = useTheme();
  const ast = useMemo(() => parseFigure(svg), [svg]);
  return (
    <Card style={styles.figureCard}>
      <View
        accessible
        role="img"
        aria-label={description}
        style={[styles.figure, { aspectRatio: getAspectRatio(svg) }]}
      >
        {ast ? (
          <SvgAst
            ast={ast}
            override={{
              width: '100%',
              height: '100%',
              color: colors.text,
              fontFamily: fontFamilies.regular,
            }}
          />
        ) : (
          <Text>{description}</Text>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  collapsiblePassage: { gap: 0, paddingBottom: 0 },
  grow: { flexGrow: 1 },
  tableCard: { padding: 0, overflow: 'hidden' },
  tableRow: { flexDirection: 'row', alignItems: 'center' },
  tableCell: { flexGrow: 1, padding: spacing.sm },
  figureCard: { alignItems: 'center', padding: spacing.sm },
  figure: { width: '100%', maxWidth: 400 },
});
