import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetProfileQuery, type Profile } from '@/src/lib/api/api';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen } from '@/src/lib/components/screen';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { TargetExamsForm } from '../profile/target-exams-form';
import { useProfileUpdate } from './use-profile-update';

export function TargetExamsScreen(): ReactElement {
  const { t } = useTranslation();
  // The exams query reports a failed refresh, so that one banner appears and not two.
  const profileQuery = useGetProfileQuery();
  const error = profileQuery.currentData ? undefined : profileQuery.error;
  return (
    <Screen header={<TopBar title={t('settings.targetExams')} />}>
      <QueryState query={{ ...profileQuery, error }}>
        {(profile) => <ProfileExamsForm profile={profile} />}
      </QueryState>
    </Screen>
  );
}

function ProfileExamsForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const { saveChanges, isSaving, error } = useProfileUpdate(profile);
  const saveExams = async (targetExamIds: string[]): Promise<void> => {
    if ((await saveChanges({ targetExamIds })) === undefined) navigateBack();
  };
  return (
    <TargetExamsForm
      initialExamIds={profile.targetExamIds}
      submitLabel={t('settings.save')}
      isSaving={isSaving}
      error={error}
      onSubmit={(targetExamIds) => void saveExams(targetExamIds)}
    />
  );
}
