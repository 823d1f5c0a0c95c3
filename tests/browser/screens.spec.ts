import { demoLogins } from '@/dev/demo/people';
import { pagePaths, tabPaths } from '@/lib/navigation/routes';
import { commonTexts } from '@/locales/common';
import { signedIn } from '@/tests/support/firm';
import { test } from './support/demo-fixtures';
import { expect } from './support/fixtures';
import { expectAccessible } from './support/page-helpers';

// The call screen exists only during a call, and the tests of calls check it.
const { ActiveCall: _, ...pages } = pagePaths;

/** The address of every tab and page, with a real record where one is needed. */
async function addressesFor(admin) {
  const firstOf = async (list) => (await admin.get(`/${list}`)).items[0].id;
  const lists = { CallDetail: 'calls', RouteMap: 'numbers' };
  return Promise.all(
    Object.entries({ ...tabPaths, ...pages }).map(async ([name, path]) =>
      path.includes(':id')
        ? path.replace(':type', 'number').replace(':id', await firstOf(lists[name] ?? path.split('/')[1]))
        : path,
    ),
  );
}

/** Runs in the page. As the browser's Back does, which spares starting the app anew for every screen. */
function moveTo(address) {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
}

/** Runs in the page. Text that lies past the right edge, with no way to scroll to it. */
function outOfReach(texts) {
  const scrollsSideways = (element) =>
    element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
  return texts
    .filter((text) => text.getBoundingClientRect().right > innerWidth && !scrollsSideways(text))
    .map((text) => text.textContent);
}

test.describe.configure({ mode: 'parallel', timeout: 240_000 });

for (const [title, language, device] of [
  ['on a small phone, dark and in Finnish', 'fi', { width: 320, dark: true }],
  ['at a desk, light and in Swedish', 'sv', { width: 1280 }],
]) {
  test(`every screen loads, fits and passes axe with a silent console ${title}`, async ({ server, openAs }) => {
    const { email } = demoLogins.admin;
    const admin = { email, ...signedIn(server.services, email, server.url) };
    const page = await openAs(admin, { ...device, language });
    await expect(page.getByRole('tab', { selected: true })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', language);

    const heading = page.getByRole('heading', { level: 1 });
    let lastHeading = '';
    for (const address of await addressesFor(admin))
      await test.step(address, async () => {
        await page.evaluate(moveTo, `/app/${address}`);
        await expect(heading).not.toHaveText(lastHeading);
        await expect(page.getByRole('progressbar')).toHaveCount(0);
        lastHeading = await heading.innerText();
        expect(new URL(page.url()).pathname.replace(/\/$/, '')).toBe(`/app/${address}`.replace(/\/$/, ''));
        await expect(page.getByRole('button', { name: commonTexts.phrases.retry[language] })).toHaveCount(0);
        expect(await page.getByText(/\S/).evaluateAll(outOfReach)).toEqual([]);
        await expectAccessible(page);
      });
  });
}
