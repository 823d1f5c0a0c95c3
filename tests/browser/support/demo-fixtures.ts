import { startTestDemo } from '@/tests/support/demo';
import { test as base } from './fixtures';

/** As `test`, but against the demo company that `npm run dev` starts. */
export const test = base.extend({
  server: [
    async ({ server }, provide) => {
      const demo = await startTestDemo(server.adapters.webApp);
      await provide(demo);
      await demo.stop();
    },
    { scope: 'worker' },
  ],
});
