import { startTestDemo } from '@/tests/support/demo';
import { hummedSpeech } from '@/tests/support/hummed-speech';
import { test as base } from './fixtures';
import { serveWebApp } from './web-app';

/** As `test`, but against the demo company that `npm run dev` starts. */
export const test = base.extend({
  server: [
    async ({ browserName: _ }, provide) => {
      const demo = await startTestDemo({ speech: hummedSpeech, webApp: serveWebApp() });
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker' },
  ],
});
