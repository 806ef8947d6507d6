import type { ReactElement } from 'react';
import { useController, type FieldPathByValue } from 'react-hook-form';
import { TextField, type TextFieldProps } from '@/src/lib/components/text-field';
import type { PatternValues } from './pattern-form-values';

/** A field of the pattern form. Its error comes from the server, which holds the rules. */
export function PatternField({
  name,
  ...props
}: TextFieldProps & { name: FieldPathByValue<PatternValues, string> }): ReactElement {
  const { field } = useController<PatternValues, typeof name>({ name });
  return <TextField {...props} value={field.value} onChangeText={field.onChange} />;
}
