import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormTextField } from '@/src/lib/components/form-text-field';
import type { TextFieldProps } from '@/src/lib/components/text-field';
import { LANGUAGE_NAMES } from '@/src/lib/i18n/language';
import { type QuestionControl, getSourceLanguages } from './question-form-values';

interface BilingualFieldProps extends Pick<TextFieldProps, 'maxLength' | 'style'> {
  control: QuestionControl;
  name: 'stimulus.passage' | 'stem' | 'solution' | `options.${number}`;
  /** Prefixes the language in the accessible name of each input. */
  title: string;
}

/** One input per source language of the question. */
export function BilingualField({
  control,
  name,
  title,
  ...props
}: BilingualFieldProps): ReactElement {
  const sourceLang = useWatch({ control, name: 'sourceLang' });
  return (
    <>
      {getSourceLanguages(sourceLang).map((language) => (
        <FormTextField
          key={language}
          multiline
          autoCorrect={false}
          control={control}
          name={`${name}.${language}`}
          label={LANGUAGE_NAMES[language]}
          aria-label={`${title}, ${LANGUAGE_NAMES[language]}`}
          {...props}
        />
      ))}
    </>
  );
}
