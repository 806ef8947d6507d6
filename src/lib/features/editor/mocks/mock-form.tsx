import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Controller, FormProvider, useController, useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListExamsQuery, type CreateMockRequest } from '@/src/lib/api/api';
import { Button } from '@/src/lib/components/button';
import { ListGroup, SelectionRow } from '@/src/lib/components/list';
import { QueryState } from '@/src/lib/components/query-state';
import { ScreenContent, ScreenFooter } from '@/src/lib/components/screen';
import { SelectField } from '@/src/lib/components/select-field';
import { type FormExit, FormExitGuard } from '../form-exit-guard';
import { TitleFields } from '../title-fields';

interface MockFormProps {
  defaultValues: CreateMockRequest;
  /** The exam and the reservation are fixed once the mock exists. */
  isNew: boolean;
  /** Resolves with the path to show next, or with undefined when the save failed. */
  onSave: (values: CreateMockRequest) => Promise<string | undefined>;
}

export function MockForm({ defaultValues, isNew, onSave }: MockFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({ defaultValues });
  const { control, formState } = form;
  const [exit, setExit] = useState<FormExit>();

  const submitForm = form.handleSubmit(async (values) => {
    Keyboard.dismiss();
    const href = await onSave(values);
    if (href) setExit({ method: 'dismissTo', href });
  });

  return (
    <FormProvider {...form}>
      <ScreenContent>
        {isNew && <ExamField control={control} />}
        <TitleFields />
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
          onPress={() => void submitForm()}
        />
      </ScreenFooter>
      <FormExitGuard hasChanges={formState.isDirty} exit={exit} />
    </FormProvider>
  );
}

function ExamField({ control }: { control: Control<CreateMockRequest> }): ReactElement {
  const { t } = useTranslation();
  const examsQuery = useListExamsQuery();
  const { field, fieldState } = useController({
    control,
    name: 'examId',
    rules: { required: t('editorQuestions.chooseOne') },
  });
  return (
    <QueryState query={examsQuery} skeletonHeights={[72]}>
      {({ items }) => (
        <SelectField
          label={t('editorMocks.exam')}
          placeholder={t('editor.choose')}
          choices={items.map(({ id, name }) => ({ value: id, label: name }))}
          value={field.value}
          error={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    </QueryState>
  );
}
