import { router } from 'expo-router';
import { getErrorCode } from '@/src/lib/i18n/error-message';

export function isPaywallError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === 'quota_exhausted' || code === 'subscription_required';
}

export function openPaywall(): void {
  router.push('/paywall');
}
