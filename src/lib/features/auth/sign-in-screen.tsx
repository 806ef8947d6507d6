import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { Illustration } from '@/src/lib/components/illustration';
import { Column } from '@/src/lib/components/layout';
import { Screen, ScreenContent } from '@/src/lib/components/screen';
import { Heading, Text } from '@/src/lib/components/text';
import { navigateBack, TopBar } from '@/src/lib/components/top-bar';
import { useBackHandler } from '@/src/lib/hooks/use-back-handler';
import { getErrorCode, getErrorMessage } from '@/src/lib/i18n/error-message';
import { spacing } from '@/src/lib/theme/tokens';
import { CodeForm } from './code-form';
import { useCodeRequest } from './use-code-request';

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
    <Screen header={<TopBar onBack={recipient ? codeRequest.reset : navigateBack} />}>
      <ScreenContent contentContainerStyle={styles.content}>
        <Illustration name="mail" width={120} />
        <Column>
          <Heading variant="title">{t(recipient ? 'auth.codeTitle' : 'auth.emailTitle')}</Heading>
          <Text color="textMuted">
            {recipient ? t('auth.codeSentTo', { email: recipient }) : t('auth.emailMessage')}
          </Text>
        </Column>
        {recipient ? (
          <CodeForm email={recipient} codeRequest={codeRequest} />
        ) : (
          <>
            <Column gap="sm" style={styles.fields}>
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
            </Column>
            <Button
              label={t(error ? 'common.retry' : 'auth.sendCode')}
              loading={codeRequest.isLoading}
              onPress={() => void sendCode()}
            />
          </>
        )}
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  fields: { flexGrow: 1 },
});
