import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';

import { Field } from '@/core/components/form/field';
import { SegmentedControl } from '@/core/components/segmented-control';
import { strings as coreStrings } from '@/core/i18n/strings';
import { strings as sightingStrings } from '@/features/sightings/strings';

import { type Draft, hasContent } from '../../../../domain/draft';
import { strings } from '../../../../strings';
import { type Railcam, railcamPicker } from '../../../pickers';
import { useDraftField, useSightingFormContext } from '../_use-sighting-form';
import { ValueButton } from './_value-button';

const SOURCE_OPTIONS = [
  { value: 'trackside', label: sightingStrings.sources.trackside },
  { value: 'railcam', label: sightingStrings.sources.railcam },
] as const;

export function SourceField(): ReactNode {
  const { getValues } = useSightingFormContext();
  const source = useDraftField('source');
  const railcamName = useDraftField('railcamName');
  const railroadId = useDraftField('railroadId');
  const position = useDraftField('position');
  const openRailcamPicker = railcamPicker.useOpen();

  // With no railroad set, the railroad field selects the owner of the track.
  function setRailcam(railcam: Railcam): void {
    const isOtherRailcam = railcam.railcamName !== railcamName.value;
    if (isOtherRailcam && !hasContent(getValues())) railroadId.onChange(null);
    railcamName.onChange(railcam.railcamName);
    position.onChange(railcam.position);
  }

  // A GPS position must never carry over: a railcam's viewer is at home.
  function changeSource(nextSource: Draft['source']): void {
    if (nextSource === source.value) return;
    source.onChange(nextSource);
    setRailcam({ railcamName: '', position: null });
  }

  return (
    <>
      <SegmentedControl
        accessibilityLabel={strings.form.source}
        options={SOURCE_OPTIONS}
        value={source.value}
        onChange={changeSource}
      />
      {source.value === 'railcam' && (
        <Field label={strings.railcam.label} error={railcamName.error}>
          <ValueButton
            icon={Video}
            label={railcamName.value || strings.railcam.choose}
            accessibilityLabel={
              railcamName.value
                ? coreStrings.fieldValue(
                    strings.railcam.label,
                    railcamName.value
                  )
                : undefined
            }
            isInvalid={railcamName.error !== undefined}
            onPress={() => openRailcamPicker(null, setRailcam)}
          />
        </Field>
      )}
    </>
  );
}
