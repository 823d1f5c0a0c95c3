import { config as loadEnvFile } from 'dotenv';
import { z } from 'zod';

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `should look like ${example}` });

export const databaseSettings = {
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@localhost:5432/luuri'),
};

export const serverSettings = {
  ...databaseSettings,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('should be a port number').int().min(1).max(65_535).default(3000),
  PUBLIC_URL: address(/^https?$/, 'https://luuri.example.com')
    .refine((url) => !URL.canParse(url) || new URL(url).pathname === '/', 'should have no path after the host')
    .transform((url) => new URL(url).origin),
  AUTH_SECRET: z.string().min(32, 'should be at least 32 characters; `openssl rand -hex 32` makes one'),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().includes('@', { error: 'should look like Luuri <luuri@example.com>' }),
  AUDIO_DIR: z.string(),
  TRUSTED_PROXIES: z.string().optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error'], 'should be debug, info, warn or error').default('info'),
};

/** Reads settings from the environment and `.env`, and names every one that is missing or wrong. */
export function readSettings<Shape extends z.ZodRawShape>(shape: Shape) {
  loadEnvFile();
  const given = Object.fromEntries(Object.keys(shape).map((name) => [name, process.env[name]?.trim() || undefined]));
  const result = z.object(shape).safeParse(given);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path: [name = ''], message }) =>
    given[String(name)] ? `${String(name)}: ${message}` : `${String(name)} is missing`,
  );
  throw new Error(
    ['Correct these settings, in the environment or in .env (see .env.example):', ...problems].join('\n  '),
  );
}
