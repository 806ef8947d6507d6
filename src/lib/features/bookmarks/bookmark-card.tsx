import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Bookmark } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button, IconButton } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Icon } from '@/src/lib/components/icon';
import { Column, Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { Touchable } from '@/src/lib/components/touchable';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { MIN_TOUCH_SIZE, spacing } from '@/src/lib/theme/tokens';
import { getChapterIcon } from '../practice/catalog-icons';
import { getLocalizedText } from '../questions/question-language';
import { QuestionLanguageControl } from '../questions/question-language-control';
import { QuestionView } from '../questions/question-view';
import { SolutionCard } from '../questions/solution-card';
import { useQuestionLanguage } from '../questions/use-question-language';
import { ReportButton } from '../reports/report-button';

const PREVIEW_LINE_COUNT = 3;

interface BookmarkCardProps {
  bookmark: Bookmark;
  onRemove: (bookmark: Bookmark) => void;
}

/** A preview of the stem that expands to the full question and its solution. */
export const BookmarkCard = memo(function BookmarkCard({
  bookmark,
  onRemove,
}: BookmarkCardProps): ReactElement {
  const { question } = bookmark;
  const { t } = useTranslation();
  const uiLanguage = useLanguage();
  const [language, setLanguage] = useQuestionLanguage(question.id, uiLanguage);
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card style={styles.card}>
      <Row gap="xs" style={styles.header}>
        <Icon
          name={getChapterIcon(question.chapterId, question.subjectId)}
          size={20}
          color="primary"
        />
        <Column fill style={styles.caption}>
          <Text variant="small" color="textMuted">
            {`${question.topicTitle[uiLanguage]} · ${t(`common.levels.${question.level}`)}`}
          </Text>
        </Column>
        {isExpanded && <ReportButton questionId={question.id} color="textMuted" />}
        <IconButton
          icon="bookmark-remove-outline"
          color="textMuted"
          label={t('bookmarks.remove')}
          onPress={() => onRemove(bookmark)}
        />
      </Row>
      {isExpanded ? (
        <Column gap="sm" style={styles.body}>
          {question.isWithdrawn && <Banner tone="warning" message={t('results.withdrawn')} />}
          <QuestionView
            question={question}
            language={language}
            correctIndex={question.correctIndex}
          />
          <SolutionCard solution={question.solution} language={language} />
          <Row wrap justify="space-between">
            <Button
              variant="text"
              aria-expanded
              label={t('bookmarks.hideSolution')}
              trailingIcon="chevron-up"
              onPress={() => setIsExpanded(false)}
              style={styles.collapseButton}
            />
            <QuestionLanguageControl
              sourceLang={question.sourceLang}
              language={language}
              onChange={setLanguage}
            />
          </Row>
        </Column>
      ) : (
        <Touchable aria-expanded={false} onPress={() => setIsExpanded(true)} style={styles.body}>
          <Text numberOfLines={PREVIEW_LINE_COUNT}>
            {getLocalizedText(question.stem, language)}
          </Text>
          {question.stimulus?.passage && (
            <Text variant="small" color="textMuted" numberOfLines={2} style={styles.passage}>
              {getLocalizedText(question.stimulus.passage, language)}
            </Text>
          )}
          <Row gap="xs" style={styles.expandHint}>
            <Text variant="small" bold color="primary">
              {t('bookmarks.showSolution')}
            </Text>
            <Icon name="chevron-down" size={18} color="primary" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  header: { paddingLeft: spacing.md },
  caption: { paddingVertical: spacing.sm, paddingLeft: spacing.xs },
  body: { paddingHorizontal: spacing.md },
  passage: { marginTop: spacing.xs },
  expandHint: { minHeight: MIN_TOUCH_SIZE - spacing.sm },
  collapseButton: { marginLeft: -spacing.sm },
});
