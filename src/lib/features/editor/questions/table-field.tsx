import { useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { SourceLang } from '@/src/lib/api/api';
import { IconButton } from '@/src/lib/components/button';
import { DiscardDialog } from '@/src/lib/components/discard-guard';
import { LanguageToggle } from '@/src/lib/components/language-toggle';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { TextField } from '@/src/lib/components/text-field';
import type { BilingualText } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { resizeTable, type Table } from './question-form-values';

const MAX_ROW_COUNT = 50;
const MAX_COLUMN_COUNT = 20;
const CELL_WIDTH = 100;

type Dimension = 'rows' | 'columns';

function countFilledCells(table: Table): number {
  return table.flat().filter((cell) => cell.hi || cell.en).length;
}

/** A grid of inputs that shows one language at a time. */
export function TableField({
  table,
  sourceLang,
  onChange,
}: {
  table: Table;
  sourceLang: SourceLang;
  onChange: (table: Table) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const [preferredLanguage, setPreferredLanguage] = useState(useLanguage());
  const language = sourceLang === 'both' ? preferredLanguage : sourceLang;
  const columnCount = table[0]?.length ?? 0;
  const [pendingResize, setPendingResize] = useState<{ dimension: Dimension; table: Table }>();

  const changeSize = (dimension: Dimension, resizedTable: Table): void => {
    if (countFilledCells(resizedTable) < countFilledCells(table)) {
      setPendingResize({ dimension, table: resizedTable });
    } else {
      onChange(resizedTable);
    }
  };

  const changeCell = (changedCell: BilingualText, text: string): void =>
    onChange(
      table.map((row) =>
        row.map((cell) => (cell === changedCell ? { ...cell, [language]: text } : cell)),
      ),
    );

  return (
    <>
      {sourceLang === 'both' && (
        <LanguageToggle fill value={language} onChange={setPreferredLanguage} />
      )}
      <ScrollView horizontal persistentScrollbar keyboardShouldPersistTaps="handled">
        <Column gap="xs">
          {table.map((row, rowIndex) => (
            <Row key={rowIndex} gap="xs">
              {row.map((cell, columnIndex) => (
                <TextField
                  key={columnIndex}
                  isLabelHidden
                  multiline={rowIndex === 0}
                  label={t('editorQuestions.table.cell', {
                    row: rowIndex + 1,
                    column: columnIndex + 1,
                  })}
                  autoCorrect={false}
                  maxLength={500}
                  placeholder={cell.hi || cell.en}
                  value={cell[language]}
                  style={{ width: CELL_WIDTH * fontScale }}
                  onChangeText={(text) => changeCell(cell, text)}
                />
              ))}
            </Row>
          ))}
        </Column>
      </ScrollView>
      <Text variant="small" color="textMuted">
        {t(
          sourceLang === 'both'
            ? 'editorQuestions.table.bilingualHint'
            : 'editorQuestions.table.hint',
        )}
      </Text>
      <Column>
        <SizeStepper
          dimension="rows"
          count={table.length}
          maxCount={MAX_ROW_COUNT}
          onChange={(count) => changeSize('rows', resizeTable(table, count, columnCount))}
        />
        <SizeStepper
          dimension="columns"
          count={columnCount}
          maxCount={MAX_COLUMN_COUNT}
          onChange={(count) => changeSize('columns', resizeTable(table, table.length, count))}
        />
      </Column>
      {pendingResize && (
        <DiscardDialog
          visible
          title={t(`editorQuestions.table.${pendingResize.dimension}.remove`)}
          message={t('editorQuestions.table.shrinkMessage')}
          onClose={() => setPendingResize(undefined)}
          onConfirm={() => {
            setPendingResize(undefined);
            onChange(pendingResize.table);
          }}
        />
      )}
    </>
  );
}

interface SizeStepperProps {
  dimension: Dimension;
  count: number;
  maxCount: number;
  onChange: (count: number) => void;
}

function SizeStepper({ dimension, count, maxCount, onChange }: SizeStepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="small" bold>
          {t(`editorQuestions.table.${dimension}.title`)}
        </Text>
      </Column>
      <IconButton
        icon="minus"
        color="primary"
        label={t(`editorQuestions.table.${dimension}.remove`)}
        disabled={count <= 1}
        onPress={() => onChange(count - 1)}
      />
      <Text bold aria-live="polite">
        {count}
      </Text>
      <IconButton
        icon="plus"
        color="primary"
        label={t(`editorQuestions.table.${dimension}.add`)}
        disabled={count >= maxCount}
        onPress={() => onChange(count + 1)}
      />
    </Row>
  );
}
