import type { LineView, MemberView, Sim } from '../protocol';
import { act } from './connection';
import { Earpiece } from './earpiece';
import { HangUpButton } from './hang-up-button';
import { Button, Section, Switch, type Tone } from './parts';
import { useScene } from './scene';

const states: Record<MemberView['state'], [label: string, tone: Tone]> = {
  available: ['Available', 'success'],
  busy: ['Busy', 'danger'],
  away: ['Away', 'warning'],
  off_duty: ['Off duty', 'muted'],
  in_call: ['In a call', 'primary'],
  unlicensed: ['No licence', 'muted'],
};

const sims: Record<Sim, string> = {
  rings: 'SIM rings',
  voicemail: 'SIM’s voicemail',
  busy: 'SIM is busy',
  unreachable: 'No coverage',
};

const initialsOf = (name: string) =>
  name
    .split(/\s+/, 2)
    .map(([letter]) => letter)
    .join('');

function HandsetLine({ line }: { line: LineView }) {
  const { holdToEar } = useScene();
  const { id: lineId } = line;
  const isRung = line.status === 'ringing';
  return (
    <div className={`handset-line ${isRung ? 'success' : 'primary'}`} onClick={() => holdToEar(lineId)}>
      <Earpiece line={line} />
      <div className="actions">
        {isRung && (
          <Button tone="success" icon="call" label="Pick up" onClick={() => act({ type: 'pick_up', lineId })} />
        )}
        {line.toAccept && (
          <Button
            tone="primary"
            icon="dialpad"
            label="Press 1"
            onClick={() => act({ type: 'press', lineId, digit: '1' })}
          />
        )}
        <HangUpButton line={line} />
      </div>
    </div>
  );
}

function Handset({ member, lines }: { member: MemberView; lines: LineView[] }) {
  const { state, spell } = useScene();
  const { name, mobileNumber, groups } = member;
  const [label, tone] = states[member.state];
  return (
    <li aria-label={name}>
      <div className="row wrapping">
        <span className={`avatar ${tone}`} aria-hidden>
          {initialsOf(name)}
        </span>
        <div className="grow">
          <h3>
            {name} <span className={`badge ${tone}`}>{label}</span>
          </h3>
          <p className="detail">{[mobileNumber ? spell(mobileNumber) : 'No mobile number', ...groups].join(' · ')}</p>
        </div>
        {mobileNumber && (
          <select
            className={state.sims[mobileNumber] === 'rings' ? 'quiet' : 'quiet warning'}
            aria-label={`What a call to ${name} meets`}
            value={state.sims[mobileNumber]}
            onChange={(event) => act({ type: 'set_sim', number: mobileNumber, sim: event.target.value as Sim })}
          >
            {Object.entries(sims).map(([sim, text]) => (
              <option key={sim} value={sim}>
                {text}
              </option>
            ))}
          </select>
        )}
      </div>
      {lines.map((line) => (
        <HandsetLine key={line.id} line={line} />
      ))}
    </li>
  );
}

export function Handsets() {
  const { state, organisation } = useScene();
  const rung = state.lines.filter(({ placed, status }) => !placed && status !== 'ended');
  const inUseFirst = organisation.members
    .map((member) => ({ member, lines: rung.filter(({ number }) => number === member.mobileNumber) }))
    .sort((one, other) => Math.sign(other.lines.length) - Math.sign(one.lines.length));
  return (
    <Section
      title="Members’ handsets"
      aside={
        <Switch
          label="Pick up on Answer or Call"
          on={state.autoPickUp}
          onChange={(on) => act({ type: 'set_auto_pick_up', on })}
        />
      }
    >
      <ul className="card list">
        {inUseFirst.map((handset) => (
          <Handset key={handset.member.id} {...handset} />
        ))}
      </ul>
    </Section>
  );
}
