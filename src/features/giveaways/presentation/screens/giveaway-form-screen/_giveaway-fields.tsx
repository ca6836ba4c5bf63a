import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { LIMITS } from '@/core/api/generated/limits';
import { Field } from '@/core/components/form/field';
import { FormTextField } from '@/core/components/form/form-text-field';
import { Row } from '@/core/components/layout';
import { useServices } from '@/core/services/services-context';

import type {
  GiveawayFormOutput,
  GiveawayFormValues,
} from '../../../domain/giveaway-form';
import { strings } from '../../../strings';

const RULES_MIN_HEIGHT = 260;

const { form } = strings;

interface GiveawayFieldsProps {
  readonly control: Control<GiveawayFormValues, unknown, GiveawayFormOutput>;
}

interface TimeFieldProps extends GiveawayFieldsProps {
  readonly name: 'startsAt' | 'endsAt';
}

function TimeField({ control, name }: TimeFieldProps): ReactNode {
  const { DateTimePicker } = useServices();
  const { field, fieldState } = useController({
    control,
    name,
    rules: { deps: 'endsAt' },
  });
  return (
    <Field label={form[name]} error={fieldState.error?.message}>
      <Row>
        <DateTimePicker
          mode="datetime"
          accessibilityLabel={form[name]}
          value={new Date(field.value)}
          onChange={(time) => field.onChange(time.toISOString())}
        />
      </Row>
    </Field>
  );
}

export function GiveawayFields({ control }: GiveawayFieldsProps): ReactNode {
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={form.title}
        placeholder={form.titlePlaceholder}
        characterLimit={LIMITS.giveaways.maxTitleLength}
      />
      <FormTextField
        control={control}
        name="description"
        label={form.description}
        placeholder={form.descriptionPlaceholder}
        characterLimit={LIMITS.giveaways.maxDescriptionLength}
        multiline
      />
      <TimeField control={control} name="startsAt" />
      <TimeField control={control} name="endsAt" />
      <FormTextField
        control={control}
        name="minSightings"
        label={form.minSightings}
        hint={form.minSightingsHint}
        inputMode="numeric"
      />
      <FormTextField
        control={control}
        name="rules"
        label={form.rules}
        characterLimit={LIMITS.giveaways.maxRulesLength}
        multiline
        style={{ minHeight: RULES_MIN_HEIGHT }}
      />
    </>
  );
}
