import type { ReactElement } from 'react';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, type Exam } from '@/src/lib/api/api';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { NonGovernmentNotice } from './non-government-notice';

export function OfficialSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<TopBar title={t('profile.officialSources')} />}>
      <QueryState query={useListExamsQuery()}>
        {({ items: exams }) => (
          <ScreenContent>
            <NonGovernmentNotice />
            <Text color="textMuted">{t('profile.officialSourcesHint')}</Text>
            <ListGroup>
              {exams.map((exam) => (
                <OfficialSourceRow key={exam.id} exam={exam} title={exam.name} />
              ))}
            </ListGroup>
          </ScreenContent>
        )}
      </QueryState>
    </Screen>
  );
}

export function OfficialSourceRow({ exam, title }: { exam: Exam; title: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showSnackbar = useSnackbar();
  const openSource = (): void => {
    openURL(exam.officialUrl).catch(() =>
      showSnackbar({ message: t('profile.linkFailed', { site: exam.officialSourceLabel }) }),
    );
  };
  return (
    <ListRow
      title={title}
      subtitle={`${exam.conductingBody[language]} · ${exam.officialSourceLabel}`}
      accessory="open-in-new"
      onPress={openSource}
    />
  );
}
