import { range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { LIMITS } from '@/core/api/generated/limits';
import { BareInput, InputFrame } from '@/core/components/form/input';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { MAX_CHROME_FONT_SCALE, SPACING } from '@/core/theme/tokens';

import { strings } from '../../../strings';

const { codeLength } = LIMITS.auth;
/** iOS sends no touches to a view whose opacity is below 0.01. */
const HIDDEN_OPACITY = 0.011;

/** A whole code that is appended to `previousCode` replaces it. */
function parseCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.slice(previousCode.length);
  const code = appendedDigits.length >= codeLength ? appendedDigits : digits;
  return code.slice(0, codeLength);
}

interface CodeInputProps {
  readonly value: string;
  readonly isInvalid: boolean;
  readonly onChange: (digits: string) => void;
}

/** One invisible input above the boxes, so that paste and autofill work. */
export function CodeInput({
  value,
  isInvalid,
  onChange,
}: CodeInputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column>
      <Row gap="sm" aria-hidden>
        {range(codeLength).map((index) => (
          <Column key={index} isFlexible>
            <InputFrame
              isInvalid={isInvalid}
              isFocused={isFocused && index === value.length}
            >
              <Text
                variant="title"
                isCentered
                isFlexible
                style={{ marginHorizontal: -SPACING.sm }}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
              >
                {value[index]}
              </Text>
            </InputFrame>
          </Column>
        ))}
      </Row>
      <BareInput
        aria-label={strings.code.label}
        value={value}
        // A tap on the first box would move the caret into the invisible text.
        selection={{ start: value.length, end: value.length }}
        onChangeText={(text) => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        // `caretHidden` would disable Android's paste menu (react-native#14457).
        selectionHandleColor="transparent"
        style={[StyleSheet.absoluteFill, { opacity: HIDDEN_OPACITY }]}
      />
    </Column>
  );
}
