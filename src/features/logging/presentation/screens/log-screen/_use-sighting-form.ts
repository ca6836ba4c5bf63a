import { zodResolver } from '@hookform/resolvers/zod';
import {
  type PathValue,
  type RefCallBack,
  useController,
  useForm,
  useFormContext,
  type UseFormReturn,
} from 'react-hook-form';

import { useRailroads } from '@/features/railroads/data/use-railroads';

import type { Draft, ValidDraft } from '../../../domain/draft';
import { createDraftSchema } from '../../../domain/draft-schema';

export type SightingForm = UseFormReturn<Draft, unknown, ValidDraft>;

export function useSightingForm(
  defaultValues: Draft,
  publishedObservedAt?: string
): SightingForm {
  const railroads = useRailroads();
  return useForm<Draft, unknown, ValidDraft>({
    defaultValues,
    // The default skips an invalid picker, and focuses an input below it.
    shouldFocusError: false,
    resolver: zodResolver(
      createDraftSchema({ railroads, publishedObservedAt })
    ),
  });
}

export function useSightingFormContext(): SightingForm {
  return useFormContext<Draft, unknown, ValidDraft>();
}

interface DraftField<Value> {
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly error: string | undefined;
  readonly ref: RefCallBack;
}

/** One field of the enclosing form. */
export function useDraftField<Name extends keyof Draft>(
  name: Name
): DraftField<PathValue<Draft, Name>> {
  const { field, fieldState } = useController<Draft, Name>({ name });
  return {
    value: field.value,
    onChange: field.onChange,
    error: fieldState.error?.message,
    ref: field.ref,
  };
}
