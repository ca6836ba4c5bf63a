import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './field';
import { Input, type InputProps } from './input';

interface FormTextFieldProps<Values extends FieldValues, Output>
  extends
    Omit<InputProps, 'value' | 'onChangeText' | 'maxLength'>,
    Omit<FieldProps, 'error'> {
  readonly control: Control<Values, unknown, Output>;
  readonly name: FieldPathByValue<Values, string>;
  /** Shows a counter. The form's schema enforces it, so a paste is never cut. */
  readonly characterLimit?: number;
}

/** A labelled input bound to a react-hook-form field, with its error. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  ...props
}: FormTextFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const text = String(value);
  return (
    <Field
      label={label}
      hint={characterLimit ? `${text.length} / ${characterLimit}` : hint}
      error={error?.message}
    >
      <Input
        aria-label={label}
        {...props}
        ref={ref}
        value={text}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={error !== undefined}
      />
    </Field>
  );
}
