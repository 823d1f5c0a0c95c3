import { digits } from '@shared/contracts/menus';
import { DateTime, Duration } from 'luxon';
import { useEffect, useState } from 'react';
import type { LineView } from '../protocol';
import { act } from './connection';
import { Earpiece } from './earpiece';
import { HangUpButton } from './hang-up-button';
import { Button, Section } from './parts';
import { useScene } from './scene';

function Timer({ since }: { since: number }) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 250);
    return () => clearInterval(timer);
  }, []);
  return <time>{Duration.fromMillis(Math.max(0, now - since)).toFormat('m:ss')}</time>;
}

const bringIntoView = (phone: HTMLElement | null) => void phone?.scrollIntoView({ block: 'nearest' });

function OutsidePhone({ line }: { line: LineView }) {
  const { organisation, nameOf, spell, holdToEar } = useScene();
  const { id: lineId, status, placed } = line;
  const asIf = line.asIf && DateTime.fromMillis(line.asIf, { zone: organisation.timezone, locale: 'en-GB' });
  const isRung = !placed && status === 'ringing';

  return (
    <article
      ref={bringIntoView}
      className={`card phone ${status === 'ended' ? '' : 'call-colours'}`}
      aria-label={nameOf(line.number)}
      onClick={() => holdToEar(lineId)}
    >
      <div className="row">
        <div className="grow">
          <h3>{nameOf(line.number)}</h3>
          <p className="detail">
            {placed ? 'Dialled' : 'Caller ID'} <b>{spell(line.shows)}</b>
            {asIf ? `, as if on ${asIf.toFormat('ccc d LLL HH:mm')}` : ''}
          </p>
        </div>
        {status === 'up' && line.answeredAt && <Timer since={line.answeredAt} />}
      </div>
      <Earpiece line={line} />
      {line.receivedDigits && <p className="detail">Keys heard: {line.receivedDigits}</p>}
      {placed && status !== 'ended' && (
        <div className="keypad" role="group" aria-label="Keypad">
          {digits.map((digit) => (
            <button key={digit} disabled={status !== 'up'} onClick={() => act({ type: 'press', lineId, digit })}>
              {digit}
            </button>
          ))}
        </div>
      )}
      {status !== 'ended' && (
        <div className="actions">
          {isRung && (
            <Button tone="success" icon="call" label="Answer" onClick={() => act({ type: 'pick_up', lineId })} />
          )}
          {isRung && <Button icon="block" label="Busy" onClick={() => act({ type: 'busy', lineId })} />}
          <HangUpButton line={line} />
        </div>
      )}
    </article>
  );
}

/** Every call that is going on outside the company, and how the latest one ended. */
export function OutsidePhones() {
  const { state, isHandset } = useScene();
  const lines = state.lines
    .filter((line) => !isHandset(line))
    .reverse()
    .filter(({ status }, index) => status !== 'ended' || index === 0);
  if (lines.length === 0) return null;
  return (
    <Section title="Outside phones">
      {lines.map((line) => (
        <OutsidePhone key={line.id} line={line} />
      ))}
    </Section>
  );
}
