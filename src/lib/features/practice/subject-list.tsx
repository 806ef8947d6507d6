import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { PracticeSubject } from '@/src/lib/api/api';
import { Icon, IconTile } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { ListGroup, SectionHeader } from '@/src/lib/components/list';
import { ProgressBar } from '@/src/lib/components/progress';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { getSubjectIcon } from './catalog-icons';
import { isChapterStarted } from './chapter-progress';

interface SubjectListProps {
  title: string;
  subjects: PracticeSubject[];
}

export function SubjectList({ title, subjects }: SubjectListProps): ReactElement | null {
  if (subjects.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      <SectionHeader title={title} />
      <ListGroup>
        {subjects.map((subject) => (
          <SubjectRow key={subject.id} subject={subject} />
        ))}
      </ListGroup>
    </Column>
  );
}

function SubjectRow({ subject }: { subject: PracticeSubject }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { hasLargeText } = useTheme();
  const chapterCount = subject.chapters.length;
  const startedCount = subject.chapters.filter(isChapterStarted).length;
  const status =
    startedCount > 0
      ? t('practice.chaptersStarted', { startedCount, chapterCount })
      : t('practice.chapterCount', { count: chapterCount });
  return (
    <Touchable
      aria-label={`${subject.title[language]}, ${status}`}
      onPress={() => router.push(`/practice/${subject.id}`)}
      style={styles.row}
    >
      <IconTile name={getSubjectIcon(subject.id)} />
      <Column fill gap="xs">
        <Column style={!hasLargeText && styles.inlineLabels}>
          <Text bold style={!hasLargeText && styles.title}>
            {subject.title[language]}
          </Text>
          <Text variant="small" color="textMuted">
            {status}
          </Text>
        </Column>
        <ProgressBar label={status} progress={startedCount / chapterCount} />
      </Column>
      <Icon name="chevron-right" size={20} color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  inlineLabels: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
