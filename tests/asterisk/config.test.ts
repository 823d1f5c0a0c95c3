import { section } from '@/server/asterisk/config/section';
import { spellNumber } from '@/server/asterisk/number-format';
import { ariSettings, configSettings } from '@/server/asterisk/settings';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';

const allSettings = { ...ariSettings, ...configSettings };
const least = {
  ARI_URL: 'http://luuri:p%40ss;word@127.0.0.1:8088',
  SIP_LISTEN: '127.0.0.1:5060',
  SIP_TRUNK: '127.0.0.1:5070',
};

function runCommand(settings) {
  const directory = mkdtempSync(join(tmpdir(), 'luuri-config-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  // An empty value keeps a developer's own .env out.
  const unset = Object.fromEntries(Object.keys(allSettings).map((name) => [name, '']));
  const args = ['--import', 'tsx', 'server/asterisk-config-command.ts', directory];
  return { directory, ...spawnSync(process.execPath, args, { env: { ...unset, ...settings }, encoding: 'utf8' }) };
}

describe('asterisk:config', () => {
  test('writes the files and the music, and keeps passwords from other users', () => {
    const { status, stdout, directory } = runCommand(least);
    expect([status, stdout]).toEqual([0, expect.stringContaining(directory)]);
    expect(readFileSync(join(directory, 'ari.conf'), 'utf8')).toContain('password = p@ss\\;word\n');
    expect(statSync(join(directory, 'ari.conf')).mode & 0o007).toBe(0);
    expect(readFileSync(join(directory, 'music/hold.wav')).equals(readFileSync('assets/music/hold.wav'))).toBe(true);
  });

  test.each([
    [{ SIP_LISTEN: '127.0.0.1' }, /ARI_URL is missing\s+SIP_LISTEN: should be host:port\s+SIP_TRUNK is missing/],
    [{ ...least, SIP_USERNAME: 'koivu' }, /SIP_USERNAME is set, so SIP_PASSWORD is needed too/],
  ])('names what is wrong and writes nothing (%#)', (settings, message) => {
    const { status, stderr, directory } = runCommand(settings);
    expect([status, stderr, readdirSync(directory)]).toEqual([1, expect.stringMatching(message), []]);
  });
});

describe('settings', () => {
  test.each(Object.keys(allSettings))('%s cannot add a line to a file', (name) => {
    for (const start of [least[name] ?? 'x', 'udp', 'yes', '10000-10999']) {
      for (const rest of ['\nx', '\n#exec id', '\r[x]'])
        expect(allSettings[name].safeParse(start + rest).success).toBe(false);
    }
  });

  test.each([
    ['ARI_URL', 'http://127.0.0.1:8088'],
    ['ARI_URL', 'http://luuri:a%0Ab@127.0.0.1:8088'],
    ['ARI_URL', 'http://a%5D(x):b@127.0.0.1:8088'],
    ['ARI_URL', 'http://general:b@127.0.0.1:8088'],
    ['SIP_TRUNK', 'sip.example.com:70000'],
    ['SIP_TRUNK', 'sip.example.com:5060;maddr=x'],
    ['SIP_TRUNK_SOURCES', '192.0.2.1,!all'],
    ['SIP_DOMAIN', 'example.com>;x'],
    ['SIP_USERNAME', 'a"b'],
    ['SIP_NUMBER_FORMAT', 'national-XX'],
    ['RTP_PORTS', '20000-10000'],
  ])('%s refuses %s', (name, value) => {
    expect(allSettings[name].safeParse(value).error?.issues).toMatchObject([
      { message: expect.stringMatching(/^should /) },
    ]);
  });

  test('a folder name cannot add a line either', () => {
    expect(() => section('directories', { astetcdir: '/etc\n#exec id' })).toThrow('control character');
  });
});

test.each([
  ['plus', '+358401234567', '+46701234567'],
  ['digits', '358401234567', '46701234567'],
  ['00', '00358401234567', '0046701234567'],
  ['national-FI', '0401234567', '0046701234567'],
  ['national-SE', '00358401234567', '0701234567'],
])('the number format %s spells a Finnish and a Swedish number', (format, ...spelled) => {
  expect(['+358401234567', '+46701234567'].map((number) => spellNumber(number, format))).toEqual(spelled);
});
