import type { PropsWithChildren, ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { LIMITS } from '@/core/api/generated/limits';
import { FormTextField } from '@/core/components/form/form-text-field';
import { useSnackbarSuppression } from '@/core/components/overlays/use-snackbar-suppression';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';

import type { ValidDraft } from '../../../../domain/draft';
import { strings } from '../../../../strings';
import type { SightingForm } from '../_use-sighting-form';
import { LocationField } from './_location-field';
import { LocomotiveField } from './_locomotive-field';
import { PhotoField } from './_photo-field';
import { RailroadField } from './_railroad-field';
import { SourceField } from './_source-field';
import { SubmitButton } from './_submit-button';
import { TrainFields } from './_train-fields';
import { usePhotoImport } from './_use-photo-import';
import { VisibilityField } from './_visibility-field';

interface SightingFormScreenProps extends PropsWithChildren {
  readonly form: SightingForm;
  readonly mode: 'new' | 'edit';
  readonly onSubmit: (draft: ValidDraft) => Promise<void>;
  readonly onClose?: () => void;
}

/** @param children - A notice above the fields. */
export function SightingFormScreen({
  form,
  mode,
  onSubmit,
  onClose,
  children,
}: SightingFormScreenProps): ReactNode {
  const isNew = mode === 'new';
  const photoImport = usePhotoImport(form, isNew);
  // On a short screen, a snackbar covers the direction pad.
  useSnackbarSuppression();
  return (
    <FormProvider {...form}>
      <ScrollScreen
        kind="modal"
        title={isNew ? strings.form.newTitle : strings.form.editTitle}
        offlineMessage={strings.form.offline}
        onClose={onClose}
        footer={
          <SubmitButton
            label={isNew ? strings.form.post : strings.form.save}
            isDisabled={photoImport.picker.isProcessing}
            onSubmit={onSubmit}
          />
        }
      >
        {children}
        <SourceField />
        <RailroadField />
        <LocomotiveField />
        <TrainFields />
        <LocationField />
        <PhotoField {...photoImport} />
        <FormTextField
          control={form.control}
          name="note"
          label={strings.form.note}
          placeholder={strings.form.notePlaceholder}
          characterLimit={LIMITS.sightings.maxNoteLength}
          multiline
        />
        <VisibilityField />
      </ScrollScreen>
    </FormProvider>
  );
}
