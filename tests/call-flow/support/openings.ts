import { buildFirm } from './set-ups';
import { createSimulation, outsider } from './simulation';

/** An outsider calls the sketched firm. */
export function arrive(sketch = {}) {
  const simulation = createSimulation(buildFirm(sketch));
  const running = simulation.arrive();
  const ringing = () => running.view().rings.map(({ member }) => member.name);
  return { simulation, running, ringing, caller: simulation.lineOf(outsider), members: simulation.members };
}

/** An outsider calls, and member 0 accepts. */
export function talk(sketch = {}) {
  const arrival = arrive(sketch);
  const { simulation, members, caller } = arrival;
  if (caller.playbacks.size > 0) simulation.finishPlayback(caller);
  const agent = simulation.lineOf(members[0]);
  simulation.pickUp(agent);
  simulation.press(agent, '1');
  return { ...arrival, agent };
}
