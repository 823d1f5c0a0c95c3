import { existsSync } from 'node:fs';
import path from 'node:path';

/** Chromium reads only the last such list, so this one repeats what matters here of Playwright's. */
const disabledFeatures = [
  // Each window would start unseen renderers, which cost as much as the app's own start.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // These reach out to the network.
  ...['AimEnabled', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  // These get in the way of automation.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
];

function findChromium(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program file.');
  return found;
}

/** Playwright's launch options for the system's Chromium, since it is never asked to download one. */
export function systemChromium(...extraArguments: string[]) {
  return {
    executablePath: findChromium(),
    // Without a graphics card Chromium would emulate one, which is much slower than doing without.
    args: ['--disable-gpu', `--disable-features=${disabledFeatures.join()}`, ...extraArguments],
  };
}
