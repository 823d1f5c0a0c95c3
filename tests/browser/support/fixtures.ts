import { createFirm } from '@/tests/support/firm';
import { startTestServer } from '@/tests/support/test-server';
import { test as base, expect } from '@playwright/test';
import { metroUrl, serveWebApp, storeSignInOnce } from './web-app';

export { expect };

// Chromium itself notes every refused request and lost connection, and no page can keep it from doing so.
const networkNote =
  /^Failed to load resource: (net::|.* status of (40[0139]|413|422|429|503))|^WebSocket connection to/;
const isNetworkNote = (message) =>
  networkNote.test(message.text()) || (/status of 404/.test(message.text()) && !/\/app\//.test(message.location().url));

const heightAt = (width) => (width <= 320 ? 568 : width < 900 ? 844 : 800);

export const test = base.extend({
  server: [
    // Playwright reads what a fixture needs from its first parameter, which has to be a pattern.
    async ({ browserName: _ }, provide) => {
      const server = await startTestServer({ webApp: serveWebApp() });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  firm: async ({ server }, provide) => provide(await createFirm(server)),

  /** Opens the app on a new device, signed in as `member` unless that is null. A console warning fails the test. */
  openAs: async ({ server, browser }, provide) => {
    const contexts = [];
    const complaints = [];

    await provide(async (member, { path = '', width = 390, dark = false, language = 'en', ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: `${server.url}/app/`,
        viewport: { width, height: heightAt(width) },
        colorScheme: dark ? 'dark' : 'light',
        locale: language,
        // Far from the firm's, so that a time shown in the device's zone is noticed.
        timezoneId: 'America/Los_Angeles',
        // Reanimated's development build warns of reduced motion.
        reducedMotion: metroUrl ? 'no-preference' : 'reduce',
        permissions: ['microphone', 'notifications'],
        ...options,
      });
      contexts.push(context);
      context.on('weberror', (failure) => complaints.push(failure.error().stack));
      context.on('console', (message) => {
        if (['error', 'warning'].includes(message.type()) && !isNetworkNote(message)) complaints.push(message.text());
      });
      if (metroUrl) await context.addInitScript(silenceHotReload);

      const page = await context.newPage();
      if (member) await page.addInitScript(storeSignInOnce, { email: member.email, ...(await member.signIn()) });
      await page.goto(path.replace(/^\/(app\/?)?/, '') || '.');
      return page;
    });

    const seen = [...complaints];
    await Promise.all(contexts.map((context) => context.close()));
    expect(seen, 'errors and warnings in the console').toEqual([]);
  },
});

/** Keeps a saved file from reloading the page in the middle of a test, and leaves the app's own socket real. */
function silenceHotReload() {
  window.WebSocket = new Proxy(WebSocket, {
    construct: (Socket, [url, ...rest]) =>
      /\/(hot|message)\b/.test(url)
        ? Object.assign(new EventTarget(), { send() {}, close() {} })
        : new Socket(url, ...rest),
  });
}
