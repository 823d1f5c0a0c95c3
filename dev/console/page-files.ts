import { build } from 'esbuild';
import { Router } from 'express';
import { basename, extname, resolve } from 'node:path';
import { callSampleRate, encodeWav } from '../../server/audio/wav';
import { tones } from '../../components/ui/tones';
import { palettes } from '../../theme.config';
import { toneVoice } from '../phone-network/voices';

/** Finland's ringing tone: one second of 425 Hz in every five. */
function ringback(): Buffer {
  const samples = new Int16Array(5 * callSampleRate);
  samples.set(toneVoice(425).map((sample) => sample / 3));
  return encodeWav(samples);
}

/** The app's colours as variables. A tone's class sets `--tone`, `--tone-text` and `--tone-solid`. */
function themeCss(): string {
  const variables = (palette: object) =>
    Object.entries(palette)
      .map(([name, colour]) => `--${name}: ${colour};`)
      .join('');
  return [
    `:root { ${variables(palettes.light)} }`,
    `@media (prefers-color-scheme: dark) { :root { ${variables(palettes.dark)} } }`,
    `.call-colours { ${variables(palettes.call)} }`,
    ...Object.entries(tones).map(
      ([tone, { onSolid }]) =>
        `.${tone} { --tone: var(--${tone}); --tone-text: var(--${tone}-text); --tone-solid: var(--${tone}-solid); --tone-ink: var(--${onSolid}); }`,
    ),
  ].join('\n');
}

/** Bundles the page in memory and serves it with its sounds. */
export async function pageFiles(): Promise<Router> {
  const { outputFiles } = await build({
    entryPoints: ['dev/console/page/main.tsx', 'dev/console/page/page.css'],
    outdir: 'console',
    bundle: true,
    write: false,
    minify: true,
    jsx: 'automatic',
    loader: { '.ttf': 'file' },
  });
  const router = Router();
  const inMemory = (name: string, contents: Uint8Array) =>
    router.get(`/console/${name}`, (_request, response) => response.type(extname(name)).send(Buffer.from(contents)));
  const onDisk = (path: string, file: string) =>
    router.get(path, (_request, response) => response.sendFile(file, { root: resolve() }));

  for (const { path, contents } of outputFiles) inMemory(basename(path), contents);
  inMemory('theme.css', Buffer.from(themeCss()));
  inMemory('ringback.wav', ringback());
  onDisk('/console/music.wav', 'assets/music/hold.wav');
  onDisk('/console/icon.png', 'assets/images/icon.png');
  return onDisk('/console', 'dev/console/page/index.html');
}
