import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/core/api/error-message';
import { LIMITS } from '@/core/api/generated/limits';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { FormTextField } from '@/core/components/form/form-text-field';
import { Row } from '@/core/components/layout';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';
import { useRequireSignIn } from '@/features/auth/presentation/hooks/use-require-sign-in';
import { useRailroad } from '@/features/railroads/data/use-railroads';
import { LocomotiveChip } from '@/features/railroads/presentation/components/locomotive-chip';

import type { EntryValues, SuggestionTarget } from '../../../domain/entry';
import {
  createDefaultValues,
  createFormSchema,
  createProposal,
  type FormOutput,
} from '../../../domain/suggestion-form';
import { strings } from '../../../strings';
import { EntryFields } from './_entry-fields';
import { IdentityFields } from './_identity-fields';

const { maxReasonLength, queueScore, lifetimeDays } = LIMITS.proposals;

interface SuggestFormProps {
  readonly target: SuggestionTarget;
  /** Empty for a new entry. */
  readonly initialEntry: EntryValues;
}

export function SuggestForm({
  target,
  initialEntry,
}: SuggestFormProps): ReactNode {
  // A refetch must not turn a field that the user left alone into a change.
  const [entry] = useState(initialEntry);
  const { targetType, targetId, entryKey = '' } = target;
  const railroad = useRailroad(target.railroadId);
  const { showToast } = useOverlays();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(createFormSchema(target)),
    defaultValues: createDefaultValues(target, entry),
  });
  const leaveForm = useDiscardGuard(formState.isDirty);
  const creation = useApiMutation('createProposal', {
    invalidates: ['listOpenProposals', 'listOwnProposals'],
    onError: (error) =>
      setError('root', { message: getErrorMessage(error, strings.errors) }),
  });

  const submitProposal = useRequireSignIn((values: FormOutput) => {
    const body = createProposal(target, entry, values);
    if (!body) {
      const { noChanges, noDetails } = strings.form;
      return setError('root', { message: targetId ? noChanges : noDetails });
    }
    const onSuccess = (): void => {
      showToast(strings.form.submitted);
      leaveForm();
    };
    creation.mutate({ body }, { onSuccess });
  });

  // A failed submit scrolls to a text field by focusing it, but not to a picker.
  const footerError = formState.errors.railroadId ?? formState.errors.root;
  return (
    <ScrollScreen
      kind="modal"
      title={
        targetId ? strings.form.correctionTitle : strings.newEntries[targetType]
      }
      offlineMessage={strings.form.offline}
      footer={
        <>
          {footerError?.message && (
            <Banner key={formState.submitCount} message={footerError.message} />
          )}
          <Button
            label={strings.form.submit}
            requiresNetwork
            isLoading={creation.isPending}
            onPress={() =>
              void handleSubmit((values) => submitProposal(values))()
            }
          />
        </>
      }
    >
      {targetId ? (
        <Row gap="sm" isWrapping>
          <LocomotiveChip railroadId={railroad?.id ?? null} number={entryKey} />
          <Text variant="callout" color="textSecondary">
            {railroad?.name}
          </Text>
        </Row>
      ) : (
        <IdentityFields control={control} targetType={targetType} />
      )}
      <EntryFields control={control} targetType={targetType} entry={entry} />
      <FormTextField
        control={control}
        name="reason"
        label={strings.form.reason}
        placeholder={strings.form.reasonPlaceholder}
        characterLimit={maxReasonLength}
        multiline
      />
      <Text variant="caption" color="textSecondary">
        {strings.form.process(queueScore, lifetimeDays)}
      </Text>
    </ScrollScreen>
  );
}
