import type { ReactNode } from 'react';

export function SightingSync(): ReactNode {
  return null;
}
