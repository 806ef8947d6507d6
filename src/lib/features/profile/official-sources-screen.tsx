import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, type Exam } from '@/src/lib/api/api';
import { selectSession } from '@/src/lib/api/session-slice';
import { ListGroup, ListRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppSelector } from '@/src/lib/store/hooks';
import { returnToWelcome } from '../auth/return-to-welcome';
import { NonGovernmentNotice } from './non-government-notice';
import { useOpenLink } from './use-open-link';

export function OfficialSourcesScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useAppSelector(selectSession);
  return (
    <Screen
      header={
        <TopBar
          title={t('profile.officialSources')}
          onBack={session ? navigateBack : returnToWelcome}
        />
      }
    >
      <QueryState query={useListExamsQuery()} skeletonHeights={[88, 32, 480]}>
        {({ items: exams }) => (
          <ScreenContent>
            <NonGovernmentNotice />
            <Text color="textMuted">{t('profile.officialSourcesHint')}</Text>
            <SourceList exams={exams} />
          </ScreenContent>
        )}
      </QueryState>
    </Screen>
  );
}

/** One row per site, which names the exams that it covers. */
function SourceList({ exams }: { exams: Exam[] }): ReactElement {
  const language = useLanguage();
  const openLink = useOpenLink();
  const sources = new Map(exams.map((exam) => [exam.officialUrl, exam])).values();
  return (
    <ListGroup>
      {[...sources].map(({ conductingBody, officialUrl, officialSourceLabel }) => {
        const examNames = exams
          .filter((exam) => exam.officialUrl === officialUrl)
          // A no-break space keeps each name on one line.
          .map((exam) => exam.shortName.replaceAll(' ', '\u00a0'));
        return (
          <ListRow
            key={officialUrl}
            title={conductingBody[language]}
            subtitle={`${officialSourceLabel} · ${examNames.join(', ')}`}
            accessory="open-in-new"
            onPress={() => openLink(officialUrl, officialSourceLabel)}
          />
        );
      })}
    </ListGroup>
  );
}
