import type { Device, Secret, StoredSignIn } from './device';

export const inTab = <Value>(key: string): Secret<Value> => ({
  load: async () => JSON.parse(sessionStorage.getItem(key) ?? 'null'),
  save: async (value) => sessionStorage.setItem(key, JSON.stringify(value)),
  clear: async () => sessionStorage.removeItem(key),
});

const signIn = inTab<StoredSignIn>('luuri.sign-in');
const tabKey = 'luuri.tab';
/** On a reload, the page before may take a moment to let go. */
const handOverMs = 2000;

/** Takes a lock for as long as the page lives. False when another tab has it. */
const hold = (name: string, options: LockOptions = { ifAvailable: true }) =>
  new Promise<boolean>((resolve) => {
    navigator.locks
      .request(name, options, (lock) => (lock ? new Promise(() => resolve(true)) : resolve(false)))
      .catch((error: Error) => resolve(error.name === 'SecurityError'));
  });

/** "Duplicate tab" copies session storage, and two tabs with one refresh token would end each other's sign-in. */
async function dropCopiedSignIn() {
  const name = sessionStorage.getItem(tabKey);
  // First without the time limit, which a slow device could spend on starting while the lock is free.
  if (name && ((await hold(name)) || (await hold(name, { signal: AbortSignal.timeout(handOverMs) })))) return;
  if (name) await signIn.clear();
  const ownName = `${tabKey} ${crypto.randomUUID()}`;
  sessionStorage.setItem(tabKey, ownName);
  await hold(ownName);
}

/** Session storage gives each tab a sign-in of its own. */
export function tabTokens(): Device['tokens'] {
  let checked: Promise<void> | undefined;
  return {
    ...signIn,
    async load() {
      // Without HTTPS a browser has no locks.
      if (window.isSecureContext) await (checked ??= dropCopiedSignIn());
      return signIn.load();
    },
  };
}
