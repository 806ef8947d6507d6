import { useEffect } from 'react';
import { usePathname } from 'expo-router';
import { api } from '@/src/lib/api/api';
import {
  deferredRefreshStarted,
  selectIsRefreshDeferred,
} from '@/src/lib/api/deferred-refresh-slice';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';

/** The lobby, the Test Player, and Result with its Solutions. */
const EXAM_PATH_PATTERN = /^\/(live|attempt|result)\/./;

/** Runs the deferred refresh once the user has left the screens of the exam. */
export function DeferredRefresh(): null {
  const dispatch = useAppDispatch();
  const isInExam = EXAM_PATH_PATTERN.test(usePathname());
  const isDue = useAppSelector((state) => selectIsRefreshDeferred(state) && !isInExam);
  useEffect(() => {
    if (isDue) {
      dispatch(deferredRefreshStarted());
      dispatch(api.util.invalidateTags(['Attempts', 'OpenAttempts']));
    }
  }, [dispatch, isDue]);
  return null;
}
