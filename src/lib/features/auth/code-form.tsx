import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useVerifyCodeMutation } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs } from '@/src/lib/hooks/use-server-time';
import { getErrorCode, getErrorMessage, isConnectivityError } from '@/src/lib/i18n/error-message';
import { formatTimer } from '@/src/lib/i18n/format';
import { useAppDispatch } from '@/src/lib/store/hooks';
import { MIN_TOUCH_SIZE, spacing, textVariants } from '@/src/lib/theme/tokens';
import { startSession } from './session-thunks';
import type { CodeRequest } from './use-code-request';

const CODE_LENGTH = 6;
const CODE_PATTERN = /^\d{6}$/;

/** Takes the code that was sent to `email`, and starts the session. */
export function CodeForm({
  email,
  codeRequest,
}: {
  email: string;
  codeRequest: CodeRequest;
}): ReactElement {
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

  const resendCode = (): void => {
    reset();
    verification.reset();
    void codeRequest.send(email);
  };

  const requestError = verification.error ?? codeRequest.error;
  return (
    <>
      <Column gap="sm" style={styles.fields}>
        <FormTextField
          control={control}
          name="code"
          rules={{ validate: (code) => CODE_PATTERN.test(code) || t('auth.codeInvalid') }}
          label={t('auth.codeLabel')}
          hint={t('auth.codeHint')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          maxLength={CODE_LENGTH}
          onSubmitEditing={() => void submit()}
          style={styles.code}
        />
        {requestError !== undefined && getErrorCode(requestError) !== 'invalid_code' && (
          <Banner tone="danger" message={getErrorMessage(t, requestError)} />
        )}
        <ResendButton codeRequest={codeRequest} onPress={resendCode} />
      </Column>
      <Button
        label={t(isConnectivityError(verification.error) ? 'common.retry' : 'auth.signIn')}
        loading={formState.isSubmitting}
        onPress={() => void submit()}
      />
    </>
  );
}

function ResendButton({
  codeRequest,
  onPress,
}: {
  codeRequest: CodeRequest;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const remainingMs = useRemainingMs(codeRequest.resendTimeMs);
  return remainingMs > 0 ? (
    <Text variant="small" color="textMuted" align="center" style={styles.countdown}>
      {t('auth.resendIn', { time: formatTimer(remainingMs) })}
    </Text>
  ) : (
    <Button
      variant="text"
      label={t('auth.resend')}
      loading={codeRequest.isLoading}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.md },
  fields: { flexGrow: 1 },
  code: { fontSize: textVariants.title.fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
