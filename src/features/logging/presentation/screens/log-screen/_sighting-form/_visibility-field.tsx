import type { ReactNode } from 'react';

import { Field } from '@/core/components/form/field';
import { SegmentedControl } from '@/core/components/segmented-control';

import { strings } from '../../../../strings';
import { useDraftField } from '../_use-sighting-form';

const VISIBILITY_OPTIONS = [
  { value: 'public', label: strings.form.visibilities.public },
  { value: 'followers', label: strings.form.visibilities.followers },
] as const;

export function VisibilityField(): ReactNode {
  const { value, onChange } = useDraftField('visibility');
  return (
    <Field label={strings.form.visibility}>
      <SegmentedControl
        accessibilityLabel={strings.form.visibility}
        options={VISIBILITY_OPTIONS}
        value={value}
        onChange={onChange}
      />
    </Field>
  );
}
