import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { Column } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { useRemainingMs } from '@/src/lib/hooks/use-server-time';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { formatTimer } from '@/src/lib/i18n/format';
import { MIN_TOUCH_SIZE, spacing, textVariants } from '@/src/lib/theme/tokens';
import type { CodeForm } from './use-code-form';

const CODE_LENGTH = 6;
const CODE_PATTERN = /^\d{6}$/;

/** The code field, its errors and the resend button. The caller renders the submit button. */
export function CodeFields({ form }: { form: CodeForm }): ReactElement {
  const { t } = useTranslation();
  const { control, codeRequest, requestError, submitButtonProps, resendCode } = form;
  const remainingMs = useRemainingMs(codeRequest.resendTimeMs);
  return (
    <Column gap="sm">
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
        onSubmitEditing={submitButtonProps.onPress}
        style={styles.code}
      />
      {requestError !== undefined && (
        <Banner tone="danger" message={getErrorMessage(t, requestError)} />
      )}
      {remainingMs > 0 ? (
        <Text variant="small" color="textMuted" align="center" style={styles.countdown}>
          {t('auth.resendIn', { time: formatTimer(remainingMs) })}
        </Text>
      ) : (
        <Button
          variant="text"
          label={t('auth.resend')}
          loading={codeRequest.isLoading}
          onPress={resendCode}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, paddingTop: spacing.md },
  code: { fontSize: textVariants.title.fontSize, letterSpacing: spacing.sm, textAlign: 'center' },
});
