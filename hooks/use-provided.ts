import { useContext, type Context } from 'react';

/** Reads a context that has no sensible default. */
export function useProvided<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('A hook was used outside the part of the app that provides its context.');
  return value;
}
