import { startAsteriskWorld } from '@/tests/scenarios/support/asterisk-world';
import { createFirm } from '@/tests/support/firm';
import { limits } from '@shared/limits';
import { once } from 'node:events';
import { request } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { afterEach, beforeAll, describe, expect, test } from 'vitest';
import { deploy } from './support/production';
import { peakMemoryMb } from './support/program';

const capMb = { heap: 128, process: 300 };
const megabyte = Buffer.alloc(2 ** 20, 'a');

let server;
let admin;

beforeAll(async () => {
  const [phones, deployment] = await Promise.all([startAsteriskWorld(), deploy()]);
  server = await deployment.startServer({ ...phones.asterisk.env, NODE_OPTIONS: `--max-old-space-size=${capMb.heap}` });
  ({ admin } = await createFirm(server));
  return () => deployment.close().finally(phones.close);
});

// Node's cap leaves buffers out, so the peak of the whole process is checked too.
afterEach(async () => {
  expect((await admin.request('get', '/health')).status).toBe(200);
  expect(peakMemoryMb(server.pid())).toBeLessThan(capMb.process);
});

async function answerTo(path, headers, send) {
  const Authorization = `Bearer ${await admin.accessToken()}`;
  const upload = request(server.url + path, { method: 'POST', headers: { Authorization, ...headers } });
  send(upload);
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  return { status: response.statusCode, ...body };
}

describe.each([
  ['/contacts', limits.jsonBodyBytes, '256 kB'],
  ['/contacts/import', limits.importBytes, '10 MB'],
  ['/messages/audio', limits.messageBytes, '20 MB'],
])('under a memory cap, %s', (path, limit, stated) => {
  const refusal = { status: 413, code: 'too_large', message: expect.stringContaining(stated) };

  test('refuses a body by its declared size, before any of it is sent', async () => {
    const answer = await answerTo(path, { 'Content-Length': limit + 1 }, (upload) => upload.flushHeaders());
    expect(answer).toMatchObject(refusal);
  });

  test('refuses a body of no declared size that would not fit in memory', async () => {
    const body = Readable.from(Array(capMb.process).fill(megabyte));
    expect(await answerTo(path, {}, (upload) => body.pipe(upload))).toMatchObject(refusal);
  });
});

describe('under a memory cap', () => {
  const filledWith = (start, repeated) =>
    Buffer.concat([Buffer.from(start), Buffer.alloc(limits.importBytes - start.length, repeated)]);

  test.each([
    ['CSV', filledWith('Name,Phone\n', 'A,1\n')],
    ['vCard', filledWith('', 'BEGIN:VCARD\nFN:A\nEND:VCARD\n')],
  ])('a %s file of the largest size with too many contacts is refused', async (_format, file) => {
    const answer = await admin.request('post', '/contacts/import', file);
    expect(answer).toMatchObject({ status: 413, body: { code: 'too_many_contacts' } });
  });

  test('a socket is closed as soon as an unfinished message passes the limit', async () => {
    const { socket, closed } = await admin.listen();
    socket.send(megabyte.subarray(0, limits.socketMessageBytes + 1), { fin: false });
    expect(await closed).toMatchObject({ code: 1009 });
  });
});
