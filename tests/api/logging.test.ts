import { createLogger } from '@/server/logger';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { apiClient } from '../support/api-client';
import { createFirm } from '../support/firm';
import { startTestServer } from '../support/test-server';

test('logs are JSON lines, and a failure shows no token, code, secret or query value', async () => {
  const lines = [];
  const server = await startTestServer({ log: createLogger('debug', { write: (line) => lines.push(line) }) });
  onTestFinished(() => server.stop());
  const { email } = (await createFirm(server)).admin;
  const anyone = apiClient(server.url);
  await anyone.post('/auth/signin', { email });
  const { code } = server.mailbox.mails.at(-1);
  const tokens = await anyone.post('/auth/signin', { email, code });

  await server.db.execute(sql`alter table sign_in_codes rename to unreachable`);
  expect(
    (await apiClient(server.url, () => tokens.accessToken).request('post', '/auth/signin', { email, code })).status,
  ).toBe(500);

  const entries = lines.map((line) => ({ ...JSON.parse(line), time: undefined, pid: undefined }));
  expect(entries).toContainEqual(expect.objectContaining({ msg: 'request failed', route: '/auth/signin' }));
  const secrets = [code, email, tokens.accessToken, tokens.refreshToken, server.settings.authSecret];
  expect(secrets.filter((secret) => JSON.stringify(entries).includes(secret))).toEqual([]);
});
