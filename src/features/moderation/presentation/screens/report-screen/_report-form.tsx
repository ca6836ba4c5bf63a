import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '@/core/api/error-message';
import type { Input } from '@/core/api/types';
import { useApiMutation } from '@/core/api/use-api-mutation';
import { Banner } from '@/core/components/banner';
import { Button } from '@/core/components/button';
import { FormTextField } from '@/core/components/form/form-text-field';
import { useOverlays } from '@/core/components/overlays/use-overlays';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import { Text } from '@/core/components/text';
import { useDiscardGuard } from '@/core/navigation/use-discard-guard';

import {
  formatReason,
  MAX_DETAILS_LENGTH,
  reportFormSchema,
} from '../../../domain/report-form';
import { strings } from '../../../strings';
import { ReportChoices } from './_report-choices';

interface ReportFormProps {
  readonly title: string;
  readonly target: Omit<Input<'createReport'>['body'], 'reason'>;
}

export function ReportForm({ title, target }: ReportFormProps): ReactNode {
  const { report } = strings;
  const { showToast } = useOverlays();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { choice: '', details: '' },
  });
  const leaveForm = useDiscardGuard(formState.dirtyFields.details === true);
  const { mutate, isPending, error } = useApiMutation('createReport', {
    invalidates: ['listOpenReports'],
  });

  function finishReport(): void {
    showToast(report.sent);
    leaveForm();
  }

  const submitReport = handleSubmit((values) =>
    mutate(
      { body: { ...target, reason: formatReason(values) } },
      { onSuccess: finishReport }
    )
  );

  // The error of `choice` may be scrolled out of view, so the footer repeats it.
  const footerMessage =
    formState.errors.choice?.message ??
    (error && getErrorMessage(error, strings.errors));

  return (
    <ScrollScreen
      kind="modal"
      title={title}
      offlineMessage={report.offline}
      footer={
        <>
          {footerMessage && (
            <Banner key={formState.submitCount} message={footerMessage} />
          )}
          <Button
            label={report.submit}
            isLoading={isPending}
            requiresNetwork
            onPress={() => void submitReport()}
          />
        </>
      }
    >
      <ReportChoices
        control={control}
        choices={[
          ...(target.sightingId ? report.sightingReasons : report.userReasons),
          report.otherReason,
        ]}
      />
      <FormTextField
        control={control}
        name="details"
        label={report.details}
        placeholder={report.detailsPlaceholder}
        characterLimit={MAX_DETAILS_LENGTH}
        multiline
      />
      <Text variant="caption" color="textSecondary">
        {report.privacy}
      </Text>
    </ScrollScreen>
  );
}
