import type { ReactNode } from 'react';

export function BadgeCelebration(): ReactNode {
  return null;
}
