import type { LineView } from '../protocol';
import { act } from './connection';
import { Button } from './parts';

export function HangUpButton({ line: { id: lineId, placed, status } }: { line: LineView }) {
  const label = !placed && status === 'ringing' ? 'Refuse' : 'Hang up';
  return <Button tone="danger" icon="call_end" label={label} onClick={() => act({ type: 'hang_up', lineId })} />;
}
