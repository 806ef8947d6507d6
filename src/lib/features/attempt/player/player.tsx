import {
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Paper } from '@/src/lib/api/api';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { playHaptic } from '@/src/lib/components/haptics';
import { Screen } from '@/src/lib/components/screen';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { SwipeArea } from '@/src/lib/components/swipe-area';
import { navigateBack } from '@/src/lib/components/top-bar';
import { useBackHandler } from '@/src/lib/hooks/use-back-handler';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useServerClock } from '@/src/lib/services/server-clock';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { DiscardedAnswersBanner, SyncProblemBanner } from '../attempt-banners';
import {
  answerChanged,
  attemptSubmitted,
  questionSelected,
  timingGroupFinished,
  type AnswerChange,
} from '../attempts-slice';
import type { AttemptHeader, AttemptProgress } from '../local-attempt';
import { PaletteSheet } from './palette-sheet';
import { createSectionLayouts, getGroupLayouts, getPosition } from './paper-layout';
import { PlayerFooter } from './player-footer';
import { PlayerTopBar } from './player-top-bar';
import { QuestionPane } from './question-pane';
import { SectionTabs } from './section-tabs';
import { SummarySheet } from './summary-sheet';
import { useVisitTracking } from './use-visit-tracking';

type OverlayName = 'palette' | 'finishGroup' | 'submit' | 'leave';

interface PlayerProps {
  header: AttemptHeader;
  progress: AttemptProgress;
  paper: Paper;
  openGroupIndex: number;
}

/** The Test Player. It reads no answer and no clock, so neither re-renders it. */
export function Player({ header, progress, paper, openGroupIndex }: PlayerProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const serverClock = useServerClock();
  const showSnackbar = useSnackbar();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const openPalette = useCallback(() => setOverlay('palette'), []);
  const confirmLeaving = useCallback(() => setOverlay('leave'), []);

  const attemptId = header.id;
  const layouts = useMemo(() => createSectionLayouts(paper), [paper]);
  const groupLayouts = getGroupLayouts(layouts, openGroupIndex);
  const position = getPosition(groupLayouts, progress.questionIndex);
  const { previousIndex, nextIndex } = position;
  const questionId = position.question.id;
  const groupEndMs = progress.timingGroupEndsMs[openGroupIndex];
  const isLastGroup = openGroupIndex >= progress.timingGroupEndsMs.length - 1;
  const canFinishGroup = header.kind === 'mock' && !isLastGroup;

  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useVisitTracking(attemptId, questionId);
  useBackHandler(useIsFocused(), confirmLeaving);
  useGroupChangeEffect(openGroupIndex, () => {
    closeOverlay();
    playHaptic('warning');
    showSnackbar({
      message: t('attempt.sectionOpened', {
        section: position.sectionLayout.section.shortTitle[language],
      }),
    });
  });

  const selectQuestion = useCallback(
    (questionIndex: number) => void dispatch(questionSelected({ attemptId, questionIndex })),
    [attemptId, dispatch],
  );
  const changeAnswer = useCallback(
    (change: AnswerChange) =>
      void dispatch(
        answerChanged({
          attemptId,
          questionId,
          timingGroupIndex: openGroupIndex,
          change,
          timeMs: serverClock.getTimeMs(),
        }),
      ),
    [attemptId, dispatch, openGroupIndex, questionId, serverClock],
  );
  const showPrevious = previousIndex === null ? undefined : () => selectQuestion(previousIndex);
  const showNext = nextIndex === null ? undefined : () => selectQuestion(nextIndex);

  const getEndOfGroupAction = (): { label: string; onPress: () => void } => {
    if (isLastGroup) return { label: t('attempt.submit'), onPress: () => setOverlay('submit') };
    if (canFinishGroup)
      return { label: t('attempt.finishSection'), onPress: () => setOverlay('finishGroup') };
    return { label: t('attempt.review'), onPress: openPalette };
  };

  return (
    <Screen
      header={
        <PlayerTopBar
          header={header}
          groupEndMs={groupEndMs}
          onLeave={confirmLeaving}
          onOpenPalette={openPalette}
        />
      }
    >
      {layouts.length > 1 && (
        <SectionTabs
          layouts={layouts}
          currentLayout={position.sectionLayout}
          openGroupIndex={openGroupIndex}
          onSelectQuestion={selectQuestion}
        />
      )}
      <SwipeArea onNext={showNext} onPrevious={showPrevious}>
        <QuestionPane header={header} position={position} onChangeAnswer={changeAnswer} />
      </SwipeArea>
      <DiscardedAnswersBanner attemptId={attemptId} />
      <SyncProblemBanner isLive={header.kind === 'live'} />
      <PlayerFooter
        attemptId={attemptId}
        questionId={questionId}
        primaryAction={
          showNext
            ? { label: t('common.next'), trailingIcon: 'arrow-right', onPress: showNext }
            : getEndOfGroupAction()
        }
        onPrevious={showPrevious}
        onChangeAnswer={changeAnswer}
      />

      {overlay === 'palette' && (
        <PaletteSheet
          attemptId={attemptId}
          position={position}
          groupEndMs={groupEndMs}
          onSelectQuestion={(questionIndex) => {
            closeOverlay();
            selectQuestion(questionIndex);
          }}
          onFinishGroup={canFinishGroup ? () => setOverlay('finishGroup') : undefined}
          onSubmit={() => setOverlay('submit')}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'finishGroup' && (
        <SummarySheet
          attemptId={attemptId}
          layouts={groupLayouts}
          title={t('attempt.finishSectionTitle')}
          message={t('attempt.finishSectionMessage')}
          confirmLabel={t('attempt.finishSection')}
          onConfirm={() =>
            dispatch(
              timingGroupFinished({
                attemptId,
                timingGroupIndex: openGroupIndex,
                timeMs: serverClock.getTimeMs(),
              }),
            )
          }
          onClose={closeOverlay}
        />
      )}
      {overlay === 'submit' && (
        <SummarySheet
          attemptId={attemptId}
          layouts={layouts}
          title={t('attempt.submitTitle')}
          message={t(isLastGroup ? 'attempt.submitMessage' : 'attempt.submitEarlyMessage')}
          confirmLabel={t('attempt.submit')}
          onConfirm={() => {
            playHaptic('success');
            dispatch(attemptSubmitted({ attemptId, timeMs: serverClock.getTimeMs() }));
          }}
          onClose={closeOverlay}
        />
      )}
      <ConfirmationDialog
        visible={overlay === 'leave'}
        title={t('attempt.leaveTitle')}
        message={t(
          groupEndMs === undefined ? 'attempt.leaveUntimedMessage' : 'attempt.leaveTimedMessage',
        )}
        cancelLabel={t('attempt.stay')}
        confirmLabel={t('attempt.leave')}
        onConfirm={() => {
          closeOverlay();
          navigateBack();
        }}
        onClose={closeOverlay}
      />
    </Screen>
  );
}

/** Calls `onChange` when a timing group other than the previously rendered one opens. */
function useGroupChangeEffect(groupIndex: number, onChange: () => void): void {
  const previousGroupIndex = useRef(groupIndex);
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (previousGroupIndex.current !== groupIndex) {
      previousGroupIndex.current = groupIndex;
      handleChange();
    }
  }, [groupIndex]);
}
