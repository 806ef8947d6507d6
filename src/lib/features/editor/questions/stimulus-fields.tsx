import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { EditorQuestion } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button, IconButton } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { DiscardDialog } from '@/src/lib/components/discard-guard';
import { Row } from '@/src/lib/components/layout';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { MIN_TOUCH_SIZE, spacing } from '@/src/lib/theme/tokens';
import { StimulusView } from '../../questions/stimulus-view';
import { BilingualField } from './bilingual-field';
import { resizeTable, type QuestionControl } from './question-form-values';
import { TableField } from './table-field';

const INITIAL_TABLE_SIZE = 3;

export function StimulusFields({
  control,
  question,
}: {
  control: QuestionControl;
  question?: EditorQuestion;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sourceLang, passage] = useWatch({ control, name: ['sourceLang', 'stimulus.passage'] });
  const { field: tableField } = useController({ control, name: 'stimulus.table' });
  const [isPassageOpen, setIsPassageOpen] = useState(false);
  const [isRemovingTable, setIsRemovingTable] = useState(false);
  // The inputs stay mounted when the editor deletes the passage's last character.
  if (!isPassageOpen && (passage.hi || passage.en)) setIsPassageOpen(true);
  const hasTable = tableField.value.length > 0;
  const figure = question?.stimulus?.figure;

  return (
    <>
      {question && question.groupSize > 1 && (
        <Banner
          icon="link-variant"
          message={t('editorQuestions.sharedStimulus', { number: question.groupSize })}
        />
      )}
      {isPassageOpen && (
        <Card>
          <Heading variant="body">{t('editorQuestions.passage')}</Heading>
          <BilingualField
            control={control}
            name="stimulus.passage"
            title={t('editorQuestions.passage')}
            maxLength={10_000}
            style={styles.passage}
          />
          <Text variant="small" color="textMuted">
            {t('editorQuestions.passageHint')}
          </Text>
        </Card>
      )}
      {hasTable && (
        <Card>
          <Row justify="space-between" style={styles.header}>
            <Heading variant="body">{t('editorQuestions.table.title')}</Heading>
            <IconButton
              icon="trash-can-outline"
              color="textMuted"
              label={t('editorQuestions.table.remove')}
              onPress={() => setIsRemovingTable(true)}
            />
          </Row>
          <TableField
            table={tableField.value}
            sourceLang={sourceLang}
            onChange={tableField.onChange}
          />
        </Card>
      )}
      {figure && <StimulusView stimulus={{ figure }} language={language} />}
      {!(isPassageOpen && hasTable) && (
        <Row wrap gap="xs" style={styles.actions}>
          {!isPassageOpen && (
            <Button
              variant="text"
              icon="text-long"
              label={t('editorQuestions.addPassage')}
              onPress={() => setIsPassageOpen(true)}
            />
          )}
          {!hasTable && (
            <Button
              variant="text"
              icon="table"
              label={t('editorQuestions.table.add')}
              onPress={() =>
                tableField.onChange(resizeTable([], INITIAL_TABLE_SIZE, INITIAL_TABLE_SIZE))
              }
            />
          )}
        </Row>
      )}
      <DiscardDialog
        visible={isRemovingTable}
        title={t('editorQuestions.table.remove')}
        message={t('editorQuestions.table.removeMessage')}
        onClose={() => setIsRemovingTable(false)}
        onConfirm={() => {
          setIsRemovingTable(false);
          tableField.onChange([]);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  passage: { minHeight: 4 * MIN_TOUCH_SIZE },
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  actions: { marginVertical: -spacing.sm },
});
