import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/theme';
import { AlertText } from './alert-text';
import { Button, type ButtonAction } from './button';
import { IconCircle } from './icon';
import { Column } from './layout';
import { LocomotiveDrawing } from './locomotive-drawing';
import { Text } from './text';

const DRAWING_WIDTH = 220;
const DRAWING_OPACITY = 0.45;

export interface EmptyStateProps {
  readonly title: string;
  readonly message?: string;
  /** Replaces the greyed-out locomotive. */
  readonly icon?: LucideIcon;
  readonly action?: ButtonAction;
  /** Whether a screen reader speaks `title`, for the result of a request. */
  readonly isAnnounced?: boolean;
}

export function EmptyState({
  title,
  message,
  icon,
  action,
  isAnnounced,
}: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  const Title = isAnnounced ? AlertText : Text;
  return (
    <Column
      align="center"
      justify="center"
      gap="lg"
      paddingX="lg"
      paddingY="xxl"
      style={{ flexGrow: 1 }}
    >
      {icon ? (
        <IconCircle icon={icon} size="xl" tone="neutral" />
      ) : (
        <Column style={{ opacity: DRAWING_OPACITY }}>
          <LocomotiveDrawing
            color={colors.pinOld}
            handrailColor={colors.textSecondary}
            width={DRAWING_WIDTH}
          />
        </Column>
      )}
      <Column gap="xs" style={{ alignSelf: 'stretch' }}>
        <Title role="heading" variant="sectionTitle" isCentered>
          {title}
        </Title>
        {message !== undefined && (
          <Text variant="callout" color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </Column>
      {action && (
        <Column style={{ minWidth: DRAWING_WIDTH }}>
          <Button {...action} />
        </Column>
      )}
    </Column>
  );
}
