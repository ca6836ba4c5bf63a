import type { ReactNode } from 'react';

export function VisibilityListener(): ReactNode {
  return null;
}
