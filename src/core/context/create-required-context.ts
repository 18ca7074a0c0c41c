import { type Context, createContext, use } from 'react';

/** Returns a context and a hook that throws where no provider is mounted. */
export function createRequiredContext<Value>(
  name: string
): [Context<Value | undefined>, () => Value] {
  const context = createContext<Value | undefined>(undefined);

  function useRequiredContext(): Value {
    const value = use(context);
    if (value === undefined) throw new Error(`${name} has no provider`);
    return value;
  }

  return [context, useRequiredContext];
}
