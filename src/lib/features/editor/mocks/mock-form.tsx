import { useEffect, useState, type ReactElement } from 'react';
import { router, type Href } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, type CreateMockRequest } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { DiscardGuard } from '@/src/lib/components/discard-guard';
import { FormTextField } from '@/src/lib/components/form-text-field';
import { ListGroup, SelectionRow } from '@/src/lib/components/list';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { SelectField } from '@/src/lib/components/select-field';

interface MockFormProps {
  defaultValues: CreateMockRequest;
  /** The exam and the reservation are fixed once the mock exists. */
  isNew: boolean;
  /** Resolves with the screen to show next, or with undefined when the save failed. */
  onSave: (values: CreateMockRequest) => Promise<Href | undefined>;
}

export function MockForm({ defaultValues, isNew, onSave }: MockFormProps): ReactElement {
  const { t } = useTranslation();
  const { data: exams } = useListExamsQuery();
  const { control, handleSubmit, formState } = useForm({ defaultValues });
  const [nextHref, setNextHref] = useState<Href>();
  const rules = { validate: (text: unknown) => String(text).trim() !== '' || t('editor.required') };

  // Navigates after the render in which `DiscardGuard` stops blocking.
  useEffect(() => {
    if (nextHref) router.dismissTo(nextHref);
  }, [nextHref]);

  return (
    <>
      <ScreenContent>
        {isNew && (
          <Controller
            control={control}
            name="examId"
            rules={rules}
            render={({ field, fieldState }) => (
              <SelectField
                label={t('editorMocks.exam')}
                placeholder={t('editor.choose')}
                choices={exams?.items.map(({ id, name }) => ({ value: id, label: name })) ?? []}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        )}
        {(['title.en', 'title.hi'] as const).map((name) => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            rules={rules}
            maxLength={120}
            label={t(`editorPatterns.fields.${name}`)}
          />
        ))}
        <ListGroup>
          {(isNew ? (['isFree', 'isReserved'] as const) : (['isFree'] as const)).map((name) => (
            <Controller
              key={name}
              control={control}
              name={name}
              render={({ field }) => (
                <SelectionRow
                  role="checkbox"
                  title={t(`editorMocks.${name}.title`)}
                  subtitle={t(`editorMocks.${name}.subtitle`)}
                  selected={field.value}
                  onPress={() => field.onChange(!field.value)}
                />
              )}
            />
          ))}
        </ListGroup>
      </ScreenContent>
      <ScreenFooter>
        <Button
          label={t(isNew ? 'editorMocks.createAndFill' : 'editor.save')}
          loading={formState.isSubmitting}
          onPress={() => void handleSubmit(async (values) => setNextHref(await onSave(values)))()}
        />
      </ScreenFooter>
      <DiscardGuard hasChanges={formState.isDirty && !nextHref} />
    </>
  );
}
