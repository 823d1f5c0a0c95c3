import type { Phase } from '../call';
import { announcement } from './announcement';
import { callerLeft } from './caller-left';
import { callingAgent } from './calling-agent';
import { consulting } from './consulting';
import { dialling } from './dialling';
import { ended } from './ended';
import { menu } from './menu';
import { message } from './message';
import { offering } from './offering';
import type { PhaseRules } from './phase-rules';
import { ringing } from './ringing';
import { talking } from './talking';
import { unreachable } from './unreachable';
import { voicemail } from './voicemail';

const rules: { [Each in Phase['name']]: PhaseRules<Each> } = {
  announcement,
  menu,
  ringing,
  unreachable,
  message,
  voicemail,
  calling_agent: callingAgent,
  dialling,
  talking,
  offering,
  consulting,
  caller_left: callerLeft,
  ended,
};

export const rulesOf = <Name extends Phase['name']>({ name }: { name: Name }): PhaseRules<Name> => rules[name];
