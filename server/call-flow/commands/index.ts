import type { Actor, CallCommand } from '../events';
import type { Turn } from '../turn';
import { answer, decline, hangUp } from './answering';
import { mute, record, sendDigits, setHeld } from './controls';
import { cancelTransfer, completeTransfer, swapTransfer } from './finish-transfer';
import { startTransfer } from './start-transfer';
import type { Verdict } from './verdict';

export function onCommand(turn: Turn, actor: Actor, command: CallCommand): Verdict {
  switch (command.type) {
    case 'answer':
      return answer(turn, actor);
    case 'decline':
      return decline(turn, actor);
    case 'hang_up':
      return hangUp(turn, actor);
    case 'hold':
    case 'resume':
      return setHeld(turn, actor, command.type === 'hold');
    case 'mute':
      return mute(turn, actor, command.muted);
    case 'record':
      return record(turn, actor, command.recording);
    case 'send_digits':
      return sendDigits(turn, actor, command.digits);
    case 'transfer':
      return startTransfer(turn, actor, command);
    case 'complete_transfer':
      return completeTransfer(turn, actor);
    case 'cancel_transfer':
      return cancelTransfer(turn, actor);
    case 'swap_transfer':
      return swapTransfer(turn, actor);
  }
}
