import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';

import { Button } from '@/core/components/button';
import { Column } from '@/core/components/layout';
import { Text } from '@/core/components/text';
import { strings as proposalStrings } from '@/features/proposals/strings';

import { strings } from '../../strings';

export function SuggestCorrection({
  onPress,
}: {
  readonly onPress: () => void;
}): ReactNode {
  return (
    <Column gap="sm">
      <Button
        label={proposalStrings.suggestCorrection}
        icon={Pencil}
        variant="tinted"
        onPress={onPress}
      />
      <Text variant="caption" color="textSecondary" isCentered>
        {strings.unverified}
      </Text>
    </Column>
  );
}
