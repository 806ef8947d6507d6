import { useCallback, useRef } from 'react';
import { router, useFocusEffect } from 'expo-router';
import { api } from '@/src/lib/api/api';
import { getErrorCode } from '@/src/lib/i18n/error-message';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { paywallOpened, selectPurchase } from './purchase-slice';

/** The codes of the API's 402 responses. */
const PAYWALL_REASONS = ['quota_exhausted', 'subscription_required'] as const;

export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export interface PaywallOptions {
  reason?: PaywallReason;
  /** Called when the user returns to the calling screen with a subscription. */
  onSubscribed?: () => void;
}

interface Paywall {
  openPaywall: (options?: PaywallOptions) => void;
  /** Opens the Paywall when `error` is a 402, and returns whether it did. */
  openPaywallForError: (error: unknown, onSubscribed?: () => void) => boolean;
}

export function parsePaywallReason(value: unknown): PaywallReason | undefined {
  return PAYWALL_REASONS.find((reason) => reason === value);
}

/** Opens the Paywall above the calling screen, to which a successful purchase returns. */
export function usePaywall(): Paywall {
  const dispatch = useAppDispatch();
  const pendingCallback = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const onSubscribed = pendingCallback.current;
      pendingCallback.current = undefined;
      const { status } = dispatch((_dispatch, getState) => selectPurchase(getState()));
      if (status === 'succeeded') onSubscribed?.();
    }, [dispatch]),
  );

  const openPaywall: Paywall['openPaywall'] = ({ reason, onSubscribed } = {}) => {
    pendingCallback.current = onSubscribed;
    dispatch(paywallOpened());
    router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
  };

  const openPaywallForError: Paywall['openPaywallForError'] = (error, onSubscribed) => {
    const reason = parsePaywallReason(getErrorCode(error));
    if (reason) {
      // The refusal can be newer than the cached quota and lock badges.
      dispatch(api.util.invalidateTags(['Account']));
      openPaywall({ reason, onSubscribed });
    }
    return reason !== undefined;
  };

  return { openPaywall, openPaywallForError };
}
