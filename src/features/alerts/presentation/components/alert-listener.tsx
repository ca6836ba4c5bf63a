import type { ReactNode } from 'react';

export function AlertListener(): ReactNode {
  return null;
}
