import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  reloginPromptToggled,
  selectIsReloginPromptVisible,
  selectSession,
} from '@/src/lib/api/session-slice';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Dialog } from '@/src/lib/components/dialog';
import { Row } from '@/src/lib/components/layout';
import { Text } from '@/src/lib/components/text';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { CodeFields } from './code-fields';
import { endSession } from './session-thunks';
import { useCodeForm } from './use-code-form';
import { useCodeRequest } from './use-code-request';

/** Renews an expired session above the current screen, so that a running test is not left. */
export function ReloginPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectSession);
  const isVisible = useAppSelector(selectIsReloginPromptVisible);
  const closePrompt = (): void => void dispatch(reloginPromptToggled(false));

  return (
    session && (
      <Dialog visible={isVisible} title={t('auth.reloginTitle')} onClose={closePrompt}>
        <ReloginForm email={session.email} />
        <Row justify="space-between" wrap gap="xs">
          <Button
            variant="text"
            label={t('auth.useAnotherAccount')}
            onPress={() => dispatch(endSession())}
          />
          <Button variant="text" label={t('auth.later')} onPress={closePrompt} />
        </Row>
      </Dialog>
    )
  );
}

function ReloginForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const codeRequest = useCodeRequest();
  const codeForm = useCodeForm(email, codeRequest);
  if (codeRequest.recipient) {
    return (
      <>
        <Text color="textMuted">{t('auth.codeSentTo', { email })}</Text>
        <CodeFields form={codeForm} />
        <Button {...codeForm.submitButtonProps} />
      </>
    );
  }
  return (
    <>
      <Text color="textMuted">{t('auth.reloginMessage', { email })}</Text>
      {codeRequest.error !== undefined && (
        <Banner tone="danger" message={getErrorMessage(t, codeRequest.error)} />
      )}
      <Button
        label={t('auth.sendCode')}
        loading={codeRequest.isLoading}
        onPress={() => void codeRequest.send(email)}
      />
    </>
  );
}
