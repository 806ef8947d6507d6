import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useGetEditorMockQuery, type EditorMock } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Card } from '@/src/lib/components/card';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { Icon } from '@/src/lib/components/icon';
import { Column } from '@/src/lib/components/layout';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, screenListProps } from '@/src/lib/components/screen';
import { Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { AuditNote } from '../audit-note';
import { QuestionSummaryCard } from '../question-summary-card';
import { MockFooter } from './mock-footer';
import { MockMenu } from './mock-menu';
import { MockQuestionSheet } from './mock-question-sheet';
import { MockSummaryRow } from './mock-summary-row';

export function EditorMockScreen(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { mockId } = useLocalSearchParams<{ mockId: string }>();
  const mockQuery = useGetEditorMockQuery(mockId);
  const loadedMock = mockQuery.currentData;
  return (
    <Screen
      header={
        <TopBar title={loadedMock?.title[language] ?? t('editorLive.mock')}>
          {loadedMock && <MockMenu mock={loadedMock} />}
        </TopBar>
      }
    >
      <QueryState query={mockQuery} skeletonHeights={[40, 96, 88, 88, 88]}>
        {(mock) => (
          <>
            <MockQuestions mock={mock} />
            <MockFooter mock={mock} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function MockQuestions({ mock }: { mock: EditorMock }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const [sectionId, setSectionId] = useState<string>();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const section = mock.sections.find(({ id }) => id === sectionId) ?? mock.sections[0];
  const selectedQuestion = section?.questions[selectedIndex];
  return (
    <>
      <ChipRow>
        {mock.sections.map(({ id, shortTitle, questions, expectedCount }) => (
          <Chip
            key={id}
            label={`${shortTitle[language]} ${questions.length}/${expectedCount}`}
            selected={id === section?.id}
            onPress={() => setSectionId(id)}
          />
        ))}
      </ChipRow>
      <FlatList
        key={section?.id}
        data={section?.questions}
        keyExtractor={(question) => question.id}
        {...screenListProps}
        ListHeaderComponent={<MockOverview mock={mock} />}
        ListEmptyComponent={
          <EmptyState
            illustration="answerSheet"
            title={t('editorMocks.emptySection')}
            message={t('editorMocks.emptySectionMessage')}
          />
        }
        renderItem={({ item, index }) => (
          <QuestionSummaryCard
            question={item}
            leading={
              <Text bold color="primary">
                {index + 1}
              </Text>
            }
            trailing={<Icon name="dots-vertical" size={20} color="textMuted" />}
            onPress={() => setSelectedIndex(index)}
          />
        )}
      />
      {section && selectedQuestion && (
        <MockQuestionSheet
          mock={mock}
          sectionId={section.id}
          questionId={selectedQuestion.id}
          questionNumber={selectedIndex + 1}
          onClose={() => setSelectedIndex(-1)}
        />
      )}
    </>
  );
}

function MockOverview({ mock }: { mock: EditorMock }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <Card>
        <MockSummaryRow mock={mock}>
          <Text bold>
            {`${mock.examShortName} · ${t('format.minutes', { count: mock.durationMin })}`}
          </Text>
        </MockSummaryRow>
        <AuditNote record={mock} />
      </Card>
      {mock.isFrozen && <Banner icon="lock-outline" message={t('editorMocks.frozen')} />}
      {mock.missingCount > 0 && (
        <Banner tone="warning" message={t('editorMocks.missing', { count: mock.missingCount })} />
      )}
      {mock.surplusCount > 0 && (
        <Banner tone="warning" message={t('editorMocks.surplus', { count: mock.surplusCount })} />
      )}
    </Column>
  );
}
