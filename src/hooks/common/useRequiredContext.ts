import { use, type Context } from 'react';

/** Reads a context whose default is `null`, and throws if it has no provider. */
export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}
