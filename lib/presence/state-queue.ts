import type { InputOf, OutputOf } from '@shared/contracts/endpoint';
import type { ChosenState, presenceEndpoints } from '@shared/contracts/presence';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

type Choose = typeof presenceEndpoints.choose;

export interface StateChoice {
  state: ChosenState;
  stateUntil: string | null;
  note: string | null;
}

interface Queue {
  /** Only the latest choice waits, since it would win over the earlier ones anyway. */
  pending: (StateChoice & { changedAt: string }) | null;
  /** A choice that did not take effect: refused with a reason, or without one overtaken by a newer choice. */
  lost: { state: ChosenState; reason?: string } | null;
  recentNotes: string[];
}

interface Parts {
  storage: StateStorage;
  send: (body: InputOf<Choose, 'body'>) => Promise<OutputOf<Choose, 'reply'>>;
  /** The device's own clock, however wrong. */
  now: () => number;
}

const keptNotes = 4;

function isOutcomeOf({ state, stateUntil, note }: StateChoice, saved: OutputOf<Choose, 'reply'>, now: number) {
  if (stateUntil && Date.parse(stateUntil) <= now) return saved.chosenState === 'available';
  return saved.chosenState === state && saved.stateUntil === stateUntil && saved.note === note;
}

/** The member's choice of state, kept across restarts until the server has answered it. */
export function createStateQueue({ storage, send, now }: Parts) {
  const store = createStore<Queue>()(
    persist((): Queue => ({ pending: null, lost: null, recentNotes: [] }), {
      name: 'state-queue',
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  const stamp = () => new Date(now()).toISOString();
  const restored = Promise.resolve(store.persist.rehydrate());
  let sending = restored;

  async function sendPending() {
    const sent = store.getState().pending;
    if (!sent) return;
    let outcome: Partial<Queue> = {};
    try {
      const saved = await send({ ...sent, sentAt: stamp() });
      // A choice whose first reply was lost can lose to itself.
      const stands = saved.applied || isOutcomeOf(sent, saved, now());
      outcome = { pending: null, lost: stands ? null : { state: sent.state } };
    } catch (error) {
      const { status, message } = error as Error & { status?: number };
      if (status === 400) outcome = { pending: null, lost: { state: sent.state, reason: message } };
    }
    // The server dates a choice by its arrival, so one made meanwhile must not look older than a slow one before it.
    store.setState(({ pending }) =>
      pending && pending !== sent ? { pending: { ...pending, changedAt: stamp() } } : outcome,
    );
  }

  const flush = () => (sending = sending.then(sendPending));

  return {
    store,
    flush,
    async choose(choice: StateChoice) {
      await restored;
      store.setState(({ recentNotes }) => ({
        pending: { ...choice, changedAt: stamp() },
        lost: null,
        recentNotes:
          choice.note && !recentNotes.includes(choice.note)
            ? [choice.note, ...recentNotes].slice(0, keptNotes)
            : recentNotes,
      }));
      await flush();
    },
    dismissLoss: () => store.setState({ lost: null }),
  };
}
