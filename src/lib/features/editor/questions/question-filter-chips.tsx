import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { ChoiceSheet } from '@/src/lib/components/choice-sheet';
import { useQuestionChoices, DEPENDENT_FIELDS } from './question-choices';
import type { QuestionFilter } from './question-filter';

const FILTER_NAMES = ['status', 'subjectId', 'chapterId', 'topicId', 'level'] as const;

type FilterName = (typeof FILTER_NAMES)[number];

export function QuestionFilterChips({
  filter,
  onChange,
}: {
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
}): ReactElement {
  const { t } = useTranslation();
  const [openName, setOpenName] = useState<FilterName>();
  const choices = useQuestionChoices(filter.subjectId, filter.chapterId);

  const changeFilter = (name: FilterName, value: string | null): void => {
    const nextFilter = { ...filter, [name]: value ?? undefined };
    for (const dependentName of DEPENDENT_FIELDS[name]) delete nextFilter[dependentName];
    onChange(nextFilter);
  };

  return (
    <>
      <ChipRow>
        {filter.importId !== undefined && (
          <Chip
            selected
            role="checkbox"
            trailingIcon="close"
            label={t('editorQuestions.fromImport')}
            onPress={() => onChange({ ...filter, importId: undefined })}
          />
        )}
        {FILTER_NAMES.filter((name) => choices[name].length > 0).map((name) => (
          <Chip
            key={name}
            role="button"
            trailingIcon="menu-down"
            selected={filter[name] !== undefined}
            label={
              choices[name].find(({ value }) => value === filter[name])?.label ??
              t(`editorQuestions.fields.${name}`)
            }
            onPress={() => setOpenName(name)}
          />
        ))}
      </ChipRow>
      {openName && (
        <ChoiceSheet<string | null>
          visible
          title={t(`editorQuestions.fields.${openName}`)}
          choices={[{ value: null, label: t('common.all') }, ...choices[openName]]}
          value={filter[openName] ?? null}
          onChange={(value) => changeFilter(openName, value)}
          onClose={() => setOpenName(undefined)}
        />
      )}
    </>
  );
}
