import { existsSync } from 'node:fs';
import path from 'node:path';

/** The system's Chromium, since Playwright is never asked to download one. */
export function chromiumPath(): string {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(path.delimiter).map((folder) => path.join(folder, name)),
  );
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its program file.');
  return found;
}
