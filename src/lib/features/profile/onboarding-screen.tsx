import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateProfileMutation } from '@/src/lib/api/api';
import { Column } from '@/src/lib/components/layout';
import { Screen } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { endSession } from '../auth/session-thunks';
import { AppLanguageToggle } from './app-language-toggle';
import { TargetExamsForm } from './target-exams-form';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  return (
    <Screen
      header={<TopBar title={t('profile.onboardingTitle')} onBack={() => dispatch(endSession())} />}
    >
      <TargetExamsForm
        initialExamIds={[]}
        submitLabel={t('common.continue')}
        isSaving={isLoading}
        error={error}
        onSubmit={(targetExamIds) => void updateProfile({ targetExamIds, language })}
      >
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
      </TargetExamsForm>
    </Screen>
  );
}
