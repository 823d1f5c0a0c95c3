// In every row A is the agent and B the target. `phones` marks an event that needs no app, and so can also happen
// while the server is down.

const withTarget = { caller: 'target', agent: 'gone', target: 'caller', stage: 'completed' };
const withAgent = { caller: 'agent', agent: 'caller', target: 'gone' };
const backWithAgent = (notice) => ({ ...withAgent, stage: 'failed', told: { agent: notice } });
const blindRinging = { caller: 'ringback', agent: 'gone', target: 'rung', stage: 'started' };
const consulting = { caller: 'music', agent: 'target', target: 'agent', stage: 'started' };
const allEnded = { caller: 'gone', agent: 'gone', target: 'gone', stage: 'started' };
/** From a member the call comes back to the agent, and from a group it goes to the overflow. */
const sentOn = { caller: 'ringback', agent: 'gone', target: 'gone', stage: 'failed', sentOn: true };

const nothing = () => {};
const hangsUp =
  (role) =>
  ({ lines }) =>
    lines[role].hangUp();
const taps =
  (role, action) =>
  ({ call, members }) =>
    call.act(members[role], action);
const accepts = ({ office, lines }) => office.accept(lines.target);
const declines = ({ lines }) => lines.target.refuse();
const pass =
  (seconds) =>
  ({ phones }) =>
    phones.pass(seconds);

export const transferTable = {
  blind: [
    { event: 'the transfer starts', act: nothing, result: blindRinging },
    { event: 'the target accepts', act: accepts, result: withTarget },
    { event: 'the target declines', act: declines, phones: true, result: sentOn },
    { event: 'the target is busy', handset: 'busy', act: nothing, result: sentOn },
    { event: '20 s pass', act: pass(20), phones: true, result: sentOn },
    { event: 'an operator’s voicemail picks up', handset: 'operator_voicemail', act: pass(8), result: sentOn },
    { event: 'the caller hangs up', act: hangsUp('caller'), phones: true, result: allEnded },
  ],
  announced: [
    {
      event: 'the transfer starts',
      act: nothing,
      result: { caller: 'music', agent: 'ringback', target: 'rung', stage: 'started' },
    },
    { event: 'the target accepts the ring', act: accepts, result: consulting },
    { event: 'the target declines', act: declines, result: backWithAgent('transfer_declined') },
    { event: 'the target is busy', handset: 'busy', act: nothing, result: backWithAgent('transfer_busy') },
    { event: '20 s pass', act: pass(20), phones: true, result: backWithAgent('transfer_no_answer') },
    {
      event: 'an operator’s voicemail picks up',
      handset: 'operator_voicemail',
      act: pass(8),
      result: backWithAgent('transfer_no_answer'),
    },
    {
      event: 'the agent cancels',
      act: taps('agent', 'transfer/cancel'),
      result: { ...withAgent, stage: 'cancelled', told: { agent: 'transfer_cancelled' } },
    },
    { event: 'the agent hangs up', act: hangsUp('agent'), phones: true, result: blindRinging },
    { event: 'the agent completes', act: taps('agent', 'transfer/complete'), result: blindRinging },
    {
      event: 'the caller hangs up',
      act: hangsUp('caller'),
      phones: true,
      result: { ...allEnded, told: { agent: 'caller_left' } },
    },
  ],
  consulting: [
    { event: 'the target accepts', act: taps('target', 'transfer/complete'), result: withTarget },
    { event: 'the agent completes', act: taps('agent', 'transfer/complete'), result: withTarget },
    { event: 'the agent hangs up', act: hangsUp('agent'), phones: true, result: withTarget },
    {
      event: 'the target declines',
      act: taps('target', 'transfer/cancel'),
      result: backWithAgent('transfer_declined'),
    },
    { event: 'the target hangs up', act: hangsUp('target'), phones: true, result: backWithAgent('transfer_declined') },
    {
      event: 'the agent cancels',
      act: taps('agent', 'transfer/cancel'),
      result: { ...withAgent, stage: 'cancelled', told: { target: 'transfer_cancelled' } },
    },
    {
      event: 'the agent swaps',
      act: taps('agent', 'transfer/swap'),
      result: { ...withAgent, target: 'music', stage: 'started' },
    },
    {
      event: 'the caller hangs up',
      act: hangsUp('caller'),
      phones: true,
      result: {
        ...consulting,
        caller: 'gone',
        said: 'caller_left',
        told: { agent: 'caller_left', target: 'caller_left' },
      },
    },
  ],
  swapped: [
    { event: 'the agent swaps back', act: taps('agent', 'transfer/swap'), result: consulting },
    { event: 'the agent hangs up in the app', act: taps('agent', 'hangup'), result: withTarget },
  ],
};
