import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApiList } from '@/core/api/use-api-list';
import { Column, Divider } from '@/core/components/layout';
import { Screen, type ScreenProps } from '@/core/components/screen/screen';
import { useServerEvent } from '@/core/realtime/use-realtime';

import type { ThreadSide } from '../../../domain/message';
import { strings } from '../../../strings';
import { Composer } from './_composer';
import { MessageList } from './_message-list';

/** Fills the space that the footer vacates and covers as it rises. */
function KeyboardSpacer(): ReactNode {
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const { bottom } = useSafeAreaInsets();
  const style = useAnimatedStyle(() => ({
    height: Math.max(0, -keyboardOffset.value - bottom),
  }));
  return <Animated.View style={style} />;
}

function useIncomingMessageAnnouncement(side: ThreadSide): void {
  const isFocused = useIsFocused();
  useServerEvent('message:new', ({ userId, isFromTeam, text }) => {
    if (isFocused && userId === side.userId && isFromTeam !== side.isTeam)
      AccessibilityInfo.announceForAccessibility(
        strings.incomingMessage(text || strings.photo)
      );
  });
}

interface ThreadProps extends Pick<
  ScreenProps,
  'title' | 'actions' | 'toolbar'
> {
  readonly side: ThreadSide;
  readonly empty: ReactElement;
}

/** A support thread as a whole screen, for its user or for the team. */
export function Thread({
  side,
  empty,
  ...screenProps
}: ThreadProps): ReactNode {
  const query = useApiList(
    'listMessages',
    { path: { userId: side.userId } },
    { refetchOnMount: 'always' }
  );
  useIncomingMessageAnnouncement(side);
  return (
    <Screen
      {...screenProps}
      offlineMessage={strings.offline}
      footer={query.data && <Composer side={side} />}
    >
      <Divider />
      <Column isFlexible>
        <MessageList query={query} side={side} empty={empty} />
      </Column>
      <KeyboardSpacer />
    </Screen>
  );
}
