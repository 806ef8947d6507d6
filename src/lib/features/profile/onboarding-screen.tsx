import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, useUpdateProfileMutation } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Column } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { endSession } from '../auth/session-thunks';
import { AppLanguageToggle } from './app-language-toggle';
import { ExamChecklist } from './exam-checklist';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const examsQuery = useListExamsQuery();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const [targetExamIds, setTargetExamIds] = useState<string[]>([]);
  const hasSelection = targetExamIds.length > 0;

  return (
    <Screen
      header={<TopBar title={t('profile.onboardingTitle')} onBack={() => dispatch(endSession())} />}
    >
      <QueryState query={examsQuery}>
        {({ items: exams }) => (
          <>
            <ScreenContent>
              <Column>
                <Heading variant="body">{t('profile.languageQuestion')}</Heading>
                <Text variant="small" color="textMuted">
                  {t('profile.languageHint')}
                </Text>
                <AppLanguageToggle fill />
              </Column>
              <Column>
                <Heading variant="body">{t('profile.examsQuestion')}</Heading>
                <Text variant="small" color="textMuted">
                  {t('profile.examsHint')}
                </Text>
              </Column>
              <ExamChecklist
                exams={exams}
                selectedIds={targetExamIds}
                onChange={setTargetExamIds}
              />
            </ScreenContent>
            <ScreenFooter>
              {error && <Banner tone="danger" message={getErrorMessage(t, error)} />}
              <Button
                label={t(hasSelection ? 'common.continue' : 'profile.chooseExam')}
                disabled={!hasSelection}
                loading={isLoading}
                onPress={() => void updateProfile({ targetExamIds, language })}
              />
            </ScreenFooter>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
