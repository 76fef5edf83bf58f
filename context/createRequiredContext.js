import { createContext, use } from 'react';

/** Returns a context and the hook that reads it, which throws outside the context's provider. */
export default function createRequiredContext(name) {
  const Context = createContext(undefined);
  Context.displayName = name;

  function useRequiredContext() {
    const value = use(Context);
    if (value === undefined) throw new Error(`Context "${name}" has no provider`);
    return value;
  }
  return [Context, useRequiredContext];
}
