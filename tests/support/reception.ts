import { passTime, settle } from '../scenarios/support/settle';
import { createFirm } from './firm';

/** A firm whose main number rings a group of its first two agents, and ways to use the stand-in phones. */
export async function createReception(server, { group: groupFields = {}, number: numberFields = {}, ...options } = {}) {
  const { network, clock } = server;
  const firm = await createFirm(server, options);
  const [a, b, c] = firm.agents;
  const group = await firm.admin.post('/groups', { name: 'Sales', memberIds: [a.id, b.id], ...groupFields });
  const number = await firm.admin.post('/numbers', {
    e164: firm.nextNumber(),
    entryTargetType: 'group',
    entryTargetId: group.id,
    ...numberFields,
  });
  const settled = () => settle(network, server);
  const phoneOf = (member) => network.lineOf(member.mobileNumber);

  async function act<Result>(action: () => Result) {
    const result = await action();
    await settled();
    return result;
  }

  const ring = (from = firm.nextOutsider(), to = number.e164) => act(() => network.call({ from, to }));
  const live = async () => (await firm.admin.get('/calls/live')).items;
  const callOf = async (line) => (await live()).find((call) => call.providerCallId === line.id);

  async function accept(member) {
    await act(() => network.pickUp(phoneOf(member)));
    await act(() => network.press(phoneOf(member), '1'));
  }

  return {
    ...firm,
    ...{ a, b, c, group, number, settled, act, phoneOf, ring, live, callOf, accept },
    pass: (seconds) => passTime(clock, seconds, settled),
    hangUp: (line) => act(() => network.hangUp(line)),
    voicesHeardBy: (line) => network.hears(line).voices.map((voice) => voice.number),
    stateOf: async (member) => (await member.get('/me')).member.state,
    logged: (callId) => firm.admin.get(`/calls/${callId}`),
    /** An outsider calls and `member` accepts. */
    async talk(member = a, from = undefined) {
      const x = await ring(from);
      await accept(member);
      return { x, id: (await callOf(x)).id };
    },
  };
}
