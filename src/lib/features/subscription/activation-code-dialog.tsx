import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { Dialog, DialogActions } from '@/src/lib/components/dialog';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { useAppDispatch, useAppSelector } from '@/src/lib/store/hooks';
import { codePromptClosed, selectPurchase } from './purchase-slice';

const MAX_INPUT_LENGTH = 60;

/** Answers `requestActivationCode`. It reopens with the last code, so a typo is quick to correct. */
export function ActivationCodeDialog(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { status } = useAppSelector(selectPurchase);
  const [lastCode, setLastCode] = useState('');
  const cancelPrompt = (): void => void dispatch(codePromptClosed(null));
  return (
    <Dialog
      visible={status === 'enteringCode'}
      title={t('subscription.enterCode')}
      onClose={cancelPrompt}
    >
      <ActivationCodeForm
        initialCode={lastCode}
        onChange={setLastCode}
        onSubmit={(code) => dispatch(codePromptClosed(code))}
        onCancel={cancelPrompt}
      />
    </Dialog>
  );
}

interface ActivationCodeFormProps {
  initialCode: string;
  onChange: (code: string) => void;
  onSubmit: (code: string) => void;
  onCancel: () => void;
}

function ActivationCodeForm({
  initialCode,
  onChange,
  onSubmit,
  onCancel,
}: ActivationCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({ defaultValues: { code: initialCode } });
  const submitCode = (): void => void handleSubmit(({ code }) => onSubmit(code.trim()))();
  return (
    <>
      <FormTextField
        control={control}
        name="code"
        rules={{ validate: (code) => code.trim() !== '' || t('subscription.codeRequired') }}
        label={t('subscription.code')}
        hint={t('subscription.codeHint')}
        placeholder="XXXX-XXXX-XXXX-XXXX"
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_INPUT_LENGTH}
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        onChangeText={onChange}
        onSubmitEditing={submitCode}
      />
      <DialogActions>
        <Button fill variant="secondary" label={t('common.cancel')} onPress={onCancel} />
        <Button fill label={t('subscription.activate')} onPress={submitCode} />
      </DialogActions>
    </>
  );
}
