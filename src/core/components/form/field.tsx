import type { PropsWithChildren, ReactNode } from 'react';

import { SPACING } from '../../theme/tokens';
import { AlertText } from '../alert-text';
import { Column, Row } from '../layout';
import { Text } from '../text';

export interface FieldProps {
  readonly label: string;
  /** Secondary text opposite the label, such as a counter. */
  readonly hint?: string;
  readonly error?: string;
}

/** The label above a form control and the error below it. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping style={{ columnGap: SPACING.sm }}>
        <Text variant="captionStrong" color="textSecondary">
          {label}
        </Text>
        {hint !== undefined && (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        )}
      </Row>
      {children}
      {error !== undefined && (
        <AlertText variant="caption" color="error">
          {error}
        </AlertText>
      )}
    </Column>
  );
}
