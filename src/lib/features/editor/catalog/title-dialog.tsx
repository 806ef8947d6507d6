import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TitleInput } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Dialog, DialogActions } from '@/src/lib/components/dialog';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { getErrorMessage } from '@/src/lib/i18n/error-message';

const MAX_TITLE_LENGTH = 120;

interface TitleFormProps {
  defaultTitle?: TitleInput;
  /** A rejection is shown in the dialog, which keeps the typed text. */
  onSave: (title: TitleInput) => Promise<unknown>;
  onClose: () => void;
}

/** Takes the English and Hindi titles of a chapter or topic. Once edited, only its buttons close it. */
export function TitleDialog({
  heading,
  ...props
}: TitleFormProps & { heading: string }): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  return (
    <Dialog visible title={heading} onClose={isDirty ? undefined : props.onClose}>
      <TitleForm {...props} onDirtyChange={setIsDirty} />
    </Dialog>
  );
}

function TitleForm({
  defaultTitle = { en: '', hi: '' },
  onSave,
  onClose,
  onDirtyChange,
}: TitleFormProps & { onDirtyChange: (isDirty: boolean) => void }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: defaultTitle,
  });
  const { isDirty, isSubmitting, errors } = formState;
  const rules = { validate: (text: string) => text.trim() !== '' || t('editor.required') };
  const fieldProps = { control, rules, maxLength: MAX_TITLE_LENGTH };

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitTitle = handleSubmit(async (title) => {
    try {
      await onSave(title);
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(t, error) });
    }
  });

  return (
    <>
      <FormTextField
        {...fieldProps}
        name="en"
        label={t('editorPatterns.fields.title.en')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('hi')}
      />
      <FormTextField
        {...fieldProps}
        name="hi"
        label={t('editorPatterns.fields.title.hi')}
        enterKeyHint="done"
        onSubmitEditing={() => void submitTitle()}
      />
      {errors.root?.message ? <Banner tone="danger" message={errors.root.message} /> : null}
      <DialogActions>
        <Button
          fill
          variant="secondary"
          label={t('common.cancel')}
          disabled={isSubmitting}
          onPress={onClose}
        />
        <Button
          fill
          label={t('editor.save')}
          loading={isSubmitting}
          onPress={() => void submitTitle()}
        />
      </DialogActions>
    </>
  );
}
