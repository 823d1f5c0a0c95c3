import { create, isAxiosError, isCancel } from 'axios';
import { connectionTexts } from '@/locales/connection';
import type { Endpoint, IdOf, InputOf, OutputOf } from '@shared/contracts/endpoint';
import { errorReply } from '@shared/contracts/errors';
import type { Language } from '@shared/language';
import { ApiError } from './api-error';

const requestTimeoutMs = 15_000;
const uploadTimeoutMs = 180_000;

export interface Request<E extends Endpoint> {
  id?: IdOf<E>;
  query?: InputOf<E, 'query'>;
  body?: InputOf<E, 'body'>;
  file?: ArrayBuffer;
  /** The share of the file that has been sent, from 0 to 1. */
  onProgress?: (share: number) => void;
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Requests with the same key act once. */
  idempotencyKey?: string;
}

export interface Delivery {
  accessToken?: string;
  responseType?: 'arraybuffer';
}

function refusalIn(data: unknown) {
  try {
    return errorReply.parse(data instanceof ArrayBuffer ? JSON.parse(new TextDecoder().decode(data)) : data);
  } catch {
    // A proxy or a hotel's portal answered in the server's place.
    return null;
  }
}

export type Transport = ReturnType<typeof createTransport>;

/** Sends one request, once. Every failure but a cancellation is an ApiError. */
export function createTransport(baseURL: string, language: () => Language) {
  const http = create({ baseURL, transitional: { clarifyTimeoutError: true } });

  return async <E extends Endpoint>(endpoint: E, request: Request<E>, { accessToken, responseType }: Delivery = {}) => {
    const { id, query, body, file, onProgress, signal, timeoutMs, idempotencyKey } = request;
    try {
      const response = await http.request({
        method: endpoint.method,
        url: endpoint.path.replace(':id', encodeURIComponent(id ?? '')),
        params: query,
        data: file ?? body,
        headers: {
          'Accept-Language': language(),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
          ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
          ...(file && { 'Content-Type': 'application/octet-stream' }),
        },
        timeout: timeoutMs ?? (file ? uploadTimeoutMs : requestTimeoutMs),
        onUploadProgress: onProgress && (({ progress = 0 }) => onProgress(progress)),
        responseType,
        signal,
      });
      return (response.data || undefined) as OutputOf<E, 'reply'>;
    } catch (error) {
      if (!isAxiosError(error)) throw error;
      const { response, code } = error;
      if (isCancel(error)) throw error;
      const refusal = refusalIn(response?.data);
      if (response && refusal) throw new ApiError(response.status, refusal);
      const reason = code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
      throw new ApiError(null, { code: reason, message: connectionTexts[language()](reason) });
    }
  };
}
