import { type ReactNode, useEffect, useState } from 'react';
import type { DimensionValue } from 'react-native';

import { LIMITS } from '@/core/api/generated/limits';
import { Field } from '@/core/components/form/field';
import { BareInput, InputFrame } from '@/core/components/form/input';
import { Row } from '@/core/components/layout';
import { useChangeAnnouncement } from '@/core/hooks/use-announcement';
import { strings as coreStrings } from '@/core/i18n/strings';
import { useFontScale } from '@/core/theme/font-scale-limit';
import { SIZES } from '@/core/theme/tokens';
import { useRailroads } from '@/features/railroads/data/use-railroads';
import { getLocomotiveKey } from '@/features/railroads/domain/locomotive-identity';
import { endsWithSeparatingComma } from '@/features/railroads/domain/parse-locomotives';

import { readConsist } from '../../../../../domain/consist';
import type { Draft } from '../../../../../domain/draft';
import { strings } from '../../../../../strings';
import {
  useDraftField,
  useSightingFormContext,
} from '../../_use-sighting-form';
import { LocomotiveHint } from './_locomotive-hint';
import { LocomotiveToken } from './_locomotive-token';

/** Longer text, such as "BNSF 5225", does not fit the gap after the chips. */
const SHORT_TEXT_LENGTH = 5;
const SHORT_TEXT_WIDTH = 64;
const LONG_TEXT_WIDTH_PERCENT = 50;

function getInputMinWidth(
  text: string,
  unitCount: number,
  fontScale: number
): DimensionValue {
  // A full consist has no placeholder, so a wrapped input would be a blank row.
  if (text === '' && unitCount >= LIMITS.sightings.maxLocomotiveCount) return 0;
  return text.length > SHORT_TEXT_LENGTH
    ? `${LONG_TEXT_WIDTH_PERCENT * fontScale}%`
    : SHORT_TEXT_WIDTH * fontScale;
}

function getPlaceholder(unitCount: number): string | undefined {
  if (unitCount >= LIMITS.sightings.maxLocomotiveCount) return undefined;
  return unitCount > 0
    ? strings.locomotives.nextPlaceholder
    : strings.locomotives.placeholder;
}

function describeConsist(units: Draft['locomotives']): string {
  const { label, dpu, none } = strings.locomotives;
  const numbers = units.map(({ number, isDpu }) =>
    isDpu ? `${number} ${dpu}` : number
  );
  return coreStrings.fieldValue(label, numbers.join(', ') || none);
}

/** Typed text becomes chips on a separating comma, on return, and on leaving the field. */
export function LocomotiveField(): ReactNode {
  const form = useSightingFormContext();
  const railroads = useRailroads();
  const railroadId = useDraftField('railroadId').value;
  const chips = useDraftField('locomotives');
  const { ref, ...text } = useDraftField('locomotiveText');
  const fontScale = useFontScale();
  const [isFocused, setIsFocused] = useState(false);
  const [isRepeatSighting] = useState(
    railroadId !== null && chips.value.length === 0
  );
  const consist = readConsist(
    { railroadId, locomotives: chips.value, locomotiveText: text.value },
    railroads
  ).unwrapOr(chips.value);
  useChangeAnnouncement(describeConsist(chips.value));

  const { getFieldState, trigger } = form;
  // An error from before `railroads` loaded may name a valid reporting mark.
  useEffect(() => {
    if (getFieldState('locomotiveText').invalid) void trigger('locomotiveText');
  }, [railroads, getFieldState, trigger]);

  function commitText(): void {
    if (form.getValues('locomotiveText').trim() === '') return;
    const result = readConsist(form.getValues(), railroads);
    if (result.isOk()) {
      chips.onChange(result.value);
      text.onChange('');
    }
    void form.trigger('locomotiveText');
  }

  function changeText(nextText: string): void {
    form.clearErrors('locomotiveText');
    text.onChange(nextText);
    if (endsWithSeparatingComma(nextText, railroads)) commitText();
  }

  function changeChips(nextChips: typeof chips.value): void {
    chips.onChange(nextChips);
    if (text.error) void form.trigger('locomotiveText');
  }

  return (
    <Field
      label={strings.locomotives.label}
      hint={strings.locomotives.hint(consist.length)}
      error={text.error}
    >
      <InputFrame
        isFocused={isFocused}
        isInvalid={text.error !== undefined}
        isWrapping
      >
        {chips.value.map((unit) => (
          <LocomotiveToken
            key={getLocomotiveKey(unit)}
            unit={unit}
            consist={chips.value}
            defaultRailroadId={railroadId}
            onChange={changeChips}
          />
        ))}
        <BareInput
          ref={ref}
          aria-label={strings.locomotives.label}
          placeholder={getPlaceholder(chips.value.length)}
          value={text.value}
          onChangeText={changeText}
          onSubmitEditing={commitText}
          submitBehavior={text.value === '' ? 'blurAndSubmit' : 'submit'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            commitText();
          }}
          autoFocus={isRepeatSighting}
          autoCapitalize="characters"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          style={{
            minHeight: SIZES.touchTarget,
            minWidth: getInputMinWidth(
              text.value,
              chips.value.length,
              fontScale
            ),
          }}
        />
      </InputFrame>
      {consist.length > 0 && (
        <Row gap="xs" isWrapping>
          {consist.map((unit) => (
            <LocomotiveHint
              key={getLocomotiveKey(unit)}
              railroadId={unit.railroadId ?? railroadId}
              number={unit.number}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}
