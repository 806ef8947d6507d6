import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountQuestionsApiArg } from '@/src/lib/api/api';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { ChoiceSheet, type Choice } from '@/src/lib/components/choice-sheet';
import { QUESTION_STATUSES, useQuestionChoices, DEPENDENT_FIELDS } from './question-choices';

export type QuestionFilter = Omit<CountQuestionsApiArg, 'search'>;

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
  const choices: Record<FilterName, Choice<string>[]> = {
    ...useQuestionChoices(filter.subjectId, filter.chapterId),
    status: QUESTION_STATUSES.map((status) => ({
      value: status,
      label: t(`editorQuestions.status.${status}`),
    })),
  };

  const changeFilter = (name: FilterName, value: string | null): void => {
    const nextFilter = { ...filter, [name]: value ?? undefined };
    for (const dependentName of DEPENDENT_FIELDS[name]) delete nextFilter[dependentName];
    onChange(nextFilter);
  };

  return (
    <>
      <ChipRow>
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
