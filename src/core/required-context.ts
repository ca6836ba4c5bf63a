import { type Context, use } from 'react';

/** Reads a context that has no meaningful default. */
export function useRequiredContext<Value>(
  context: Context<Value | null>
): Value {
  const value = use(context);
  if (value === null) throw new Error('The context has no provider');
  return value;
}
