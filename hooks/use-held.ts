import { useState } from 'react';

/** Follows the value, except that while `held` it stays what it was when the hold began. */
export function useHeld<Value>(value: Value, held: boolean) {
  const [kept, setKept] = useState(value);
  if (!held && kept !== value) setKept(value);
  return kept;
}
