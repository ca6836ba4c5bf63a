import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { Field } from '@/core/components/form/field';
import { FormTextField } from '@/core/components/form/form-text-field';
import { InputFrame } from '@/core/components/form/input';
import { Icon } from '@/core/components/icon';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { strings as coreStrings } from '@/core/i18n/strings';
import { SPACING } from '@/core/theme/tokens';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { railroadPicker } from '@/features/railroads/presentation/railroad-picker';

import type { TargetType } from '../../../domain/entry';
import type { FormInput, FormOutput } from '../../../domain/suggestion-form';
import { strings } from '../../../strings';

interface IdentityFieldsProps {
  readonly control: Control<FormInput, unknown, FormOutput>;
  readonly targetType: TargetType;
}

/** The railroad and the number or code of a new entry. */
export function IdentityFields({
  control,
  targetType,
}: IdentityFieldsProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'railroadId' });
  const railroad = useRailroad(field.value);
  const openPicker = railroadPicker.useOpen();
  return (
    <>
      <Field label={strings.form.railroad} error={fieldState.error?.message}>
        <Touchable
          aria-label={
            railroad &&
            coreStrings.fieldValue(strings.form.railroad, railroad.name)
          }
          onPress={() =>
            openPicker(
              { selectedIds: railroad ? [railroad.id] : [], isMultiple: false },
              ([railroadId]) => field.onChange(railroadId)
            )
          }
        >
          <InputFrame isInvalid={fieldState.invalid}>
            <Text
              color={railroad ? 'text' : 'textSecondary'}
              isFlexible
              style={{ paddingVertical: SPACING.md }}
            >
              {railroad?.name ?? strings.form.chooseRailroad}
            </Text>
            <Icon icon={ChevronRight} color="textSecondary" />
          </InputFrame>
        </Touchable>
      </Field>
      <FormTextField
        control={control}
        name="entryKey"
        label={strings.form.keyLabels[targetType]}
        placeholder={strings.form.keyPlaceholders[targetType]}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
