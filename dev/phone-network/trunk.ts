import { randomUUID } from 'node:crypto';
import type { EndCause } from '../../server/call-flow/lines';
import type { Exchange } from './exchange';
import { newLine, type Line } from './line';

/** What a number does when it is dialled. An operator's voicemail answers without having rung. */
export type Behaviour = 'rings' | 'voicemail' | Exclude<EndCause, 'normal' | 'no_answer'>;

const voicemailAnswersAfterMs = 300;
const dialplanRetriesForMs = 15_000;
const outageRingSec = 60;

/** The operator's side: calls coming in and going out, and the dialplan that holds a caller while no server answers. */
export function createTrunk(exchange: Exchange) {
  const history: Line[] = [];
  /** Callers whom no server has been told of. */
  const waiting = new Set<Line>();
  const behaviours = new Map<string, Behaviour>();
  let outageNumbers: ReadonlyMap<string, string> = new Map();

  function open(fields: Pick<Line, 'id' | 'number' | 'shows' | 'arrival' | 'controlled'>): Line {
    const line = newLine({ ...fields, startedAt: exchange.clock.now() });
    exchange.lines.set(line.id, line);
    history.push(line);
    return line;
  }

  function dial(id: string, to: string, callerId: string, timeoutSec: number, controlled = true): Line {
    const line = open({ id, number: to, shows: callerId, arrival: null, controlled });
    const behaviour = behaviours.get(to) ?? 'rings';
    if (behaviour === 'rings') {
      line.status = 'ringing';
      exchange.report({ type: 'line_ringing', lineId: id });
      exchange.after(line, timeoutSec * 1000, () => {
        if (line.status === 'ringing') exchange.end(line, { by: 'phone', cause: 'no_answer' });
      });
    } else if (behaviour === 'voicemail') {
      exchange.after(line, voicemailAnswersAfterMs, () => exchange.answer(line));
    } else {
      exchange.end(line, { by: 'phone', cause: behaviour });
    }
    return line;
  }

  function giveUpOnServer(caller: Line): void {
    waiting.delete(caller);
    caller.controlled = false;
    const outageNumber = outageNumbers.get(caller.shows);
    if (!outageNumber) return exchange.end(caller, { by: 'switchboard', reason: 'congestion' });
    const outageLine = dial(randomUUID(), outageNumber, caller.shows, outageRingSec, false);
    if (outageLine.status === 'ended') return exchange.end(caller, { by: 'switchboard', reason: 'busy' });
    caller.bridgeId = outageLine.bridgeId = randomUUID();
  }

  function offerWaitingCallers(): void {
    if (!exchange.listener) return;
    for (const line of exchange.lines.values()) {
      const { arrival } = line;
      if (!arrival || !waiting.delete(line)) continue;
      line.controlled = true;
      exchange.notify((listener) => listener.arrived(arrival));
    }
  }

  function callIn(call: { from: string | null; to: string; rangAt?: number }): Line {
    const { from, to, rangAt = exchange.clock.now() } = call;
    const id = randomUUID();
    const line = open({ id, number: from, shows: to, arrival: { lineId: id, from, to, rangAt }, controlled: false });
    waiting.add(line);
    offerWaitingCallers();
    if (waiting.has(line)) {
      line.status = 'ringing';
      exchange.after(line, dialplanRetriesForMs, () => waiting.has(line) && giveUpOnServer(line));
    }
    exchange.emit('change');
    return line;
  }

  return {
    history,
    behaviours,
    dial,
    callIn,
    giveUpOnServer,
    offerWaitingCallers,
    setOutageNumbers(numbers: ReadonlyMap<string, string>) {
      outageNumbers = new Map(numbers);
    },
  };
}

export type Trunk = ReturnType<typeof createTrunk>;
