import { expect } from '@playwright/test';

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const incomingSheet = (page) => page.getByRole('dialog', { name: 'Incoming call' });

/** Taps Answer, and then picks up the member's handset. */
export async function answer(page, reception, network, member) {
  await button(incomingSheet(page), 'Answer').click();
  await expect(incomingSheet(page)).toContainText('Pick up your phone');
  await reception.act(() => network.pickUp(reception.phoneOf(member)));
  await expect(incomingSheet(page)).toBeHidden();
}

/** Puts the device's network under the test's control. Chromium's offline mode alone leaves open sockets up. */
export async function controlNetwork(page) {
  const sockets = new Set();
  let online = true;
  await page.routeWebSocket(/\/events$/, (socket) => {
    if (!online) return socket.close();
    const server = socket.connectToServer();
    sockets.add(socket).add(server);
    // A message that a cut overtakes is lost. Passed on to the closed socket, it would make Chromium complain.
    socket.onMessage((message) => sockets.has(server) && server.send(message));
  });
  await page.route(/^https?:\/\/[^/]+\/(auth|me|members|calls|groups|numbers)\b/, (route) =>
    online ? route.fallback() : route.abort(),
  );
  await page.reload();
  return {
    async cut() {
      online = false;
      const closing = [...sockets].map((socket) => socket.close());
      sockets.clear();
      await Promise.all(closing);
    },
    async restore() {
      online = true;
      await page.evaluate(() => window.dispatchEvent(new Event('online')));
    },
  };
}
