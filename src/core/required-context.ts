import { type Context, use } from 'react';

/** Reads a context that has no meaningful default. */
export function useRequiredContext<Value>(
  context: Context<Value | null>
): Value {
  const value = use(context);
  if (value === null)
    throw new Error('The value of `context` is null: it has no provider');
  return value;
}
