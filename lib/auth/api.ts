import type { Session } from './session';
import type { Endpoint } from '@shared/contracts/endpoint';
import { ApiError, isUnauthorised } from '@/lib/api/api-error';
import type { Delivery, Request, Transport } from '@/lib/api/transport';

interface Parts {
  send: Transport;
  session: Session;
  onUnreachable: () => void;
}

export type Api = ReturnType<typeof createApi>;

/** Requests in the name of whoever is signed in. */
export function createApi({ send, session, onUnreachable }: Parts) {
  async function authorised<E extends Endpoint>(endpoint: E, request: Request<E>, delivery?: Delivery) {
    const accessToken = session.accessToken();
    try {
      return await send(endpoint, request, { ...delivery, accessToken }).catch(async (error: unknown) => {
        if (!isUnauthorised(error) || !(await session.refresh(accessToken))) throw error;
        return send(endpoint, request, { ...delivery, accessToken: session.accessToken() });
      });
    } catch (error) {
      if (error instanceof ApiError) {
        if (error.code === 'unreachable') onUnreachable();
        if (error.code === 'licence' || error.code === 'not_member') session.setRefusal(error.code);
      }
      throw error;
    }
  }

  return {
    call: <E extends Endpoint>(endpoint: E, request: Request<E> = {}) => authorised(endpoint, request),
    /** For a route that answers with a file. */
    download: async <E extends Endpoint>(endpoint: E, request: Request<E> = {}) =>
      new Uint8Array((await authorised(endpoint, request, { responseType: 'arraybuffer' })) as ArrayBuffer),
  };
}
