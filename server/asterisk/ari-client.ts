import { Pool } from 'undici';
import { ariLogin } from './settings';

/** Asterisk's listen backlog is 10, so a burst of new connections would stall. */
const connections = 16;
export const ariTimeoutMs = 5000;
const downloadTimeoutMs = 120_000;

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

class AriError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export const hasStatus = (error: unknown, statuses: number[]) =>
  error instanceof AriError && statuses.includes(error.status);

/** Null when Asterisk answers with one of the statuses. */
export function unless<T>(statuses: number[], request: Promise<T>): Promise<T | null> {
  return request.catch((error: unknown) => {
    if (hasStatus(error, statuses)) return null;
    throw error;
  });
}

/** A template tag that keeps each value within its own path segment. */
export const path = (parts: TemplateStringsArray, ...ids: string[]) =>
  String.raw(parts, ...ids.map(encodeURIComponent));

export type AriClient = ReturnType<typeof createAriClient>;

export function createAriClient(url: string) {
  const { origin } = new URL(url);
  const { username, password } = ariLogin(url);
  const authorization = `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
  const pool = new Pool(origin, {
    connections,
    connectTimeout: ariTimeoutMs,
    headersTimeout: ariTimeoutMs,
    bodyTimeout: ariTimeoutMs,
  });

  async function exchange(method: Method, resource: string, parameters?: object, timeoutMs = ariTimeoutMs) {
    const { statusCode, body } = await pool.request({
      method,
      path: `/ari${resource}`,
      headers: { authorization, ...(parameters && { 'content-type': 'application/json' }) },
      body: parameters && JSON.stringify(parameters),
      // Left to itself undici closes the connection after a DELETE that has a body.
      reset: false,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (statusCode < 300) return body;
    throw new AriError(statusCode, `Asterisk answered ${statusCode} to ${method} ${resource}: ${await body.text()}`);
  }

  const sender = (method: Method) => async (resource: string, parameters?: object) => {
    await (await exchange(method, resource, parameters)).dump();
  };

  return {
    origin,
    authorization,
    get: async <Reply>(resource: string) => (await (await exchange('GET', resource)).json()) as Reply,
    download: async (resource: string) =>
      Buffer.from(await (await exchange('GET', resource, undefined, downloadTimeoutMs)).arrayBuffer()),
    post: sender('POST'),
    put: sender('PUT'),
    delete: sender('DELETE'),
  };
}
