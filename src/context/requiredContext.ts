import {createContext, use, type Context} from 'react';

/** A context and its reader, which fails loudly outside the provider. */
export function requiredContext<T>(name: string): [Context<T | null>, () => T] {
  const context = createContext<T | null>(null);
  const useValue = (): T => {
    const value = use(context);
    if (value === null) throw new Error(`No ${name} was provided.`);
    return value;
  };
  return [context, useValue];
}
