import { createContext, use, type Context } from 'react';

/** Returns a context and a hook that throws when it is called outside providerName. */
export function createRequiredContext<Value>(
  providerName: string,
): [Context<Value | null>, () => Value] {
  const RequiredContext = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = use(RequiredContext);
    if (value === null) {
      throw new Error(`This hook requires an enclosing ${providerName}.`);
    }
    return value;
  }

  return [RequiredContext, useRequiredContext];
}
