import type { ReactNode } from 'react';

import { Button } from './button';
import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  readonly title: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md">
      <Text role="heading" variant="sectionTitle" isFlexible>
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact />}
    </Row>
  );
}
