import fc from 'fast-check';
import { counts, idOf } from './set-ups';

// Anything that people, phones and the phone system can do. `choose` picks among what there is at that moment.

const allLines = ({ phones }) => [...phones.lines.values()];
const unanswered = (simulation) => allLines(simulation).filter(({ dialled, up }) => dialled && !up);

const commandDetails = {
  mute: (choose) => ({ muted: choose([true, false]) }),
  record: (choose) => ({ recording: choose([true, false]) }),
  send_digits: () => ({ digits: '12#' }),
  transfer(choose) {
    const targetType = choose(['member', 'member', 'group']);
    const targetId = idOf(targetType, choose([...Array(counts[targetType]).keys()]));
    return { targetType, targetId, mode: choose(['blind', 'announced', 'announced']), note: null };
  },
};

const transferCommands = ['complete_transfer', 'cancel_transfer', 'swap_transfer'];
const allCommands = [
  'answer',
  'decline',
  'hang_up',
  'hold',
  'resume',
  ...Object.keys(commandDetails),
  ...transferCommands,
];

function command(simulation, choose, types, isActor) {
  const running = choose(simulation.live());
  const member = running && choose(simulation.members.filter(({ id }) => isActor(running.view(), id)));
  if (!member) return;
  const type = choose(types);
  if (type === 'answer') running.tappedBy = [...(running.tappedBy ?? []), member.id];
  running.command(member, type, commandDetails[type]?.(choose), choose([null, null, 'repeated']));
}

const onLine = (candidates, act) => (simulation, choose) => {
  const line = choose(candidates(simulation));
  if (line) act(simulation, line, choose);
};

const isConnected = (view, id) => view.connectedMemberIds.includes(id);
const playing = (simulation) => allLines(simulation).filter(({ playbacks }) => playbacks.size > 0);
const causes = ['normal', 'busy', 'declined', 'no_answer', 'unreachable', 'unknown_number', 'network'];

/** Each with its weight. */
const happenings = {
  arrival: [2, (simulation) => simulation.arrive(`+35850000000${simulation.calls.length}`)],
  dialling: [
    1,
    (simulation, choose) => simulation.place(choose(simulation.members), choose([null, choose(simulation.members)])),
  ],
  ringing: [2, onLine(unanswered, (simulation, line) => simulation.ring(line))],
  pickUp: [3, onLine(unanswered, (simulation, line) => simulation.pickUp(line))],
  acceptance: [
    9,
    onLine(unanswered, (simulation, line) => {
      simulation.pickUp(line);
      simulation.press(line, '1');
    }),
  ],
  key: [
    4,
    onLine(
      (simulation) => allLines(simulation).filter(({ up }) => up),
      (simulation, line, choose) => simulation.press(line, choose(['1', '2', '*', '7'])),
    ),
  ],
  hangUp: [3, onLine(allLines, (simulation, line, choose) => simulation.hangUp(line, choose(causes)))],
  played: [7, onLine(playing, (simulation, line) => simulation.finishPlayback(line))],
  failedPlayback: [1, onLine(playing, (simulation, line) => simulation.finishPlayback(line, true))],
  time: [3, (simulation, choose) => simulation.pass(choose([0.3, 1, 6, 15, 20, 60]))],
  anyCommand: [3, (simulation, choose) => command(simulation, choose, allCommands, () => true)],
  tap: [2, (simulation, choose) => command(simulation, choose, ['answer', 'answer', 'transfer'], () => true)],
  ownCommand: [5, (simulation, choose) => command(simulation, choose, allCommands, isConnected)],
  transfer: [
    9,
    (simulation, choose) => command(simulation, choose, ['transfer', 'transfer', 'swap_transfer'], isConnected),
  ],
  stateChange: [
    1,
    (simulation, choose) => {
      choose(simulation.members).state = choose(['available', 'available', 'away']);
      simulation.wakeWaiting();
    },
  ],
  deletion: [
    1,
    ({ setup }, choose) => {
      const items = choose([setup.groups, setup.menus, setup.messages]);
      items.delete(choose([...items.keys()].slice(1)));
    },
  ],
  recordingEnd: [
    1,
    (simulation, choose) => {
      const { recordings, lines } = simulation.phones;
      const [recordingId, recording] = choose([...recordings]) ?? [];
      if (!recordings.delete(recordingId)) return;
      simulation.report(lines.get(recording.lineId), {
        type: 'recording_ended',
        recordingId,
        failed: choose([true, false]),
      });
    },
  ],
  failingEffects: [
    1,
    (simulation, choose) => {
      const verdicts = Array.from({ length: 5 }, () => choose([true, false]));
      simulation.fails = () => verdicts.shift() ?? false;
    },
  ],
};

export const anyHappening = fc.record({
  name: fc.oneof(...Object.entries(happenings).map(([name, [weight]]) => ({ arbitrary: fc.constant(name), weight }))),
  choices: fc.array(fc.noBias(fc.nat(839)), { minLength: 8, maxLength: 8 }),
});

export function happen(simulation, { name, choices }) {
  let next = 0;
  const choose = (items) => items[choices[next++] % items.length];
  const [, act] = happenings[simulation.live().length > 0 ? name : choose(['arrival', 'arrival', 'dialling'])];
  act(simulation, choose);
}
