import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Column, Divider, Row } from '@/src/lib/components/layout';
import { SegmentedControl } from '@/src/lib/components/segmented-control';
import { PickerField } from '@/src/lib/components/select-field';
import { Text } from '@/src/lib/components/text';
import { formatNumber } from '@/src/lib/i18n/format';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { FieldRow } from '../field-row';
import { ChapterSheet } from './chapter-sheet';
import { PatternField } from './pattern-field';
import { listChapterIds, toggleChapter, type PatternValues } from './pattern-form-values';

/** Returns whether the server refused a field of the section, or anything below it. */
type HasError = (field: string) => boolean;

interface SectionCardProps {
  index: number;
  maxScore: number | undefined;
  hasError: HasError;
  hasDurationError: boolean;
  onMoveUp: () => void;
  /** Undefined for a section that cannot be removed. */
  onRemove: (() => void) | undefined;
}

const MARK_DIRTY = { shouldDirty: true };

export function SectionCard({
  index,
  maxScore,
  hasError,
  hasDurationError,
  onMoveUp,
  onRemove,
}: SectionCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { setValue } = useFormContext<PatternValues>();
  const path = `sections.${index}` as const;
  const section = useWatch<PatternValues, typeof path>({ name: path });
  const [isOpened, setIsOpened] = useState(section.sources.length === 0);
  const isExpanded = isOpened || ['title', 'shortTitle', 'sources'].some(hasError);
  const title = section.title[language] || t('editorPatterns.newSection');

  return (
    <Card role="group" aria-label={title}>
      <Column gap="md">
        <Row>
          <Column fill>
            <Text bold>{title}</Text>
            <Text variant="caption" color="textMuted">
              {t('editorPatterns.sectionMarks', {
                marks: maxScore === undefined ? '–' : formatNumber(maxScore),
              })}
            </Text>
          </Column>
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'chevron-down'}
            color="textMuted"
            label={t('editorPatterns.sectionDetails')}
            aria-expanded={isExpanded}
            onPress={() => setIsOpened(!isExpanded)}
          />
        </Row>
        <FieldRow minFieldWidth={76}>
          {(['questionCount', 'marksCorrect', 'marksWrong'] as const).map((field) => (
            <PatternField
              key={field}
              name={`${path}.${field}`}
              label={t(`editorPatterns.fields.${field}`)}
              // A fraction needs "/", which no numeric keypad has on both platforms.
              inputMode={field === 'questionCount' ? 'numeric' : 'text'}
              autoCapitalize="none"
              autoCorrect={false}
              error={hasError(field) ? t(`editorPatterns.errors.${field}`) : undefined}
            />
          ))}
        </FieldRow>
        {index > 0 && (
          <SegmentedControl
            fill
            label={t('editorPatterns.timer')}
            value={section.hasOwnTimer ? 'own' : 'shared'}
            segments={[
              { value: 'own', label: t('editorPatterns.ownTimer') },
              { value: 'shared', label: t('editorPatterns.sharedTimer') },
            ]}
            onChange={(value) => setValue(`${path}.hasOwnTimer`, value === 'own', MARK_DIRTY)}
          />
        )}
        {(index === 0 || section.hasOwnTimer) && (
          <PatternField
            name={`${path}.durationMin`}
            label={t('editorPatterns.fields.durationMin')}
            inputMode="numeric"
            error={hasDurationError ? t('editorPatterns.errors.durationMin') : undefined}
          />
        )}
        {isExpanded && (
          <>
            <Divider />
            <SectionDetails index={index} hasError={hasError} onEdit={() => setIsOpened(true)} />
            <Row wrap justify="space-between">
              <Button
                variant="text"
                icon="arrow-up"
                label={t('editorPatterns.moveUp')}
                disabled={index === 0}
                onPress={onMoveUp}
              />
              <Button
                variant="text"
                icon="delete-outline"
                label={t('editorPatterns.removeSection')}
                disabled={!onRemove}
                onPress={onRemove}
              />
            </Row>
          </>
        )}
      </Column>
    </Card>
  );
}

function SectionDetails({
  index,
  hasError,
  onEdit,
}: {
  index: number;
  hasError: HasError;
  /** Keeps the details open once an edit clears the error that opened them. */
  onEdit: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { setValue } = useFormContext<PatternValues>();
  const sourcesPath = `sections.${index}.sources` as const;
  const sources = useWatch<PatternValues, typeof sourcesPath>({ name: sourcesPath });
  const [isChoosingChapters, setIsChoosingChapters] = useState(false);
  const chapterIds = listChapterIds(sources);
  return (
    <>
      {(['title.en', 'title.hi', 'shortTitle.en', 'shortTitle.hi'] as const).map((field) => (
        <PatternField
          key={field}
          name={`sections.${index}.${field}`}
          label={t(`editorPatterns.fields.${field}`)}
          error={hasError(field) ? t('editor.required') : undefined}
          onFocus={onEdit}
        />
      ))}
      <PickerField
        label={t('editorPatterns.chapters')}
        valueText={t('editorPatterns.chapterCount', { count: chapterIds.length })}
        error={hasError('sources') ? t('editorPatterns.errors.sources') : undefined}
        onPress={() => {
          onEdit();
          setIsChoosingChapters(true);
        }}
      />
      {isChoosingChapters && (
        <ChapterSheet
          selectedIds={chapterIds}
          onToggle={(chapterId) =>
            setValue(sourcesPath, toggleChapter(sources, chapterId), MARK_DIRTY)
          }
          onClose={() => setIsChoosingChapters(false)}
        />
      )}
    </>
  );
}
