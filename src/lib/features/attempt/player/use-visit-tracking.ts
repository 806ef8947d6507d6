import { useEffect } from 'react';
import { selectIsForeground } from '@/src/lib/api/device-slice';
import { useServerClock } from '@/src/lib/services/server-clock';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { visitEnded, visitStarted } from '../attempts-slice';

/** Records the time for which the question is on screen with the app in the foreground. */
export function useVisitTracking(attemptId: string, questionId: string): void {
  const dispatch = useAppDispatch();
  const serverClock = useServerClock();
  const isForeground = useAppSelector(selectIsForeground);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    dispatch(visitStarted({ attemptId, questionId, startTimeMs: serverClock.getTimeMs() }));
    return () => {
      dispatch(visitEnded({ timeMs: serverClock.getTimeMs() }));
    };
  }, [attemptId, dispatch, isForeground, questionId, serverClock]);
}
