import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TitleInput } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Button } from '@/src/lib/components/button';
import { Dialog, DialogActions } from '@/src/lib/components/dialog';
import { getErrorMessage } from '@/src/lib/i18n/error-message';
import { TitleFields } from '../title-fields';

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
  const form = useForm({ defaultValues: { title: defaultTitle } });
  const { isDirty, isSubmitting, errors } = form.formState;

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  const submitTitle = form.handleSubmit(async ({ title }) => {
    try {
      await onSave(title);
      onClose();
    } catch (error) {
      form.setError('root', { message: getErrorMessage(t, error) });
    }
  });

  return (
    <FormProvider {...form}>
      <TitleFields onSubmit={() => void submitTitle()} />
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
    </FormProvider>
  );
}
