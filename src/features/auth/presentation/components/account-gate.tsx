import type { ReactNode } from 'react';

export function AccountGate(): ReactNode {
  return null;
}
