import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, type Exam } from '@/src/lib/api/api';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { NonGovernmentNotice } from './non-government-notice';
import { useOpenLink } from './use-open-link';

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
  const language = useLanguage();
  const openLink = useOpenLink();
  return (
    <ListRow
      title={title}
      subtitle={`${exam.conductingBody[language]} · ${exam.officialSourceLabel}`}
      accessory="open-in-new"
      onPress={() => openLink(exam.officialUrl, exam.officialSourceLabel)}
    />
  );
}
