import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { RowGroup } from '@/core/components/card';
import { Field } from '@/core/components/form/field';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { SelectionIcon } from '@/core/components/selection-icon';
import { Touchable } from '@/core/components/touchable';

import type { ReportFormValues } from '../../../domain/report-form';
import { strings } from '../../../strings';

interface ReportChoicesProps {
  readonly control: Control<ReportFormValues>;
  readonly choices: readonly string[];
}

export function ReportChoices({
  control,
  choices,
}: ReportChoicesProps): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'choice',
    rules: { deps: 'details' },
  });
  return (
    <Field label={strings.report.question} error={fieldState.error?.message}>
      <Column role="radiogroup" aria-label={strings.report.question}>
        <RowGroup>
          {choices.map((choice) => {
            const isChosen = choice === field.value;
            return (
              <Touchable
                key={choice}
                role="radio"
                aria-checked={isChosen}
                onPress={() => field.onChange(choice)}
              >
                <ListRow
                  title={choice}
                  trailing={<SelectionIcon isSelected={isChosen} />}
                />
              </Touchable>
            );
          })}
        </RowGroup>
      </Column>
    </Field>
  );
}
