import { useState, type ReactElement } from 'react';
import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useListSolutionsQuery, type Solution } from '@/src/lib/api/api';
import { Chip, ChipRow } from '@/src/lib/components/chip';
import { EmptyState } from '@/src/lib/components/empty-state';
import { QueryState } from '@/src/lib/components/query-state';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { SwipeArea } from '@/src/lib/components/swipe-area';
import { TopBar } from '@/src/lib/components/top-bar';
import { SubmissionGate } from '../attempt/submission-gate';
import { BookmarkToggle } from '../bookmarks/bookmark-toggle';
import { ReportButton } from '../reports/report-button';
import { SolutionJumpSheet } from './solution-jump-sheet';
import { SolutionPane } from './solution-pane';
import { SolutionsFooter } from './solutions-footer';

const FILTERS = ['all', 'wrong', 'skipped'] as const;

type Filter = (typeof FILTERS)[number];

function filterSolutions(solutions: Solution[], filter: Filter): Solution[] {
  return solutions.filter((solution) => filter === 'all' || solution.outcome === filter);
}

export function SolutionsScreen(): ReactElement {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  return (
    <SubmissionGate attemptId={attemptId}>
      <SolutionsLoader attemptId={attemptId} />
    </SubmissionGate>
  );
}

function SolutionsLoader({ attemptId }: { attemptId: string }): ReactElement {
  const { t } = useTranslation();
  const solutionsQuery = useListSolutionsQuery(attemptId, { refetchOnFocus: false });
  const [{ filter, index }, setSelection] = useState<{ filter: Filter; index: number }>({
    filter: 'all',
    index: 0,
  });
  const [isJumpSheetVisible, setIsJumpSheetVisible] = useState(false);

  const solutions = filterSolutions(solutionsQuery.currentData?.items ?? [], filter);
  const solution = solutions[index];
  const showPrevious = index > 0 ? () => setSelection({ filter, index: index - 1 }) : undefined;
  const showNext =
    index < solutions.length - 1 ? () => setSelection({ filter, index: index + 1 }) : undefined;

  return (
    <Screen
      header={
        <TopBar title={t('results.solutions')}>
          {solution && <BookmarkToggle solution={solution} />}
          {solution && <ReportButton questionId={solution.question.id} />}
        </TopBar>
      }
    >
      <QueryState query={solutionsQuery} skeletonHeights={[36, 96, 52, 52, 52, 52, 140]}>
        {({ items, sections }) => (
          <>
            <ChipRow>
              {FILTERS.map((chipFilter) => (
                <Chip
                  key={chipFilter}
                  label={`${t(`common.${chipFilter}`)} ${filterSolutions(items, chipFilter).length}`}
                  selected={chipFilter === filter}
                  onPress={() => setSelection({ filter: chipFilter, index: 0 })}
                />
              ))}
            </ChipRow>
            {solution ? (
              <>
                <SwipeArea onNext={showNext} onPrevious={showPrevious}>
                  <SolutionPane solution={solution} />
                </SwipeArea>
                <SolutionsFooter
                  index={index}
                  solutionCount={solutions.length}
                  onPrevious={showPrevious}
                  onNext={showNext}
                  onOpenJumpSheet={() => setIsJumpSheetVisible(true)}
                />
                {isJumpSheetVisible && (
                  <SolutionJumpSheet
                    sections={sections}
                    solutions={solutions}
                    currentSolution={solution}
                    onSelect={(selected) =>
                      setSelection({ filter, index: solutions.indexOf(selected) })
                    }
                    onClose={() => setIsJumpSheetVisible(false)}
                  />
                )}
              </>
            ) : (
              <ScreenContent>
                <EmptyState
                  illustration="success"
                  title={t(filter === 'wrong' ? 'results.noWrong' : 'results.noSkipped')}
                  action={{
                    label: t('results.showAll'),
                    onPress: () => setSelection({ filter: 'all', index: 0 }),
                  }}
                />
              </ScreenContent>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
