import { router } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import UserSearch from 'lucide-react-native/icons/user-search';
import Vote from 'lucide-react-native/icons/vote';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Card, RowGroup } from '@/core/components/card';
import { Column } from '@/core/components/layout';
import { ListRow } from '@/core/components/list-row';
import { LocomotiveDrawing } from '@/core/components/locomotive-drawing';
import { Text } from '@/core/components/text';
import { useTheme } from '@/core/theme/theme';
import { SIGN_IN_ACTION } from '@/features/auth/presentation/sign-in-action';

import { strings } from '../../../strings';

export function GuestProfile(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Card gap="xl" padding="xl">
        <LocomotiveDrawing color={colors.pinFresh} />
        <Column gap="sm">
          <Text role="heading" variant="title" isCentered>
            {strings.guest.title}
          </Text>
          <Text variant="callout" color="textSecondary" isCentered>
            {strings.guest.message}
          </Text>
        </Column>
        <Button {...SIGN_IN_ACTION} />
      </Card>
      <RowGroup>
        <ListRow
          title={strings.links.giveaways}
          icon={Gift}
          tone="pink"
          onPress={() => router.push('/giveaways')}
        />
        <ListRow
          title={strings.links.edits}
          icon={Vote}
          onPress={() => router.push('/edits')}
        />
        <ListRow
          title={strings.links.people}
          icon={UserSearch}
          tone="blue"
          onPress={() => router.push('/people')}
        />
      </RowGroup>
    </>
  );
}
