import type { LineCommand } from '../call-flow/lines';
import type { Parts } from './parts';

/** Sends commands to the phone system in order, and resolves to those that failed. Phones are dialled together. */
export async function perform({ telephony, log }: Parts, effects: LineCommand[]): Promise<LineCommand[]> {
  const failed: LineCommand[] = [];
  const dialling: Promise<void>[] = [];
  for (const effect of effects) {
    const sent = telephony.perform(effect).catch((error: unknown) => {
      log.warn({ err: error, command: effect.type }, 'the phone system did not carry out a command');
      failed.push(effect);
    });
    if (effect.type === 'dial') dialling.push(sent);
    else await sent;
  }
  await Promise.all(dialling);
  return failed;
}
