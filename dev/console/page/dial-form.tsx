import { DateTime, type WeekdayNumbers } from 'luxon';
import { useState, type SubmitEvent } from 'react';
import { act } from './connection';
import { Empty, Icon, Section } from './parts';
import { useScene } from './scene';

function comingDay(zone: string, weekday: WeekdayNumbers, hour: number) {
  const moment = DateTime.now().setZone(zone).set({ weekday, hour, minute: 0 });
  return moment.plus({ weeks: moment < DateTime.now() ? 1 : 0 }).toFormat("yyyy-MM-dd'T'HH:mm");
}

export function DialForm() {
  const { organisation, spell, holdToEar } = useScene();
  const [from, setFrom] = useState('040 1234567');
  const [chosen, setChosen] = useState<string>();
  const [asIf, setAsIf] = useState<string | null>(null);
  const [problem, setProblem] = useState<string | null>(null);

  const to = (organisation.numbers.find(({ e164 }) => e164 === chosen) ?? organisation.numbers[0])?.e164;
  if (!to) {
    return (
      <Section title="Call the company">
        <Empty icon="dialpad">
          {organisation.name} has no number yet. Add one in the app, under Settings and Admin.
        </Empty>
      </Section>
    );
  }

  const moments = {
    Now: null,
    'Tuesday 10:00': comingDay(organisation.timezone, 2, 10),
    'Saturday 12:00': comingDay(organisation.timezone, 6, 12),
  };

  const call = async (event: SubmitEvent) => {
    event.preventDefault();
    holdToEar(undefined);
    setProblem(await act({ type: 'call', from: from.trim() || null, to, asIf }));
  };

  return (
    <Section title="Call the company">
      <form className="card form" onSubmit={call}>
        <label>
          From
          <input
            type="tel"
            list="contacts"
            placeholder="Withheld number"
            value={from}
            onChange={(event) => setFrom(event.target.value)}
          />
        </label>
        <datalist id="contacts">
          {organisation.contacts.map(({ name, e164 }) => (
            <option key={name + e164} value={spell(e164)} label={name} />
          ))}
        </datalist>
        <fieldset>
          <legend>To</legend>
          {organisation.numbers.map(({ e164, label, about }) => (
            <label key={e164} className="choice">
              <input type="radio" name="to" checked={e164 === to} onChange={() => setChosen(e164)} />
              <span className="grow">
                <b>{label}</b>
                <span className="detail">{about}</span>
              </span>
              <span className="detail">{spell(e164)}</span>
            </label>
          ))}
        </fieldset>
        <fieldset>
          <legend>As if it were</legend>
          <div className="actions">
            {Object.entries(moments).map(([name, moment]) => (
              <button
                key={name}
                type="button"
                className="chip"
                aria-pressed={asIf === moment}
                onClick={() => setAsIf(moment)}
              >
                {name}
              </button>
            ))}
          </div>
          <input
            type="datetime-local"
            aria-label={`Date and time in ${organisation.timezone}`}
            value={asIf ?? ''}
            onChange={(event) => setAsIf(event.target.value || null)}
          />
        </fieldset>
        {problem && (
          <p role="alert" className="banner danger">
            {problem}
          </p>
        )}
        <button className="button success">
          <Icon name="call" /> Call
        </button>
      </form>
    </Section>
  );
}
