import { reservationsOf } from '@/server/call-flow/holdings';
import { describe, expect, test } from 'vitest';
import { arrive, talk } from './support/openings';

// Two people act in the same instant, each unaware of the other.

describe('of two members who are connected on picking up', () => {
  function firstPicksUp() {
    const arrival = arrive({ members: [{ connectOnPickup: true }, { connectOnPickup: true }] });
    const [winner, loser] = arrival.members.map(arrival.simulation.lineOf);
    arrival.simulation.pickUp(winner);
    return { ...arrival, winner, loser };
  }

  test('the one who is an instant late hears that the call was taken', () => {
    const { simulation, running, members, caller, winner, loser } = firstPicksUp();
    simulation.pickUp(loser);
    expect([loser.heard, simulation.phones.hearing(caller)]).toEqual([['call_taken'], [winner.number]]);
    expect(running.view().notice).toMatchObject({ kind: 'taken', memberIds: [members[1].id], name: members[0].name });
    simulation.finishPlayback(loser);
    expect(simulation.lineOf(members[1])).toBeUndefined();
  });

  test('the one who does not pick up is freed, with no missed call on the handset', () => {
    const { simulation, running, members, loser } = firstPicksUp();
    expect(running.view().rings).toEqual([]);
    simulation.pass(0.5);
    expect(running.effects.at(-1)).toEqual({ type: 'hang_up', lineId: loser.id, reason: 'answered_elsewhere' });
    expect(reservationsOf(running.call)).toEqual([{ memberId: members[0].id, inCall: true }]);
  });
});

describe('in an announced transfer', () => {
  function announce(isConsulting) {
    const talking = talk();
    const { simulation, running, members } = talking;
    running.command(members[0], 'transfer', { targetType: 'member', targetId: members[2].id, mode: 'announced' });
    const target = simulation.lineOf(members[2]);
    if (isConsulting) {
      simulation.pickUp(target);
      simulation.press(target, '1');
    }
    return { ...talking, target };
  }

  describe.each([
    ['while the target rings', ['target', 'agent'], false],
    ['while they consult', ['target', 'agent'], true],
    ['while they consult', ['agent', 'target'], true],
  ])('%s, hang-ups by %j', (_situation, [first, second], isConsulting) => {
    function hangUpApart(seconds) {
      const { simulation, running, ...lines } = announce(isConsulting);
      simulation.hangUp(lines[first]);
      simulation.pass(seconds);
      simulation.hangUp(lines[second]);
      return running.view();
    }

    test('that cross ring the agent back', () => {
      expect(hangUpApart(0.5)).toMatchObject({
        transfer: { stage: 'returned' },
        rings: [{ member: { name: 'member 0' } }],
      });
    });

    test('that are well apart end the call', () => expect(hangUpApart(3).status).toBe('completed'));
  });
});
