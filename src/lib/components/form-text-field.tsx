import type { ReactElement } from 'react';
import {
  Controller,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './text-field';

type FormTextFieldProps<Values extends FieldValues> = Omit<TextFieldProps, 'value' | 'error'> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a react-hook-form field. The rules' messages are user text. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...props
}: FormTextFieldProps<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          {...props}
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onBlur={field.onBlur}
          onChangeText={(text) => {
            field.onChange(text);
            props.onChangeText?.(text);
          }}
        />
      )}
    />
  );
}
