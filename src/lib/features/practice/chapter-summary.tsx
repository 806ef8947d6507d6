import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { ProgressBar } from '@/src/lib/components/progress';
import { Heading, Text } from '@/src/lib/components/text';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { getChapterIcon } from './catalog-icons';
import { formatChapterStatus } from './chapter-progress';
import type { SubjectChapter } from './search-chapters';

interface ChapterSummaryProps {
  chapter: SubjectChapter;
  hasUnfinishedSet?: boolean;
}

/** The icon, the title and the progress toward the next level. */
export function ChapterSummary({
  chapter,
  hasUnfinishedSet = false,
}: ChapterSummaryProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = formatChapterStatus(t, chapter, hasUnfinishedSet);
  return (
    <Column gap="sm">
      <Row gap="md">
        <IconTile name={getChapterIcon(chapter.id, chapter.subjectId)} />
        <Column fill>
          <Heading variant="body">{chapter.title[language]}</Heading>
          <Text variant="small" color="textMuted">
            {status}
          </Text>
        </Column>
      </Row>
      <ProgressBar
        label={status}
        progress={chapter.nextUnlock?.progress ?? 1}
        color={chapter.nextUnlock ? 'primary' : 'success'}
      />
    </Column>
  );
}
