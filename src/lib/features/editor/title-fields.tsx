import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TitleInput } from '@/src/lib/api/api';
import { FormTextField } from '@/src/lib/components/form-text-field';

const MAX_TITLE_LENGTH = 120;

/** The English and Hindi inputs for the `title` of the surrounding `FormProvider`. */
export function TitleFields({ onSubmit }: { onSubmit?: () => void }): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<{ title: TitleInput }>();
  const rules = { validate: (text: string) => text.trim() !== '' || t('editor.required') };
  const fieldProps = { control, rules, maxLength: MAX_TITLE_LENGTH };
  return (
    <>
      <FormTextField
        {...fieldProps}
        name="title.en"
        label={t('editorPatterns.fields.title.en')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('title.hi')}
      />
      <FormTextField
        {...fieldProps}
        name="title.hi"
        label={t('editorPatterns.fields.title.hi')}
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
