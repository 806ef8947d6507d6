import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/src/lib/components/button';
import { Dropdown } from '@/src/lib/components/dropdown';
import { Screen } from '@/src/lib/components/screen';
import { Heading } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { spacing } from '@/src/lib/theme/tokens';
import { preferencesChanged } from '../profile/preferences-slice';
import { useTargetExams } from '../profile/use-target-exams';

/** The container of every tab: a `Screen` with the shared top bar. */
export function TabScreen({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const topBar = (
    <TopBar leading={<ExamDropdown />}>
      <IconButton
        icon="bookmark-outline"
        label={t('bookmarks.title')}
        onPress={() => router.push('/bookmarks')}
      />
      <IconButton icon="cog" label={t('settings.title')} onPress={() => router.push('/settings')} />
    </TopBar>
  );
  return (
    <Screen hasTabBar header={topBar}>
      {children}
    </Screen>
  );
}

function ExamDropdown(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { targetExams, selectedExam } = useTargetExams();
  if (!selectedExam) {
    return <Heading style={styles.appName}>{t('common.appName')}</Heading>;
  }
  return (
    <Dropdown
      label={t('shell.targetExam')}
      choices={targetExams.map((exam) => ({ value: exam.id, label: exam.shortName }))}
      value={selectedExam.id}
      onChange={(selectedExamId) => dispatch(preferencesChanged({ selectedExamId }))}
      action={{ label: t('shell.changeExams'), onPress: () => router.push('/settings/exams') }}
    />
  );
}

const styles = StyleSheet.create({ appName: { paddingLeft: spacing.md } });
