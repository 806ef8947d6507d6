import { useState } from 'react';
import { useRequestCodeMutation } from '@/src/lib/api/api';
import { getRetryAfterMs } from '@/src/lib/i18n/error-message';
import { useLanguage } from '@/src/lib/i18n/use-language';
import { useServerClock } from '@/src/lib/services/server-clock';

const RESEND_DELAY_MS = 30_000;

export interface CodeRequest {
  /** The address that the latest code went to, or null before one was sent. */
  recipient: string | null;
  /** The server time from which another code may be requested. */
  resendTimeMs: number;
  isLoading: boolean;
  error: unknown;
  send: (email: string) => Promise<void>;
  reset: () => void;
}

export function useCodeRequest(): CodeRequest {
  const language = useLanguage();
  const serverClock = useServerClock();
  const [requestCode, { isLoading, error, reset }] = useRequestCodeMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const [resendTimeMs, setResendTimeMs] = useState(0);

  return {
    recipient,
    resendTimeMs,
    isLoading,
    error,
    send: async (email) => {
      const result = await requestCode({ email, language });
      setResendTimeMs(
        serverClock.getTimeMs() + (result.error ? getRetryAfterMs(result.error) : RESEND_DELAY_MS),
      );
      if (!result.error) setRecipient(email);
    },
    reset: () => {
      reset();
      setRecipient(null);
    },
  };
}
