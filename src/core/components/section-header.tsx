import type { PropsWithChildren, ReactNode } from 'react';

import { SPACING } from '../theme/tokens';
import { Button, type ButtonAction } from './button';
import { Row } from './layout';
import { Text } from './text';

interface SectionHeaderProps extends PropsWithChildren {
  readonly title: string;
  readonly action?: ButtonAction;
}

/** @param children - A control at the row's end, other than a text button. */
export function SectionHeader({
  title,
  action,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" isWrapping style={{ columnGap: SPACING.md }}>
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      {action && <Button {...action} variant="plain" isCompact />}
      {children}
    </Row>
  );
}
