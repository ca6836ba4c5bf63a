import { useFocusEffect, useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { Button } from '@/core/components/button';
import { QueryFallback } from '@/core/components/query-fallback';
import { ScrollScreen } from '@/core/components/screen/scroll-screen';
import {
  FieldSkeletonBlocks,
  Skeleton,
  SkeletonBlock,
} from '@/core/components/skeleton';
import { useAnnouncement } from '@/core/hooks/use-announcement';
import { useIsNarrowLayout } from '@/core/hooks/use-is-narrow-layout';
import { goBack, useGoBackIfFocused } from '@/core/navigation/go-back';
import { useSession } from '@/core/session/session-context';
import { SPACING } from '@/core/theme/tokens';
import {
  type CurrentUser,
  useCurrentUser,
} from '@/features/auth/data/use-current-user';
import { getAccountRestriction } from '@/features/auth/domain/account';
import { HomeLocationEditor } from '@/features/auth/presentation/components/home-location-editor';

import { strings } from '../../../strings';
import { CodeStep } from './_code-step';
import { DeletionPendingStep } from './_deletion-pending-step';
import { HandleStep } from './_handle-step';
import { SuspendedStep } from './_suspended-step';
import { WelcomeStep } from './_welcome-step';

const RULES_SKELETON_HEIGHT = 228;

function HandleStepSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock width="70%" height={SPACING.xxl} />
      <SkeletonBlock width="90%" />
      <FieldSkeletonBlocks />
      <FieldSkeletonBlocks height={RULES_SKELETON_HEIGHT} />
    </Skeleton>
  );
}

function GuestSteps(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  if (isCodeSent)
    return <CodeStep email={email} onBack={() => setIsCodeSent(false)} />;
  return (
    <WelcomeStep
      initialEmail={email}
      onCodeSent={(recipient) => {
        setEmail(recipient);
        setIsCodeSent(true);
      }}
    />
  );
}

function FinishedStep(): ReactNode {
  useFocusEffect(goBack);
  return null;
}

function HomeStep(): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const goBackIfFocused = useGoBackIfFocused();
  useAnnouncement(strings.home.title);
  return (
    <HomeLocationEditor
      kind="tab"
      title={isNarrow ? strings.home.shortTitle : strings.home.title}
      actions={
        <Button
          label={strings.home.skip}
          variant="plain"
          isCompact
          onPress={goBack}
        />
      }
      onSaved={goBackIfFocused}
    />
  );
}

function AccountSteps({ user }: { readonly user: CurrentUser }): ReactNode {
  const isFocused = useIsFocused();
  // After a link, two sign-in screens can be on the stack. Only the one that
  // saves the handle asks for a home.
  const [hasHomeStep, setHasHomeStep] = useState(false);
  if (user.handle === null && hasHomeStep !== isFocused)
    setHasHomeStep(isFocused);

  const restriction = getAccountRestriction(user);
  if (!restriction) return hasHomeStep ? <HomeStep /> : <FinishedStep />;
  switch (restriction.kind) {
    case 'deletion_pending':
      return <DeletionPendingStep requestedAt={restriction.requestedAt} />;
    case 'suspended':
      return <SuspendedStep />;
    case 'handle_required':
      return <HandleStep />;
  }
}

/** Every step is part of this one route, so leaving it resumes the guest's task. */
export function SignInScreen(): ReactNode {
  const { session } = useSession();
  const userQuery = useCurrentUser();
  if (!session) return <GuestSteps />;
  if (userQuery.data) return <AccountSteps user={userQuery.data} />;
  return (
    <ScrollScreen kind="modal">
      <QueryFallback query={userQuery} skeleton={<HandleStepSkeleton />} />
    </ScrollScreen>
  );
}
