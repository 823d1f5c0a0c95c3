import { systemClock } from '@/server/clock';
import { createTestClock } from '@/tests/support/test-clock';
import { startTestServer } from '@/tests/support/test-server';
import { test as base, inject } from 'vitest';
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

type Stage = Awaited<ReturnType<typeof setStage>>;

const strike = ({ server, phones }: Stage) => server.stop().finally(phones.close);

// Starting a server takes longer than a scenario on the stand-in, so one that has passed leaves its stage to the next.
const test = base.extend('spareStages', { scope: 'file' }, ({}, { onCleanup }) => {
  const stages = new Map<boolean, Stage>();
  onCleanup(() => Promise.all([...stages.values()].map(strike)));
  return stages;
});

const runWith = (define: typeof test.concurrent) => (name: string, play: (stage: Stage) => Promise<unknown>) => {
  const run =
    (isRestoring: boolean) =>
    async ({ spareStages, onTestFinished, onTestFailed }) => {
      const stage = spareStages.get(isRestoring) ?? (await setStage(isRestoring ? createRestoring() : undefined));
      spareStages.delete(isRestoring);
      onTestFinished(async ({ task }) => {
        if (onAsterisk || task.result.state !== 'pass') await strike(stage);
        else spareStages.set(isRestoring, stage);
      });
      onTestFailed(() => stage.phones.printAccount?.());
      await play(stage);
    };
  define(name, run(false));
  if (!onAsterisk) define(`${name}, restored after every step`, run(true));
};

/**
 * A test with a phone world, a server and a database to itself. On Asterisk its waits are real, so the scenarios of a
 * file run at once. `scenario.onStandIn` is for those that need minutes or a chosen date. On the stand-in each
 * scenario runs a second time, with its calls saved and restored between each pair of events.
 */
export const scenario = Object.assign(runWith(onAsterisk ? test.concurrent : test), {
  onStandIn: runWith(test.skipIf(onAsterisk)),
});
