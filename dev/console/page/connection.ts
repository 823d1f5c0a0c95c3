import { useEffect, useState } from 'react';
import type { ConsoleAction, ConsoleState } from '../protocol';

export function useConsoleState() {
  const [state, setState] = useState<ConsoleState>();
  const [connected, setConnected] = useState(true);
  useEffect(() => {
    const source = new EventSource('/console/state');
    source.onopen = () => setConnected(true);
    source.onerror = () => setConnected(false);
    source.onmessage = ({ data }: MessageEvent<string>) => setState(JSON.parse(data) as ConsoleState);
    return () => source.close();
  }, []);
  return { state, connected };
}

/** Resolves with what went wrong, or with null. */
export async function act(action: ConsoleAction): Promise<string | null> {
  try {
    const response = await fetch('/console/actions', {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(action),
    });
    const { problem, message } = (await response.json()) as { problem: string | null; message?: string };
    return message ?? problem;
  } catch {
    return 'The server does not answer.';
  }
}
