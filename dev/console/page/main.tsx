import { useState } from 'react';
import { createRoot } from 'react-dom/client';
import type { ConsoleState } from '../protocol';
import { act, useConsoleState } from './connection';
import { DialForm } from './dial-form';
import { Guide } from './guide';
import { Handsets } from './handsets';
import { Logins, Mailbox, Pushes } from './inboxes';
import { OutsidePhones } from './outside-phones';
import { AppLink, Icon, Switch } from './parts';
import { SceneContext } from './scene';

function Console({ state, connected }: { state: ConsoleState; connected: boolean }) {
  const [chosenId, setChosenId] = useState<string>();
  const [soundOn, setSoundOn] = useState(true);
  const [atEar, holdToEar] = useState<string>();
  const organisation = state.organisations.find(({ id }) => id === chosenId) ?? state.organisations[0];
  if (!organisation) return null;

  const live = state.lines.filter(({ status }) => status !== 'ended');
  const heard =
    live.find(({ id, sound }) => id === atEar && sound) ?? live.findLast(({ placed }) => placed) ?? live.at(-1);

  return (
    <SceneContext value={{ state, organisation, holdToEar }}>
      <header className="masthead">
        <img src="/console/icon.png" alt="" />
        <h1>
          Luuri <span>console</span>
        </h1>
        <select aria-label="Organisation" value={organisation.id} onChange={(event) => setChosenId(event.target.value)}>
          {state.organisations.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </select>
        <div className="masthead-end">
          <Switch
            label="Phone lines up"
            on={state.phoneSystemUp}
            onChange={(on) => act({ type: 'set_phone_system', on })}
          />
          <Switch label="Sound" on={soundOn} onChange={setSoundOn} />
          <AppLink className="button primary">
            Open the app <Icon name="open_in_new" />
          </AppLink>
        </div>
      </header>
      <main>
        {!connected && (
          <p role="alert" className="banner warning">
            The server has stopped. Start it again with <code>npm run dev</code>.
          </p>
        )}
        <Guide />
        <div className="columns">
          <div>
            <OutsidePhones />
            <DialForm key={organisation.id} />
          </div>
          <div>
            <Handsets />
          </div>
          <div>
            <Mailbox />
            <Logins />
            <Pushes />
          </div>
        </div>
      </main>
      {soundOn && connected && heard?.sound && (
        <audio
          key={`${heard.id} ${heard.sound.key}`}
          src={heard.sound.url}
          loop={heard.sound.kind !== 'speech'}
          autoPlay
        />
      )}
    </SceneContext>
  );
}

function Page() {
  const { state, connected } = useConsoleState();
  return state ? <Console state={state} connected={connected} /> : <p className="empty">Connecting…</p>;
}

createRoot(document.getElementById('console') as HTMLElement).render(<Page />);
