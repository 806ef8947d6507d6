import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { Illustration } from '@/src/lib/components/illustration';
import { Column, Row } from '@/src/lib/components/layout';
import { Screen, ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { TopBar } from '@/src/lib/components/top-bar';
import { useBackHandler } from '@/src/lib/hooks/use-back-handler';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';
import { useTheme } from '@/src/lib/theme/theme';
import { spacing } from '@/src/lib/theme/tokens';
import { CodeFields } from './code-fields';
import { returnToWelcome } from './return-to-welcome';
import { useCodeForm, type CodeForm } from './use-code-form';
import { useCodeRequest, type CodeRequest } from './use-code-request';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]{2,}$/;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const { recipient, error } = codeRequest;
  const { control, handleSubmit } = useForm({ defaultValues: { email: '' } });
  const sendCode = handleSubmit(({ email }) => codeRequest.send(email.trim().toLowerCase()));
  useBackHandler(recipient !== null, codeRequest.reset);

  const errorMessage =
    getErrorCode(error) === 'invalid_request' ? t('auth.emailInvalid') : getErrorMessage(t, error);

  return (
    <Screen header={<TopBar onBack={recipient ? codeRequest.reset : returnToWelcome} />}>
      {recipient ? (
        <CodeStep email={recipient} codeRequest={codeRequest} />
      ) : (
        <StepLayout
          title={t('auth.emailTitle')}
          message={t('auth.emailMessage')}
          submitButtonProps={{
            label: t(error ? 'common.retry' : 'auth.sendCode'),
            loading: codeRequest.isLoading,
            onPress: () => void sendCode(),
          }}
        >
          <FormTextField
            control={control}
            name="email"
            rules={{
              validate: (email) => EMAIL_PATTERN.test(email.trim()) || t('auth.emailInvalid'),
            }}
            label={t('auth.emailLabel')}
            autoFocus
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={() => void sendCode()}
          />
          {error !== undefined && <Banner tone="danger" message={errorMessage} />}
        </StepLayout>
      )}
    </Screen>
  );
}

function CodeStep({
  email,
  codeRequest,
}: {
  email: string;
  codeRequest: CodeRequest;
}): ReactElement {
  const { t } = useTranslation();
  const form = useCodeForm(email, codeRequest);
  return (
    <StepLayout
      title={t('auth.codeTitle')}
      message={t('auth.codeSentTo', { email })}
      submitButtonProps={form.submitButtonProps}
    >
      <CodeFields form={form} />
    </StepLayout>
  );
}

interface StepLayoutProps extends Pick<CodeForm, 'submitButtonProps'> {
  title: string;
  message: string;
}

/** Keeps the field and the submit button visible above the keyboard of a small phone. */
function StepLayout({
  title,
  message,
  submitButtonProps,
  children,
}: PropsWithChildren<StepLayoutProps>): ReactElement {
  const { hasLargeText } = useTheme();
  return (
    <>
      <ScreenContent contentContainerStyle={styles.content}>
        <Row>
          <Column fill>
            <Heading variant="title">{title}</Heading>
            <Text variant="small" color="textMuted">
              {message}
            </Text>
          </Column>
          {!hasLargeText && <Illustration name="mail" width={96} />}
        </Row>
        {children}
      </ScreenContent>
      <ScreenFooter plain>
        <Button {...submitButtonProps} style={styles.button} />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  button: { marginHorizontal: spacing.xs },
});
