import type { LineCommand } from '../call-flow/lines';
import type { Basics } from './parts';

/** Sends commands to the phone system, and resolves to those that failed. */
export async function perform({ telephony, log }: Basics, effects: LineCommand[]): Promise<LineCommand[]> {
  const failed: LineCommand[] = [];
  const send = (effect: LineCommand) =>
    telephony.perform(effect).catch((error: unknown) => {
      log.warn({ err: error, command: effect.type }, 'the phone system did not carry out a command');
      failed.push(effect);
    });
  // Nothing else depends on these, so they go last and together, with the members' phones in front.
  const together = ['dial', 'signal_ringing'].flatMap((type) => effects.filter((effect) => effect.type === type));
  for (const effect of effects) if (!together.includes(effect)) await send(effect);
  await Promise.all(together.map(send));
  return failed;
}
