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
  const clampedValue = clamp(value, 0, max);
  return (
    <Progress
      size="xs"
      aria-label={accessibilityLabel}
      // gluestack would report a percentage, whatever `max` is.
      aria-valuenow={clampedValue}
      value={clampedValue}
      max={max}
    >
      <ProgressFilledTrack />
    </Progress>
  );
}
