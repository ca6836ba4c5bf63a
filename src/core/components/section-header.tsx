import type { ReactNode } from 'react';

import { SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './button';
import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps {
  readonly title: string;
  readonly action?: ButtonAction;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={{ columnGap: SPACING.md }}>
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact />}
    </Row>
  );
}
