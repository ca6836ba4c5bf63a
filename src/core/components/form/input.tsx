import type { LucideIcon } from 'lucide-react-native';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useFontScaleLimit } from '../../theme/font-scale-limit';
import { useTheme } from '../../theme/theme';
import { RADII, SIZES, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { Icon } from '../icon';
import { Row } from '../layout';

const MULTILINE_MIN_HEIGHT = 96;

type InputHandle = ComponentRef<typeof TextInput>;

export interface InputProps extends TextInputProps {
  readonly ref?: Ref<InputHandle>;
  readonly icon?: LucideIcon;
  readonly trailing?: ReactNode;
  readonly isInvalid?: boolean;
}

/** A text input in our font and colours, without a frame. */
export function BareInput({
  style,
  ...props
}: TextInputProps & Pick<InputProps, 'ref'>): ReactNode {
  const { colors, scheme } = useTheme();
  const fontScaleLimit = useFontScaleLimit();
  const { fontFamily, fontSize } = TEXT_STYLES.body;
  return (
    <TextInput
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={fontScaleLimit}
      {...props}
      style={[
        {
          flex: 1,
          minWidth: 0,
          padding: 0,
          fontFamily,
          fontSize,
          color: colors.text,
        },
        // The frame shows the focus.
        { outlineStyle: 'solid', outlineWidth: 0 },
        style,
      ]}
    />
  );
}

interface InputFrameProps extends Pick<InputProps, 'isInvalid' | 'children'> {
  readonly isFocused?: boolean;
  readonly isWrapping?: boolean;
}

export function InputFrame({
  isFocused,
  isInvalid,
  isWrapping,
  children,
}: InputFrameProps): ReactNode {
  const { colors } = useTheme();
  const focusColor = isFocused ? colors.primary : colors.border;
  const borderColor = isInvalid ? colors.error : focusColor;
  return (
    <Row
      paddingX="md"
      isWrapping={isWrapping}
      style={{
        columnGap: SPACING.sm,
        minHeight: SIZES.control,
        alignContent: 'center',
        borderRadius: RADII.field,
        borderWidth: 1,
        borderColor,
        backgroundColor: colors.surface,
        boxShadow: isFocused ? `0px 0px 0px 1px ${borderColor}` : undefined,
      }}
    >
      {children}
    </Row>
  );
}

export function Input({
  icon,
  trailing,
  isInvalid,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {icon && <Icon icon={icon} color="textSecondary" />}
      <BareInput
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          { alignSelf: 'stretch', paddingVertical: SPACING.md },
          props.multiline && {
            minHeight: MULTILINE_MIN_HEIGHT,
            textAlignVertical: 'top',
          },
          style,
        ]}
      />
      {trailing}
    </InputFrame>
  );
}
