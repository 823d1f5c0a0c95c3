import { buildServer } from '@/scripts/build-server';
import { expect, test } from '@playwright/test';
import { build } from 'esbuild';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { metroUrl, scriptsDirectory } from './support/web-app';

const isTooling = (source) => /^\/?(dev|tests|bench|scripts)\//.test(source);
const isNotForApp = (source) => isTooling(source) || /^\/?(server|drizzle)\//.test(source);

test('the production server holds nothing from dev/, the tests or the benchmarks', async () => {
  const sources = await buildServer(test.info().outputPath('server.mjs'));
  expect(sources).toContain('server/start-server.ts');
  expect(sources.filter(isTooling)).toEqual([]);
});

test('the exported app holds nothing from those, nor from the server', () => {
  test.skip(Boolean(metroUrl), 'Nothing is exported.');
  const maps = readdirSync(scriptsDirectory).filter((name) => name.endsWith('.js.map'));
  test.skip(Boolean(process.env.WEB_EXPORT_DIR) && maps.length === 0, 'This export was made without source maps.');

  const sources = maps.flatMap((name) => JSON.parse(readFileSync(join(scriptsDirectory, name), 'utf8')).sources);
  expect(sources).toEqual(expect.arrayContaining(['/app/root.tsx', '/app/later-screens.ts']));
  expect(sources.filter(isNotForApp)).toEqual([]);
});

// The browser's export leaves out what only phones load, and exporting for them takes minutes.
test('nor does anything that the phone apps import', async () => {
  const { metafile } = await build({
    entryPoints: ['index.ts'],
    outdir: test.info().outputPath(),
    bundle: true,
    packages: 'external',
    loader: { '.css': 'empty', '.wav': 'empty' },
    metafile: true,
  });
  const sources = Object.keys(metafile.inputs);
  expect(sources).toEqual(expect.arrayContaining(['lib/device/phone-push.ts', 'app/later-screens.ts']));
  expect(sources.filter(isNotForApp)).toEqual([]);
});
