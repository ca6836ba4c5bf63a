import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { type Control, Controller, useFormState } from 'react-hook-form';

import { RowGroup } from '@/core/components/card';
import { FormTextField } from '@/core/components/form/form-text-field';
import { Toggle } from '@/core/components/form/toggle';
import { ListRow } from '@/core/components/list-row';

import {
  type EntryValues,
  type TargetType,
  TEXT_FIELDS,
} from '../../../domain/entry';
import type { FormInput, FormOutput } from '../../../domain/suggestion-form';
import { strings } from '../../../strings';
import { formatValue } from '../../format-value';

interface EntryFieldsProps {
  readonly control: Control<FormInput, unknown, FormOutput>;
  readonly targetType: TargetType;
  readonly entry: EntryValues;
}

export function EntryFields({
  control,
  targetType,
  entry,
}: EntryFieldsProps): ReactNode {
  const { dirtyFields } = useFormState({ control });
  return (
    <>
      {TEXT_FIELDS[targetType].map((field) => (
        <FormTextField
          key={field}
          control={control}
          name={field}
          label={strings.form.labels[field]}
          placeholder={strings.form.placeholders[field]}
          hint={
            dirtyFields[field] && entry[field]
              ? strings.form.previousValue(formatValue(entry, field))
              : undefined
          }
          inputMode={field === 'buildYear' ? 'numeric' : 'text'}
          autoCorrect={false}
        />
      ))}
      {targetType === 'locomotive' && (
        <RowGroup>
          <ListRow
            icon={Star}
            tone="warning"
            title={strings.form.heritage}
            subtitle={strings.form.heritageHint}
            trailing={
              <Controller
                control={control}
                name="isHeritage"
                render={({ field }) => (
                  <Toggle
                    accessibilityLabel={strings.form.heritage}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
            }
          />
        </RowGroup>
      )}
    </>
  );
}
