import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetPracticeCatalogQuery, type PracticeSubject } from '@/src/lib/api/api';
import { Card } from '@/src/lib/components/card';
import { EmptyState } from '@/src/lib/components/empty-state';
import { IconTile } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { SectionHeader } from '@/src/lib/components/list';
import { ProgressBar } from '@/src/lib/components/progress';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { TabScreen } from '../shell/tab-screen';
import { getSubjectIcon } from './catalog-icons';
import { ChapterBrowser } from './chapter-browser';
import { isChapterStarted } from './format-progress';

/** In dp at a font scale of 1. */
const MIN_TILE_WIDTH = 136;

export function SubjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useGetPracticeCatalogQuery();
  const { refetch } = catalogQuery;
  return (
    <TabScreen>
      <QueryState query={catalogQuery} skeletonHeights={[48, 32, 136, 136, 32, 136]}>
        {({ subjects }) =>
          subjects.length === 0 ? (
            <ScreenContent>
              <EmptyState
                illustration="answerSheet"
                title={t('practice.emptyTitle')}
                message={t('practice.emptyMessage')}
                action={{ label: t('common.retry'), onPress: () => void refetch() }}
              />
            </ScreenContent>
          ) : (
            <ChapterBrowser
              subjects={subjects}
              searchLabel={t('practice.searchAll')}
              onRefresh={refetch}
              overview={
                <ScreenContent onRefresh={refetch}>
                  <SubjectGrid
                    title={t('practice.targetSubjects')}
                    subjects={subjects.filter((subject) => subject.isInTargetExams)}
                  />
                  <SubjectGrid
                    title={t('practice.otherSubjects')}
                    subjects={subjects.filter((subject) => !subject.isInTargetExams)}
                  />
                  <Text variant="small" color="textMuted" align="center">
                    {t('practice.alwaysFree')}
                  </Text>
                </ScreenContent>
              }
            />
          )
        }
      </QueryState>
    </TabScreen>
  );
}

function SubjectGrid({
  title,
  subjects,
}: {
  title: string;
  subjects: PracticeSubject[];
}): ReactElement | null {
  const { fontScale } = useWindowDimensions();
  const tileStyle = [styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }];
  if (subjects.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      <Row wrap align="stretch">
        {subjects.map((subject) => (
          <SubjectTile key={subject.id} subject={subject} style={tileStyle} />
        ))}
        {/* The spacer keeps an unpaired last tile at half width. */}
        {subjects.length % 2 === 1 && <View style={tileStyle} />}
      </Row>
    </Column>
  );
}

function SubjectTile({
  subject,
  style,
}: {
  subject: PracticeSubject;
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const chapterCount = subject.chapters.length;
  const startedCount = subject.chapters.filter(isChapterStarted).length;
  const status =
    startedCount > 0
      ? t('practice.chaptersStarted', { startedCount, chapterCount })
      : t('practice.chapterCount', { count: chapterCount });
  return (
    <Card
      aria-label={`${subject.title[language]}, ${status}`}
      onPress={() => router.push(`/practice/${subject.id}`)}
      style={style}
    >
      <IconTile name={getSubjectIcon(subject.id)} />
      <Column style={styles.labels}>
        <Text bold>{subject.title[language]}</Text>
        <Text variant="small" color="textMuted">
          {status}
        </Text>
      </Column>
      <ProgressBar label={status} progress={startedCount / chapterCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexShrink: 1 },
  labels: { flexGrow: 1 },
});
