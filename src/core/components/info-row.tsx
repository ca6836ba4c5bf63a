import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '../theme/colors';
import { IconCircle } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';

export interface InfoRowProps {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  readonly title: string;
  readonly body: string;
}

/** A titled paragraph in a `RowGroup`. */
export function InfoRow({
  icon,
  tone,
  title,
  body,
  children,
}: PropsWithChildren<InfoRowProps>): ReactNode {
  return (
    <Row gap="md" paddingY="md" align="flex-start">
      <IconCircle icon={icon} tone={tone} />
      <Column isFlexible gap="xs" paddingY="xs">
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary">
          {body}
        </Text>
        {children}
      </Column>
    </Row>
  );
}
