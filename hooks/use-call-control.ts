import type { InputOf } from '@shared/contracts/endpoint';
import { callEndpoints } from '@shared/contracts/live-calls';
import { useActOnce } from './use-act-once';
import { useLiveCallService } from './use-live-calls';
import { useServices } from './use-services';

type Control = Exclude<keyof typeof callEndpoints, 'live' | 'transferTargets' | 'dial'>;
type BodyOf<Name extends Control> = InputOf<(typeof callEndpoints)[Name], 'body'>;

/** Sends commands about one call. What the screen then shows is the server's answer, never a guess. */
export function useCallControl(id: string) {
  const { api } = useServices();
  const liveCalls = useLiveCallService();
  const { actOnce, acting } = useActOnce<Control>();

  /** Resolves to whether it was done. A refusal has been shown by then. */
  const control = <Name extends Control>(name: Name, body?: BodyOf<Name>) =>
    actOnce(name, [id, body], async (idempotencyKey) => {
      // Every control has the same path parameter and reply, and the signature above has checked the body.
      const endpoint = callEndpoints[name] as typeof callEndpoints.transfer;
      liveCalls.receive(await api.call(endpoint, { id, body: body as BodyOf<'transfer'>, idempotencyKey }));
    });

  return { control, acting };
}
