import { useRef } from 'react';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useStartAttemptMutation, type StartAttemptRequest } from '@/src/lib/api/api';
import { useSnackbar } from '@/src/lib/components/snackbar';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import type { Language } from '@/src/lib/i18n/language';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useAppDispatch } from '@/src/lib/store/hooks';
import type { AppThunk } from '@/src/lib/store/store-types';
import { usePaywall } from '../subscription/use-paywall';
import { attemptOpened, selectLocalAttempts } from './attempts-slice';
import { isAttemptFinished } from './local-attempt';

export type AttemptRequest = Omit<StartAttemptRequest, 'clientId'>;

export interface StartOptions {
  /** The default language of the questions; the UI language when omitted. */
  language?: Language;
  /** Replaces the current screen with the player, so that Back skips it. */
  replace?: boolean;
  /** The requests after the deadline wait for a random time within this window. */
  spreadWindowMs?: number;
  /** Replaces the default snackbar. A 402 opens the Paywall instead. */
  onError?: (error: unknown) => void;
}

interface AttemptStarter {
  /** Resolves to whether the player opened. */
  startAttempt: (request: AttemptRequest, options?: StartOptions) => Promise<boolean>;
  isStarting: boolean;
}

export function openPlayer(attemptId: string, replace = false): void {
  router[replace ? 'replace' : 'push'](`/attempt/${attemptId}`);
}

function findResumableAttemptId({
  kind,
  refId,
  level,
}: AttemptRequest): AppThunk<string | undefined> {
  return (_dispatch, getState, { serverClock }) =>
    Object.values(selectLocalAttempts(getState())).find(
      ({ header, progress }) =>
        header.kind === kind &&
        header.refId === refId &&
        (level === undefined || header.level === level) &&
        !isAttemptFinished(progress, serverClock.getTimeMs()),
    )?.header.id;
}

/** Starts an attempt of any kind and opens the player. One on the device resumes offline too. */
export function useStartAttempt(): AttemptStarter {
  const { t } = useTranslation();
  const uiLanguage = useLanguage();
  const dispatch = useAppDispatch();
  const showSnackbar = useSnackbar();
  const { openPaywallForError } = usePaywall();
  const [createAttempt, { isLoading }] = useStartAttemptMutation();
  // A retry after a lost response repeats its clientId, so that the server creates one attempt.
  const clientIdsByRequest = useRef(new Map<string, string>());

  const startAttempt: AttemptStarter['startAttempt'] = async (request, options = {}) => {
    const { language = uiLanguage, replace, spreadWindowMs = 0, onError } = options;
    const resumableId = dispatch(findResumableAttemptId(request));
    if (resumableId !== undefined) {
      openPlayer(resumableId, replace);
      return true;
    }

    const requestKey = JSON.stringify(request);
    const clientId = clientIdsByRequest.current.get(requestKey) ?? uuid.v4();
    clientIdsByRequest.current.set(requestKey, clientId);
    const { data: attempt, error } = await createAttempt({ ...request, clientId });
    if (!attempt) {
      if (openPaywallForError(error)) return false;
      if (onError) onError(error);
      else showSnackbar({ message: getErrorMessage(t, error) });
      return false;
    }

    clientIdsByRequest.current.delete(requestKey);
    const finalSyncDelayMs = Math.round(Math.random() * spreadWindowMs);
    dispatch(attemptOpened({ attempt, options: { language, finalSyncDelayMs } }));
    openPlayer(attempt.id, replace);
    return true;
  };

  return { startAttempt, isStarting: isLoading };
}
