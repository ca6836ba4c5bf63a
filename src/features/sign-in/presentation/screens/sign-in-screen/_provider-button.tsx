import type { ReactNode } from 'react';

import { Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { type ControlProps, Touchable } from '@/core/components/touchable';
import type { SocialSignInProvider } from '@/core/services/sign-in';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES } from '@/core/theme/tokens';

import { strings } from '../../../strings';
import { AppleLogo, GoogleLogo } from './_provider-logos';

interface ProviderButtonProps extends ControlProps {
  readonly name: SocialSignInProvider['name'];
}

/** Each provider's brand rules set the logo and colours of its button. */
export function ProviderButton({
  name,
  ...props
}: ProviderButtonProps): ReactNode {
  const { colors, scheme } = useTheme();
  const label = strings.welcome.providers[name];
  const isBlack = name === 'apple' && scheme === 'light';
  const foreground = isBlack ? 'white' : 'black';
  return (
    <Touchable {...props} aria-label={label}>
      <Row
        gap="sm"
        justify="center"
        padding="sm"
        style={{
          minHeight: SIZES.control,
          borderRadius: RADII.field,
          borderWidth: isBlack ? 0 : 1,
          borderColor: colors.border,
          backgroundColor: isBlack ? colors.black : colors.white,
        }}
      >
        {name === 'google' ? (
          <GoogleLogo />
        ) : (
          <AppleLogo color={colors[foreground]} />
        )}
        <Text variant="button" color={foreground}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
