import { createAriClient } from '@/server/asterisk/ari-client';
import { writeAsteriskConfig } from '@/server/asterisk/config/write-config';
import { section } from '@/server/asterisk/config/section';
import { configSettings } from '@/server/asterisk/settings';
import { encodeWav } from '@/server/audio/wav';
import { soundTones, tone } from '@/tests/scenarios/support/tones';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { appendFile, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { z } from 'zod';
import { reservePort } from './ports';
import { startProgram } from './program';

/** The `asterisk` on PATH is the program itself, or a wrapper beside a tree of unpacked packages. */
function findInstallation() {
  const found = process.env.PATH.split(delimiter)
    .map((folder) => join(folder, 'asterisk'))
    .find(existsSync);
  if (!found) throw new Error('These tests need Asterisk 22 on PATH. docs/operating.md says where to get it.');
  const installed = dirname(dirname(realpathSync(found)));
  const prefix = [join(installed, 'root/usr'), installed].find(existsSync);
  const libraries = ['lib', 'lib64', ...readdirSync(join(prefix, 'lib')).map((name) => `lib/${name}`)];
  const holding = (name: string) => (folder: string) => existsSync(join(folder, name));
  return {
    astmoddir: libraries.map((library) => join(prefix, library, 'asterisk/modules')).find(holding('res_ari.so')),
    astdatadir: [join(prefix, 'share/asterisk'), join(prefix, 'var/lib/asterisk'), '/var/lib/asterisk'].find(
      holding('rest-api'),
    ),
  };
}

async function edit(file: string, from: string, to: string) {
  await writeFile(file, (await readFile(file, 'utf8')).replace(from, to));
}

async function keepStateIn(directory: string) {
  const names = ['astcachedir', 'astvarlibdir', 'astdbdir', 'astkeydir', 'astspooldir', 'astrundir', 'astlogdir'];
  const folders = { ...findInstallation(), ...Object.fromEntries(names.map((name) => [name, directory])) };
  await edit(join(directory, 'asterisk.conf'), '[directories]\n', section('directories', folders));
  await mkdir(join(directory, 'recording'));
}

/** Music becomes one tone and ringback loses its pauses, so that a moment's listening tells them apart. */
async function steadySounds(directory: string) {
  await writeFile(join(directory, 'music/hold.wav'), encodeWav(tone(soundTones.music, 10)));
  await edit(join(directory, 'indications.conf'), '425/1000,0/4000', String(soundTones.ringback));
}

export interface AsteriskOptions {
  /** Settings as in `.env`. */
  env?: Record<string, string>;
  /** Text to add to generated files, by file name. */
  append?: Record<string, string>;
  /** Leaves the hold music and the ringback as they ship. */
  realSounds?: boolean;
}

/** A real Asterisk on loopback, running the generated configuration. */
export async function startAsterisk({ env: given, append = {}, realSounds }: AsteriskOptions) {
  // Not TMPDIR, which may hold a dot: Asterisk would take it for a cached sound's extension, and play nothing.
  const directory = await mkdtemp('/tmp/luuri-asterisk-');
  const env = {
    ARI_URL: `http://luuri:${randomUUID()}@127.0.0.1:${await reservePort()}`,
    SIP_LISTEN: `127.0.0.1:${await reservePort()}`,
    SIP_NUMBER_FORMAT: 'plus',
    ...given,
  };
  const settings = z.object(configSettings).parse(env);
  await writeAsteriskConfig(settings, directory);
  await keepStateIn(directory);
  if (!realSounds) await steadySounds(directory);
  for (const [name, text] of Object.entries(append)) await appendFile(join(directory, name), text);

  const ari = createAriClient(env.ARI_URL);
  let program: ReturnType<typeof startProgram>;
  async function start() {
    program = startProgram('asterisk', ['-f', '-n', '-C', join(directory, 'asterisk.conf')]);
    await program.untilReady(() => ari.get('/asterisk/ping').then(Boolean, () => false));
  }
  await start();

  return {
    /** What a server needs in its environment to use this Asterisk. */
    env,
    sipPort: settings.SIP_LISTEN.port,
    ari,
    pid: () => program.pid,
    output: () => program.output(),
    signal: (name: NodeJS.Signals) => program.signal(name),
    kill: () => program.kill(),
    /** Starts it again after `kill`, on the same ports and with the same stored state. */
    start,
    /** Runs a command on Asterisk's console. */
    async command(text: string) {
      return (await promisify(execFile)('asterisk', ['-C', join(directory, 'asterisk.conf'), '-rx', text])).stdout;
    },
    /** Every channel and bridge, those that the adapter hides included. */
    async leftovers() {
      const ids = async (resource: string) => (await ari.get<{ id: string }[]>(resource)).map(({ id }) => id);
      return { lines: await ids('/channels'), bridges: await ids('/bridges') };
    },
    async stop() {
      await program.kill();
      await rm(directory, { recursive: true, force: true });
    },
  };
}
