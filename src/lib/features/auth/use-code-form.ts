import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVerifyCodeMutation } from '@/src/lib/api/api';
import { getErrorCode, getErrorMessage, isConnectivityError } from '@/src/lib/i18n/error-message';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { startSession } from './session-thunks';
import type { CodeRequest } from './use-code-request';

export interface CodeForm {
  control: Control<{ code: string }>;
  codeRequest: CodeRequest;
  /** The error of the latest request, unless the field shows it. */
  requestError: unknown;
  submitButtonProps: { label: string; loading: boolean; onPress: () => void };
  resendCode: () => void;
}

/** Verifies the code that was sent to `email`, and starts the session. */
export function useCodeForm(email: string, codeRequest: CodeRequest): CodeForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [verifyCode, verification] = useVerifyCodeMutation();
  const { control, handleSubmit, setError, reset, formState } = useForm({
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(async ({ code }) => {
    const { data, error } = await verifyCode({ email, code });
    if (data) {
      await dispatch(startSession(email, data));
    } else if (getErrorCode(error) === 'invalid_code') {
      setError('code', { message: getErrorMessage(t, error) });
    }
  });

  const error = verification.error ?? codeRequest.error;
  return {
    control,
    codeRequest,
    requestError: getErrorCode(error) === 'invalid_code' ? undefined : error,
    submitButtonProps: {
      label: t(isConnectivityError(verification.error) ? 'common.retry' : 'auth.signIn'),
      loading: formState.isSubmitting,
      onPress: () => void submit(),
    },
    resendCode: () => {
      reset();
      verification.reset();
      void codeRequest.send(email);
    },
  };
}
