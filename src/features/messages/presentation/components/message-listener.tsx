import type { ReactNode } from 'react';

export function MessageListener(): ReactNode {
  return null;
}
