/** Call it before the page loads. `take` gives the records redrawn and the lists fetched since its last call. */
export async function watchWork(page) {
  const fetched: string[] = [];
  await page.addInitScript({ path: 'tests/browser/support/redraws.js' });
  page.on('request', (request) => {
    if (request.resourceType() === 'xhr' && request.method() === 'GET') fetched.push(new URL(request.url()).pathname);
  });
  return {
    take: async () => ({
      redrawn: (await page.evaluate('takeRedrawn()')) as string[],
      listsFetched: fetched.splice(0).filter((path) => !/\/(me|health\/lines|[\da-f-]{36})$/.test(path)),
    }),
  };
}
