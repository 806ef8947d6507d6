import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { ListGroup, SelectionRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useLanguage } from '@/src/lib/i18n/use-language';

interface TargetExamsFormProps {
  initialExamIds: string[];
  submitLabel: string;
  isSaving: boolean;
  error: unknown;
  onSubmit: (targetExamIds: string[]) => void;
}

/** The body of a `Screen`: `children`, a checklist of all exams, and a submit button. */
export function TargetExamsForm({
  initialExamIds,
  submitLabel,
  isSaving,
  error,
  onSubmit,
  children,
}: PropsWithChildren<TargetExamsFormProps>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [examIds, setExamIds] = useState(initialExamIds);
  const hasSelection = examIds.length > 0;
  const toggleExam = (examId: string): void =>
    setExamIds(
      examIds.includes(examId) ? examIds.filter((id) => id !== examId) : [...examIds, examId],
    );

  return (
    <QueryState query={useListExamsQuery()} skeletonHeights={[560]}>
      {({ items: exams }) => (
        <>
          <ScreenContent>
            {children}
            <ListGroup>
              {exams.map(({ id, name, conductingBody }) => (
                <SelectionRow
                  key={id}
                  role="checkbox"
                  title={name}
                  subtitle={conductingBody[language]}
                  selected={examIds.includes(id)}
                  onPress={() => toggleExam(id)}
                />
              ))}
            </ListGroup>
          </ScreenContent>
          <ScreenFooter>
            {error !== undefined && <Banner tone="danger" message={getErrorMessage(t, error)} />}
            <Button
              label={hasSelection ? submitLabel : t('profile.chooseExam')}
              disabled={!hasSelection}
              loading={isSaving}
              onPress={() => onSubmit(examIds)}
            />
          </ScreenFooter>
        </>
      )}
    </QueryState>
  );
}
