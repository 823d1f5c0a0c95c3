import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { codecs } from './names';

const hostPattern = String.raw`(?:[a-z\d][a-z\d.-]*|\[[a-f\d:]+\])`;
const shaped = (pattern: string, expected: string) =>
  z.string().regex(new RegExp(`^${pattern}$`, 'i'), { error: `should be ${expected}`, abort: true });

const host = shaped(hostPattern, 'a host name or an IP address');

const address = shaped(String.raw`${hostPattern}:\d+`, 'host:port')
  .transform((text) => ({ text, host: text.replace(/:\d+$/, ''), port: Number(text.split(':').pop()) }))
  .refine(({ port }) => port > 0 && port < 65536, 'should have a port from 1 to 65535');

const networks = z
  .string()
  .transform((list) => list.split(',').map((each) => each.trim()))
  .pipe(z.array(shaped(String.raw`[a-z\d.:-]+(/\d{1,3})?`, 'hosts or networks with commas between them')));

const oneLine = shaped(String.raw`(?! )[^\x00-\x1f\x7f]{1,255}(?<! )`, 'one line with no space at either end');

const ariUrl = shaped(
  String.raw`http://(?!general:)[\w.-]+:(?:[^\s%/?#]|%[2-7][\da-f])+@${hostPattern}:\d+/?`,
  'http://user:password@host:port',
).refine((url) => URL.canParse(url), 'should be http://user:password@host:port');

/** What the running server needs. */
export const ariSettings = {
  ARI_URL: ariUrl,
  SIP_NUMBER_FORMAT: z
    .string()
    .refine(
      (format) => /^(plus|digits|00)$/.test(format) || isSupportedCountry(/^national-(..)$/.exec(format)?.[1] ?? ''),
      'should be plus, digits, 00, or national with a country such as national-FI',
    )
    .default('plus'),
};

/** What Asterisk's own files need. */
export const configSettings = {
  ARI_URL: ariUrl,
  SIP_LISTEN: address,
  SIP_TRUNK: address,
  SIP_TRUNK_SOURCES: networks.default([]),
  SIP_TRANSPORT: z.enum(['udp', 'tcp', 'tls'], 'should be udp, tcp or tls').default('udp'),
  SIP_CODEC: z.enum(codecs, 'should be alaw or ulaw').default('alaw'),
  SIP_DOMAIN: host.optional(),
  SIP_USERNAME: shaped(String.raw`[\w.+~-]+(@${hostPattern})?`, 'a SIP user name').optional(),
  SIP_PASSWORD: oneLine.optional(),
  SIP_REGISTER: z.stringbool('should be yes or no').default(true),
  SIP_PUBLIC_ADDRESS: host.optional(),
  SIP_TLS_CERT: oneLine.optional(),
  SIP_TLS_KEY: oneLine.optional(),
  SIP_TLS_CA: oneLine.default('/etc/ssl/certs/ca-certificates.crt'),
  SIP_SRTP: z.stringbool('should be yes or no').default(false),
  RTP_PORTS: shaped(String.raw`\d+-\d+`, 'first-last')
    .transform((range) => ({ first: parseInt(range), last: Number(range.split('-')[1]) }))
    .refine(({ first, last }) => first >= 1024 && first < last && last < 65536, 'should rise within 1024-65535')
    .prefault('10000-19999'),
};

const pairs = [
  ['SIP_USERNAME', 'SIP_PASSWORD'],
  ['SIP_PASSWORD', 'SIP_USERNAME'],
  ['SIP_TLS_CERT', 'SIP_TLS_KEY'],
  ['SIP_TLS_KEY', 'SIP_TLS_CERT'],
] as const;

export type AriSettings = z.infer<z.ZodObject<typeof ariSettings>>;
export type ConfigSettings = z.infer<z.ZodObject<typeof configSettings>>;

export function assertPairsComplete(settings: ConfigSettings) {
  const broken = pairs.find(([given, needed]) => settings[given] && !settings[needed]);
  if (broken) throw new Error(`${broken[0]} is set, so ${broken[1]} is needed too.`);
}

export function ariLogin(url: string) {
  const { username, password } = new URL(url);
  return { username, password: decodeURIComponent(password) };
}
