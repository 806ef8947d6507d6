import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, useListExamsQuery, type Profile } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { ExamChecklist } from '../profile/exam-checklist';
import { useProfileUpdate } from './use-profile-update';

export function TargetExamsScreen(): ReactElement {
  const { t } = useTranslation();
  // The exams query reports a failed refresh, so that one banner appears and not two.
  const profileQuery = useGetProfileQuery();
  const error = profileQuery.currentData ? undefined : profileQuery.error;
  return (
    <Screen header={<TopBar title={t('settings.targetExams')} />}>
      <QueryState query={{ ...profileQuery, error }}>
        {(profile) => <TargetExamsForm profile={profile} />}
      </QueryState>
    </Screen>
  );
}

function TargetExamsForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, isSaving, error } = useProfileUpdate(profile);
  const [targetExamIds, setTargetExamIds] = useState(profile.targetExamIds);
  const hasSelection = targetExamIds.length > 0;
  const save = async (): Promise<void> => {
    if ((await saveChanges({ targetExamIds })) === undefined) navigateBack();
  };
  return (
    <QueryState query={useListExamsQuery()}>
      {({ items: exams }) => (
        <>
          <ScreenContent>
            <ExamChecklist exams={exams} selectedIds={targetExamIds} onChange={setTargetExamIds} />
          </ScreenContent>
          <ScreenFooter>
            {error !== undefined && <Banner tone="danger" message={getErrorMessage(t, error)} />}
            <Button
              label={t(hasSelection ? 'settings.save' : 'profile.chooseExam')}
              disabled={!hasSelection}
              loading={isSaving}
              onPress={() => void save()}
            />
          </ScreenFooter>
        </>
      )}
    </QueryState>
  );
}
