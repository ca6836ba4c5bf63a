import AtSign from 'lucide-react-native/icons/at-sign';
import type { ComponentProps, ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField } from '@/core/components/form/form-text-field';

import { strings } from '../../strings';

export function HandleField<Values extends FieldValues, Output>(
  props: Omit<ComponentProps<typeof FormTextField<Values, Output>>, 'label'>
): ReactNode {
  return (
    <FormTextField
      {...props}
      label={strings.handle.label}
      hint={strings.handle.hint}
      icon={AtSign}
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
