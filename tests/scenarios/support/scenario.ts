import { systemClock } from '@/server/clock';
import { createTestClock } from '@/tests/support/test-clock';
import { startTestServer } from '@/tests/support/test-server';
import { inject, test } from 'vitest';
import { withWaits } from './expectations';
import { createRestoring } from './restoring';
import { createStandInWorld } from './stand-in-world';
import { asSpeech, createToneSpeech } from './tone-speech';

const onAsterisk = inject('phones') === 'asterisk';

async function setStage(restoring?: ReturnType<typeof createRestoring>) {
  const speech = createToneSpeech();
  const clock = onAsterisk ? systemClock : createTestClock();
  let server: Awaited<ReturnType<typeof startTestServer>> | undefined = undefined;
  const phones = onAsterisk
    ? await (await import('./asterisk-world')).startAsteriskWorld({ speech })
    : withWaits(createStandInWorld({ clock, speech, server: () => server }));
  const telephony = (soundUrl) => {
    const real = phones.telephony((sound) => soundUrl(asSpeech(sound)));
    return restoring?.telephony(real) ?? real;
  };
  server = await startTestServer({ clock, speech, telephony });
  await restoring?.attach(server);
  return { phones, server };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;

const runWith = (define: typeof test.concurrent) => (name: string, play: (stage: Stage) => Promise<unknown>) => {
  const run =
    (isRestoring: boolean) =>
    async ({ onTestFinished, onTestFailed }) => {
      const stage = await setStage(isRestoring ? createRestoring() : undefined);
      onTestFinished(() => stage.server.stop().finally(stage.phones.close));
      onTestFailed(() => stage.phones.printAccount?.());
      await play(stage);
    };
  define(name, run(false));
  if (!onAsterisk) define(`${name}, restored after every step`, run(true));
};

/**
 * A test with a phone world, a server and a database of its own. On Asterisk its waits are real, so the scenarios of a
 * file run at once. `scenario.onStandIn` is for those that need minutes or a chosen date. On the stand-in each
 * scenario runs a second time, with its calls saved and restored between each pair of events.
 */
export const scenario = Object.assign(runWith(onAsterisk ? test.concurrent : test), {
  onStandIn: runWith(test.skipIf(onAsterisk)),
});
