import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/lib/components/button';
import { Card } from '@/src/lib/components/card';
import { Column, Divider } from '@/src/lib/components/layout';
import { PatternField } from './pattern-field';
import type { PatternValues } from './pattern-form-values';

/** The pattern's year, its conducting body and the notes that Test Intro shows. */
export function SourceCard({ hasError }: { hasError: (path: string) => boolean }): ReactElement {
  const { t } = useTranslation();
  const notes = useFieldArray<PatternValues, 'notes'>({ name: 'notes' });
  return (
    <Card>
      <Column gap="md">
        <PatternField
          name="year"
          label={t('editorPatterns.fields.year')}
          inputMode="numeric"
          error={hasError('pattern.year') ? t('editorPatterns.errors.year') : undefined}
        />
        {(['conductingBody.en', 'conductingBody.hi'] as const).map((name) => (
          <PatternField
            key={name}
            name={name}
            label={t(`editorPatterns.fields.${name}`)}
            error={hasError(name) ? t('editor.required') : undefined}
          />
        ))}
        <PatternField
          name="officialUrl"
          label={t('editorPatterns.fields.officialUrl')}
          inputMode="url"
          autoCapitalize="none"
          error={hasError('officialUrl') ? t('editorPatterns.errors.officialUrl') : undefined}
        />
        {notes.fields.map((note, index) => (
          <Column key={note.id} gap="md">
            <Divider />
            {(['en', 'hi'] as const).map((language) => (
              <PatternField
                key={language}
                multiline
                name={`notes.${index}.${language}`}
                label={t(`editorPatterns.fields.note.${language}`)}
                error={
                  hasError(`pattern.notes.${index}.${language}`) ? t('editor.required') : undefined
                }
              />
            ))}
            <Button
              variant="text"
              icon="delete-outline"
              label={t('editorPatterns.removeNote')}
              onPress={() => notes.remove(index)}
            />
          </Column>
        ))}
        <Button
          variant="text"
          icon="plus"
          label={t('editorPatterns.addNote')}
          onPress={() => notes.append({ en: '', hi: '' })}
        />
      </Column>
    </Card>
  );
}
