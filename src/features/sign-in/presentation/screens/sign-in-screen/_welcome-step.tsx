import { Image } from 'expo-image';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/core/components/button';
import { IconButton } from '@/core/components/icon-button';
import { Column, Row } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { Touchable } from '@/core/components/touchable';
import { strings as coreStrings } from '@/core/i18n/strings';
import { goBack } from '@/core/navigation/go-back';
import { useServices } from '@/core/services/services-context';
import { useTheme } from '@/core/theme/theme';
import { RADII, SIZES, SPACING } from '@/core/theme/tokens';
import { LEGAL_PAGES } from '@/features/legal/presentation/legal-pages';

import { strings } from '../../../strings';
import { EmailForm, type EmailFormProps } from './_email-form';
import { MapBackdrop } from './_map-backdrop';
import { SocialSignIn } from './_social-sign-in';

const APP_ICON = require('@/assets/icon.png');

/** Keeps the button below the email field above the keyboard. */
const KEYBOARD_CLEARANCE = 2 * SIZES.control;

function LegalLinks(): ReactNode {
  return (
    <Row isWrapping justify="center" style={{ columnGap: SPACING.md }}>
      {LEGAL_PAGES.map(({ id, title, shortTitle }) => (
        <Touchable
          key={id}
          role="link"
          aria-label={title}
          onPress={() => router.navigate(`/legal/${id}`)}
          style={{
            minHeight: SIZES.touchTarget,
            justifyContent: 'center',
            paddingHorizontal: SPACING.sm,
          }}
        >
          <Text variant="caption" color="textSecondary">
            {shortTitle}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

/** Keeps content that the keyboard scrolls up apart from the status bar. */
function StatusBarBackdrop(): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      testID="status-bar-backdrop"
      style={{
        position: 'absolute',
        top: 0,
        left: 0,
        right: 0,
        height: insets.top,
        backgroundColor: colors.background,
      }}
    />
  );
}

export function WelcomeStep(props: EmailFormProps): ReactNode {
  const { colors } = useTheme();
  const { SignInShortcuts } = useServices();
  const insets = useSafeAreaInsets();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Column isFlexible>
      <KeyboardAwareScrollView
        testID="welcome-step"
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SPACING.sm)
        }
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
      >
        <MapBackdrop />
        <Column
          style={{
            position: 'absolute',
            top: insets.top + SPACING.sm,
            left: SPACING.lg,
          }}
        >
          <IconButton
            icon={X}
            accessibilityLabel={coreStrings.close}
            onPress={goBack}
          />
        </Column>
        <Column gap="md" paddingX="xl" style={{ marginTop: -SIZES.control }}>
          <Image
            source={APP_ICON}
            style={{
              width: SIZES.thumbnail,
              height: SIZES.thumbnail,
              borderRadius: RADII.field,
            }}
          />
          <Column gap="xs" style={{ paddingBottom: SPACING.sm }}>
            <Text role="heading" variant="largeTitle">
              {strings.welcome.appName}
            </Text>
            <Text color="textSecondary">{strings.welcome.tagline}</Text>
          </Column>
          <EmailForm {...props} />
          <SocialSignIn />
          {SignInShortcuts && <SignInShortcuts />}
          <Column>
            <Button
              label={strings.welcome.browse}
              variant="plain"
              onPress={goBack}
            />
            <LegalLinks />
          </Column>
        </Column>
      </KeyboardAwareScrollView>
      {isScrolled && <StatusBarBackdrop />}
    </Column>
  );
}
