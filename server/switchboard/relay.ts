import type { LiveCall } from '@shared/contracts/live-calls';
import { randomUUID } from 'node:crypto';
import { send, type Topic } from '../events/bus';
import { Refusal } from '../http/refusal';
import type { Controller } from './controller';
import { orderPatienceMs, type Order } from './orders';
import type { Parts } from './parts';
import { asRefusal, linesDown } from './refusals';

interface Answer {
  questionId: string;
  from: string;
  call?: LiveCall | null;
  refusal?: Parameters<typeof asRefusal>[0];
}

/** Asks who controls a phone system, or any when `node` is null. */
const rollCalls: Topic<{ questionId: string; node: string | null }> = { name: 'roll_call' };
const orders: Topic<{ questionId: string; to: string; order: Order }> = { name: 'order' };
const answers: Topic<Answer> = { name: 'answer' };

const rollCallEveryMs = 200;
/** Long enough for a standby or a restarted server to take over. */
const takeOverMs = 3000;
/** With this server's own phone system down, only others that are already in control are waited for. */
const otherNodeMs = 600;

/** Carries orders over the bus to the process that can execute them. */
export function createRelay({ db, bus, log, telephony, processId }: Parts, ready: () => Controller | undefined) {
  const waiting = new Map<string, (answer?: Answer) => void>();

  /** Resolves to the first answer, if one comes in time. */
  async function ask(put: (questionId: string) => Promise<void>, patienceMs: number, repeatMs?: number) {
    const questionId = randomUUID();
    const answered = new Promise<Answer | undefined>((resolve) => waiting.set(questionId, resolve));
    const giveUp = () => waiting.get(questionId)?.();
    const limit = setTimeout(giveUp, patienceMs);
    const repeat = repeatMs && setInterval(() => put(questionId).catch(giveUp), repeatMs);
    try {
      await put(questionId);
      return await answered;
    } finally {
      clearTimeout(limit);
      clearInterval(repeat);
      waiting.delete(questionId);
    }
  }

  async function outcomeOf(order: Order): Promise<Pick<Answer, 'call' | 'refusal'>> {
    try {
      const controller = ready();
      if (!controller) throw linesDown();
      return { call: await controller.execute(order) };
    } catch (error) {
      if (!(error instanceof Refusal)) log.warn({ err: error, callId: order.callId }, 'order failed');
      const { status, code, wording } = error instanceof Refusal ? error : linesDown();
      return { refusal: { status, code, wording } };
    }
  }

  const listeners = [
    bus.listen(answers, (answer) => waiting.get(answer.questionId)?.(answer)),
    bus.listen(rollCalls, async ({ questionId, node }) => {
      if (ready() && (node ?? telephony.node) === telephony.node)
        await send(db, answers, { questionId, from: processId });
    }),
    bus.listen(orders, async ({ questionId, to, order }) => {
      if (to === processId) await send(db, answers, { questionId, from: processId, ...(await outcomeOf(order)) });
    }),
  ];

  return {
    async execute(order: Order, node: string | null): Promise<LiveCall | null> {
      const isOwnNodeDown = (node ?? telephony.node) === telephony.node && !(await telephony.isReachable());
      const present = await ask(
        (questionId) => send(db, rollCalls, { questionId, node }),
        isOwnNodeDown ? otherNodeMs : takeOverMs,
        rollCallEveryMs,
      );
      const answer =
        present &&
        (await ask((questionId) => send(db, orders, { questionId, to: present.from, order }), orderPatienceMs));
      if (!answer) throw linesDown();
      if (answer.refusal) throw asRefusal(answer.refusal);
      return answer.call ?? null;
    },
    stop: () => listeners.forEach((stop) => stop()),
  };
}
