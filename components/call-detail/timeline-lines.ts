import { targetLooks } from '@/components/routing/target-looks';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import type { Format } from '@/lib/format/format';
import type { timelineTexts } from '@/locales/timeline';
import type { CallDetail } from '@shared/contracts/call-records';
import type { CallEvent, TimelineEntry } from '@shared/contracts/timeline';

interface Line {
  text: string;
  remark?: string | null;
  icon: IconName;
  tone?: Tone;
}

type Entry<Type extends TimelineEntry['type']> = Extract<TimelineEntry, { type: Type }>;
type T = (typeof timelineTexts)['en'];

const mostNames = 4;

function routeLine({ target, reason }: Entry<'route'>, t: T): Line {
  const evident = reason === 'entry' || reason === 'key' || reason === 'timeout';
  return {
    text: t(`route_${target.type}`, target),
    remark: evident ? null : t(`why_${reason}`),
    icon: targetLooks[target.type].icon,
  };
}

function transferLine({ stage, mode, from, to: target, by, note }: Entry<'transfer'>, t: T): Line {
  const to = t(target.type === 'group' ? 'toGroup' : 'toMember', target);
  const look = { icon: 'phone-forwarded', tone: 'accent' } as const;
  if (stage === 'started') {
    const text = t(from ? mode : 'forwarded', { name: (by ?? from)?.name ?? '', to });
    return { ...look, text, remark: note && t('quoted', { text: note }) };
  }
  if (stage === 'completed')
    return { ...look, text: from ? t('takenOver', { name: target.name, from: from.name }) : t('taken', target) };
  return { icon: 'undo', tone: 'warning', text: t(`transfer_${stage}`, { to }) };
}

function hangUpLine({ party, by, menu }: Entry<'hangup'>, outsider: string, t: T): Line {
  const icon = 'call-end';
  if (party === 'outside') return { icon, text: menu ? t('hangUpInMenu', menu) : t('hangUp', { name: outsider }) };
  if (party === 'member' && by) return { icon, text: t('hangUp', by) };
  return { icon, text: t(`end_${party}`), tone: party === 'fault' ? 'danger' : undefined };
}

/** `rung` names the members of a ring, or of several that are told as one. */
function lineOf(entry: TimelineEntry, rung: { name: string; count: number }, outsider: string, t: T): Line {
  switch (entry.type) {
    case 'route':
      return routeLine(entry, t);
    case 'menu_digit':
      return {
        icon: 'touch-app',
        tone: entry.valid ? 'primary' : 'warning',
        text: t(entry.valid ? 'digit' : 'wrongDigit', { digit: entry.digit }),
      };
    case 'menu_timeout':
      return { icon: 'hourglass-empty', text: t('noDigit') };
    case 'unavailable':
      return {
        icon: 'person-off',
        tone: 'danger',
        text: t(entry.target.type === 'group' ? 'groupUnavailable' : 'memberUnavailable', entry.target),
      };
    case 'queue':
      return { icon: 'hourglass-top', tone: 'warning', text: t('queue', entry.target) };
    case 'ring':
      return { icon: 'ring-volume', tone: 'primary', text: t('ring', rung) };
    case 'ring_end': {
      const remark = entry.outcome === 'not_accepted' ? t('notAcceptedWhy') : null;
      const text = t(entry.outcome, rung);
      return entry.outcome === 'cancelled'
        ? { icon: 'notifications-off', text }
        : { icon: 'phone-missed', tone: 'danger', text, remark };
    }
    case 'answer':
      return { icon: 'call', tone: 'success', text: t('answer', { name: entry.member?.name ?? outsider }) };
    case 'hold':
    case 'resume':
      return { icon: entry.type === 'hold' ? 'pause' : 'play-arrow', tone: 'warning', text: t(entry.type, entry.by) };
    case 'transfer':
      return transferLine(entry, t);
    case 'record_start':
    case 'record_stop':
      return {
        icon: entry.type === 'record_start' ? 'mic' : 'mic-off',
        text: entry.by ? t(`${entry.type}_by`, entry.by) : t(entry.type),
      };
    case 'voicemail':
      return { icon: 'voicemail', tone: 'warning', text: t('voicemail') };
    case 'fault':
      return { icon: 'error-outline', tone: 'danger', text: t(`fault_${entry.fault}`), remark: entry.name };
    case 'hangup':
      return hangUpLine(entry, outsider, t);
  }
}

/** A whole group ringing, or ringing out, is told in one sentence. */
function sharedSentenceOf({ entry }: CallEvent) {
  if (entry.type === 'ring') return entry.type;
  return entry.type === 'ring_end' && (entry.outcome === 'no_answer' || entry.outcome === 'cancelled') && entry.outcome;
}

const isToldWith = (first: CallEvent, event: CallEvent) =>
  sharedSentenceOf(first) &&
  sharedSentenceOf(first) === sharedSentenceOf(event) &&
  Date.parse(event.at) - Date.parse(first.at) < 1000;

/** It goes without saying that the other phones stop when one is answered. */
const stoppedByAnswer = ({ entry, at }: CallEvent, events: CallEvent[]) =>
  entry.type === 'ring_end' &&
  entry.outcome === 'cancelled' &&
  events.some((other) => other.entry.type === 'answer' && Math.abs(Date.parse(other.at) - Date.parse(at)) < 1000);

export function timelineLines({ events, direction }: CallDetail, t: T, f: Format) {
  const runs: { first: CallEvent; names: string[] }[] = [];
  for (const event of events.filter((each) => !stoppedByAnswer(each, events))) {
    const run = runs.at(-1);
    const name = ('member' in event.entry && event.entry.member?.name) || '';
    if (run && isToldWith(run.first, event)) run.names.push(name);
    else runs.push({ first: event, names: [name] });
  }
  const outsider = t(direction === 'inbound' ? 'caller' : 'called');
  return runs.map(({ first: { id, at, entry }, names }) => {
    const told =
      names.length > mostNames + 1
        ? [...names.slice(0, mostNames), t('others', { count: names.length - mostNames })]
        : names;
    return { id, at, ...lineOf(entry, { name: f.list(told), count: names.length }, outsider, t) };
  });
}
