import { actionLooks } from '@/components/menus/use-key-looks';
import { targetLooks } from '@/components/routing/target-looks';
import { useReachability } from '@/components/routing/use-reachability';
import { useHoursWording } from '@/hooks/use-hours-wording';
import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { useFormat } from '@/hooks/use-format';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { byId } from '@/lib/admin/by-id';
import { numberName } from '@/lib/format/number-name';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import { numberTexts } from '@/locales/numbers';
import { routeMapTexts } from '@/locales/route-map';
import { targetTexts } from '@/locales/targets';
import { canBeRung } from '@shared/availability/can-be-rung';
import { isGreetingOutdated } from '@shared/routing/greeting';
import type { Routes, RouteStep } from '@shared/routing/route-tree';

interface Mark {
  text: string;
  tone: Tone;
  icon?: IconName;
}

interface Facts {
  name?: string;
  detail?: string;
  mark?: Mark | false;
  people?: (Mark & { id: string; name: string })[];
}

export type StepLooks = ReturnType<typeof useStepLooks>;

/** How each step of a map is drawn, with how it stands right now. */
export function useStepLooks(routes: Routes) {
  const t = useTexts(routeMapTexts);
  const target = useTexts(targetTexts);
  const menuText = useTexts(menuTexts);
  const messageText = useTexts(messageTexts);
  const numberText = useTexts(numberTexts);
  const f = useFormat();
  const hours = useHoursWording();
  const reach = useReachability();
  const { data: messages } = useResourceList('messages');
  const { data: schedules } = useResourceList('schedules');

  const warning = (text: string): Mark => ({ text, tone: 'warning', icon: 'warning' });
  const scheduleOf = (id: string) => byId(schedules).get(id);

  function hasNobody({ id }: Pick<RouteStep, 'id'>) {
    const group = routes.groups.get(id);
    return group !== undefined && !reach.ofGroup(group).members.some(canBeRung);
  }

  const factsOf: Record<RouteStep['type'], (id: string) => Facts | undefined> = {
    number(id) {
      const number = routes.numbers.get(id);
      return (
        number && {
          name: numberName(number, f),
          detail: number.label ? f.phone(number.e164) : t('number'),
          mark: number.recordCalls && { text: numberText('recording'), tone: 'danger', icon: 'mic' },
        }
      );
    },
    schedule(id) {
      const schedule = scheduleOf(id);
      return schedule && { name: schedule.name, detail: hours.week(schedule.weekly), mark: hours.status(schedule) };
    },
    menu(id) {
      const menu = routes.menus.get(id);
      return (
        menu && {
          name: menu.name,
          detail: target('menu'),
          mark: isGreetingOutdated(menu) && warning(menuText('checkGreeting')),
        }
      );
    },
    group(id) {
      const group = routes.groups.get(id);
      if (!group) return undefined;
      const { members, ...standing } = reach.ofGroup(group);
      return {
        name: group.name,
        detail: target('group'),
        mark: hasNobody(group) ? warning(t('nobody')) : standing,
        people: members.map((member) => ({ id: member.id, name: member.name, ...reach.ofMember(member) })),
      };
    },
    member(id) {
      const member = routes.members.get(id);
      return (
        member && {
          name: member.name,
          detail: member.fallbackTargetId ? target('member') : t('toVoicemail'),
          mark: reach.ofMember(member),
        }
      );
    },
    message(id) {
      const message = byId(messages).get(id);
      return (
        message && {
          name: message.name,
          detail: messageText(message.takesVoicemail ? 'takesVoicemail' : 'endsCall'),
          mark: !message.audioUrl && warning(messageText('audioMissing')),
        }
      );
    },
    repeat: () => ({ name: menuText('repeat') }),
    back: () => ({ name: menuText('back') }),
  };
  const looks = { ...targetLooks, ...actionLooks };

  return {
    of: ({ type, id }: Pick<RouteStep, 'type' | 'id'>) => ({ ...looks[type], ...factsOf[type](id) }),
    hasNobody,
    /** Which of a schedule's two branches a call takes at this moment. */
    branchNow({ id }: RouteStep) {
      const schedule = scheduleOf(id);
      return schedule && (hours.status(schedule).open ? 'open' : 'closed');
    },
  };
}
