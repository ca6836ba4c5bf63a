import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';

interface ProgressBarProps {
  readonly value: number;
  readonly max: number;
  readonly accessibilityLabel: string;
}

export function ProgressBar({
  value,
  max,
  accessibilityLabel,
}: ProgressBarProps): ReactNode {
  return (
    <Progress
      size="xs"
      aria-label={accessibilityLabel}
      value={clamp(value, 0, max)}
      max={max}
    >
      <ProgressFilledTrack />
    </Progress>
  );
}
