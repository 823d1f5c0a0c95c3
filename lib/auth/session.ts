import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import { isUnauthorised } from '@/lib/api/api-error';
import { persistCache } from '@/lib/api/query-cache';
import type { Transport } from '@/lib/api/transport';
import type { Device, StoredSignIn } from '@/lib/device/device';
import { authEndpoints } from '@shared/contracts/auth';
import { meKey } from './me';
import { openMemberStorage, type MemberStorage } from './member-storage';
import type { SignOuts } from './sign-outs';

interface SessionState {
  account: { email: string; storage: MemberStorage } | null;
  /** Why the server last turned this sign-in away. */
  refusal: 'licence' | 'not_member' | null;
}

interface Parts {
  send: Transport;
  tokens: Device['tokens'];
  signOuts: SignOuts;
  queryClient: QueryClient;
}

export type Session = Awaited<ReturnType<typeof restoreSession>>;

/** Who is signed in on this device, starting from the stored sign-in if there is one. */
export async function restoreSession({ send, tokens, signOuts, queryClient }: Parts) {
  const store = createStore<SessionState>(() => ({ account: null, refusal: null }));
  let current: StoredSignIn | null = null;
  let refreshing: Promise<void> | null = null;
  let stopPersisting = () => {};

  async function begin(signIn: StoredSignIn) {
    const storage = openMemberStorage(signIn.email);
    current = signIn;
    queryClient.clear();
    stopPersisting = await persistCache(queryClient, storage);
    store.setState({ account: { email: signIn.email, storage }, refusal: null });
  }

  async function end() {
    const { account } = store.getState();
    current = null;
    stopPersisting();
    store.setState({ account: null, refusal: null });
    await Promise.all([tokens.clear(), account?.storage.wipe()]);
    queryClient.clear();
  }

  async function renew(signIn: StoredSignIn) {
    try {
      const renewed = await send(authEndpoints.refresh, { body: { refreshToken: signIn.refreshToken } });
      if (current !== signIn) return;
      current = { ...signIn, ...renewed };
      await tokens.save(current);
    } catch (error) {
      // Only the server's refusal signs out. A tunnel or a restart does not.
      if (!isUnauthorised(error)) throw error;
      if (current === signIn) await end();
    }
  }

  const stored = await tokens.load().catch(() => null);
  if (stored) await begin(stored);

  return {
    store,
    accessToken: () => current?.accessToken,

    setRefusal(refusal: SessionState['refusal']) {
      // A removed member's device would otherwise go on opening on the organisation's log and contacts.
      if (refusal === 'not_member' && queryClient.getQueryData(meKey)) queryClient.clear();
      store.setState({ refusal });
    },

    /** Replaces a refused access token, once however many ask. False when the sign-in is over. */
    async refresh(refusedToken: string | undefined) {
      if (current && current.accessToken === refusedToken) {
        refreshing ??= renew(current).finally(() => (refreshing = null));
        await refreshing;
      }
      return current !== null;
    },

    requestCode: (email: string) => send(authEndpoints.signIn, { body: { email } }),

    async signIn(email: string, code: string) {
      const reply = await send(authEndpoints.signIn, { body: { email, code } });
      if (!('accessToken' in reply)) return;
      await tokens.save({ email, ...reply });
      await begin({ email, ...reply });
    },

    /** Clears the tokens, the cache and the queue, without waiting for the server. */
    async signOut() {
      await Promise.all([current && signOuts.add(current.refreshToken), end()]);
    },
  };
}
