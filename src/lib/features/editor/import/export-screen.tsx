import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCountQuestionsQuery,
  useGetCatalogQuery,
  type CountQuestionsApiArg,
} from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import type { Choice } from '@/src/lib/components/choice-sheet';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { SelectField } from '@/src/lib/components/select-field';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { formatNumber } from '@/src/lib/i18n/format';
import { useQuestionChoices } from '../questions/question-choices';
import { DownloadButtons } from './download-buttons';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useGetCatalogQuery();
  return (
    <Screen header={<TopBar title={t('editorExport.title')} />}>
      <QueryState query={catalogQuery} skeletonHeights={[72, 72, 72]}>
        {() => <ExportForm />}
      </QueryState>
    </Screen>
  );
}

function ExportForm(): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<CountQuestionsApiArg>({});
  const matchCount = useCountQuestionsQuery(filter).currentData?.matchCount;
  const choices = useQuestionChoices(filter.subjectId);
  return (
    <>
      <ScreenContent>
        <FilterField
          label={t('editorQuestions.fields.subjectId')}
          choices={choices.subjectId}
          value={filter.subjectId}
          onChange={(subjectId) => setFilter({ ...filter, subjectId, chapterId: undefined })}
        />
        {filter.subjectId !== undefined && (
          <FilterField
            label={t('editorQuestions.fields.chapterId')}
            choices={choices.chapterId}
            value={filter.chapterId}
            onChange={(chapterId) => setFilter({ ...filter, chapterId })}
          />
        )}
        <FilterField
          label={t('editorQuestions.fields.level')}
          choices={choices.level}
          value={filter.level}
          onChange={(level) => setFilter({ ...filter, level })}
        />
        <FilterField
          label={t('editorQuestions.fields.status')}
          choices={choices.status}
          value={filter.status}
          onChange={(status) => setFilter({ ...filter, status })}
        />
        <Banner message={t('editorExport.formatHint')} />
      </ScreenContent>
      <ScreenFooter>
        {matchCount !== undefined && (
          <Text variant="small" color="textMuted" align="center" aria-live="polite">
            {matchCount === 0
              ? t('editorExport.noMatch')
              : t('editorExport.matchCount', {
                  count: matchCount,
                  number: formatNumber(matchCount),
                })}
          </Text>
        )}
        <DownloadButtons kind="questions" filter={filter} disabled={matchCount === 0} />
      </ScreenFooter>
    </>
  );
}

interface FilterFieldProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** A `SelectField` whose first choice, "All", stands for undefined. */
function FilterField<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: FilterFieldProps<Value>): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField<Value | null>
      label={label}
      choices={[{ value: null, label: t('common.all') }, ...choices]}
      value={value ?? null}
      onChange={(newValue) => onChange(newValue ?? undefined)}
    />
  );
}
