import { timeoutManager } from '@tanstack/react-query';
import type { Transport } from '@/lib/api/transport';
import type { Device } from '@/lib/device/device';
import { authEndpoints } from '@shared/contracts/auth';

const longestRetryMs = 15_000;

export type SignOuts = Awaited<ReturnType<typeof resumeSignOuts>>;

/**
 * Until the server hears of a sign-out, it honours the refresh token and pushes callers' names to the device. So each
 * one is kept, also over a restart, and sent until it is answered. `onDelayed` tells that a first try failed.
 */
export async function resumeSignOuts(send: Transport, kept: Device['unsentSignOuts'], onDelayed: () => void) {
  const unsent = new Set(await kept.load().catch(() => null));
  // A store that cannot be written must not keep the server from being told.
  const save = () => (unsent.size > 0 ? kept.save([...unsent]) : kept.clear()).catch(() => {});

  async function deliver(refreshToken: string, failures = 0) {
    try {
      await send(authEndpoints.signOut, { body: { refreshToken } });
      unsent.delete(refreshToken);
      await save();
      return true;
    } catch {
      const pauseMs = Math.min(longestRetryMs, 500 * 2 ** failures);
      timeoutManager.setTimeout(() => deliver(refreshToken, failures + 1), pauseMs);
      return false;
    }
  }

  for (const refreshToken of unsent) void deliver(refreshToken);

  return {
    async add(refreshToken: string) {
      unsent.add(refreshToken);
      await save();
      void deliver(refreshToken).then((heard) => heard || onDelayed());
    },
  };
}
