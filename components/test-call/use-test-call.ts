import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/hooks/use-services';
import {
  testCallEndpoints,
  type TestCall,
  type TestCallInput,
  type TestCallRequest,
} from '@shared/contracts/test-call';
import { usePrompts } from './use-prompts';

/** The server keeps nothing of a test call, so each input sends the whole call so far. */
export function useTestCall() {
  const { api } = useServices();
  const play = usePrompts();
  const [call, setCall] = useState<(TestCall & { request: TestCallRequest }) | null>(null);
  const [muted, setMuted] = useState(false);
  const run = useMutation({ mutationFn: (body: TestCallRequest) => api.call(testCallEndpoints.run, { body }) });

  function send(request: TestCallRequest, stepsHeard: number) {
    run.mutate(request, {
      onSuccess(next) {
        setCall({ ...next, request });
        if (!muted)
          play(next.steps.slice(stepsHeard).flatMap((step) => (step.type === 'sound' && step.audioUrl) || []));
      },
    });
  }

  return {
    call,
    muted,
    busy: run.isPending,
    start: (request: Omit<TestCallRequest, 'inputs'>) => send({ ...request, inputs: [] }, 0),
    give(input: TestCallInput) {
      if (!call) return;
      // Keys can be pressed faster than the replies come.
      const request = run.isPending ? run.variables : call.request;
      send({ ...request, inputs: [...request.inputs, input] }, call.steps.length);
    },
    hangUp() {
      run.reset();
      play([]);
      setCall(null);
    },
    toggleSound() {
      play([]);
      setMuted(!muted);
    },
  };
}
