import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { useCallerName } from '@/hooks/use-caller-name';
import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';

interface Whereabouts {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** A live call in the words of the member who looks at it. */
export function useCallWords(call: LiveCall, viewerId: string) {
  const t = useTexts(callTexts);
  const f = useFormat();
  const caller = useCallerName()(call, viewerId);
  const companyNumber = useResourceList('numbers').data?.find((number) => number.id === call.numberId);
  const { at, transfer, rings, handlerName } = call;

  function whereabouts(): Whereabouts {
    if (transfer) {
      const names = { from: transfer.from.name, to: (transfer.consultingWith ?? transfer.to).name };
      const words = { ringing: 'transferring', returned: 'returning' } as const;
      const wording =
        transfer.stage === 'ringing' || transfer.stage === 'returned' ? words[transfer.stage] : 'consulting';
      return { label: t(wording, names), tone: 'accent', icon: 'phone-forwarded' };
    }
    const name = at?.name ?? '';
    const handler = { name: handlerName ?? '' };
    const own = call.handlerMemberId === viewerId;
    if (call.status === 'in_menu') return { label: t('inMenu', { name }), tone: 'accent', icon: 'dialpad' };
    if (call.status === 'voicemail') return { label: t('atMessage', { name }), tone: 'muted', icon: 'voicemail' };
    if (call.heldSince) return { label: t(own ? 'heldByYou' : 'heldBy', handler), tone: 'warning', icon: 'pause' };
    if (rings.length > 0) {
      const rung =
        rings.length > 3 ? t('people', { count: rings.length }) : f.list(rings.map((ring) => ring.member.name));
      const label = t('ringing', { name: at?.type === 'group' ? `${name}: ${rung}` : rung });
      return { label, tone: 'success', icon: 'ring-volume' };
    }
    if (call.waitingSince)
      return { label: at ? t('waitingFor', { name }) : t('arriving'), tone: 'warning', icon: 'hourglass-top' };
    return call.answeredAt
      ? { label: t(own ? 'withYou' : 'with', handler), tone: 'primary', icon: 'phone-in-talk' }
      : {
          label: t('placedBy', { name: handlerName ?? call.callerName ?? caller.name }),
          tone: 'primary',
          icon: 'call-made',
        };
  }

  const internal = call.direction === 'internal';
  const line = companyNumber?.label || f.phone(call.direction === 'inbound' ? call.toE164 : call.fromE164);
  return {
    name: caller.name,
    /** Null when the name already is the number. */
    number: caller.known ? caller.number : null,
    known: internal || caller.known,
    line: t(`${call.direction}Line`, { line }),
    whereabouts: whereabouts(),
  };
}
