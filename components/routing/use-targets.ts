import { useHoursWording } from '@/hooks/use-hours-wording';
import type { MadeInPlace } from '@/hooks/use-in-place';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { asOneQuery } from '@/lib/api/as-one-query';
import { commonTexts } from '@/locales/common';
import { targetTexts } from '@/locales/targets';
import type { Named } from '@shared/contracts/fields';
import type { TargetType } from '@shared/contracts/targets';
import type { ReferenceType } from '@shared/routing/references';
import { targetLooks } from './target-looks';
import { useReachability } from './use-reachability';

/** Members go last, since they are the many. */
const everyTarget: readonly ReferenceType[] = ['group', 'menu', 'message', 'member'];

/** What a call can be led to, each with its look and how it stands right now. */
export function useTargets<Type extends ReferenceType = TargetType>(types = everyTarget as readonly Type[]) {
  const t = useTexts(targetTexts);
  const common = useTexts(commonTexts);
  const hours = useHoursWording();
  const reach = useReachability();
  const wanted = (type: ReferenceType) => ({ enabled: types.some((each) => each === type) });
  const groups = useResourceList('groups', wanted('group'));
  const menus = useResourceList('menus', wanted('menu'));
  const messages = useResourceList('messages', wanted('message'));
  const schedules = useResourceList('schedules', wanted('schedule'));

  const described =
    <Item extends Named>(items: Item[], factOf: (item: Item) => string) =>
    (type: Type) =>
      items.map((item) => ({
        ...targetLooks[type as ReferenceType],
        type,
        id: item.id,
        value: item.id,
        label: item.name,
        // Worded only when it is shown or searched, since a large firm has over a thousand targets.
        get detail() {
          return type === 'schedule' ? factOf(item) : `${t(type as ReferenceType)} · ${factOf(item)}`;
        },
      }));

  const greetingIds = new Set(menus.data?.map((menu) => menu.greetingMessageId));
  const isGreeting = ({ id }: Named) => greetingIds.has(id);
  const greetingsLast = [...(messages.data ?? [])].sort((a, b) => Number(isGreeting(a)) - Number(isGreeting(b)));

  const optionsOf = {
    member: described(reach.members, (member) => reach.ofMember(member).text),
    group: described(groups.data ?? [], (group) => reach.ofGroup(group).text),
    menu: described(menus.data ?? [], (menu) => t('keys', { count: menu.options.length })),
    message: described(greetingsLast, (message) =>
      t(isGreeting(message) ? 'isGreeting' : message.takesVoicemail ? 'takesVoicemail' : 'endsCall'),
    ),
    schedule: described(schedules.data ?? [], (schedule) => hours.week(schedule.weekly)),
  };
  const options = types.flatMap((type) => optionsOf[type](type));
  const lists = { member: reach.query, group: groups, menu: menus, message: messages, schedule: schedules };
  const query = asOneQuery(
    types.map((type) => lists[type]),
    () => options,
  );

  return {
    options,
    query,
    /** Stands for a target that is set but not among the options, for as long as some of them are missing. */
    unnamed: query.data ? undefined : query.error ? t('unnamed') : common('loading'),
    find: (id: string | null | undefined) => options.find((option) => option.id === id),
    creatable: types
      .filter((type): type is Type & MadeInPlace => type !== 'member')
      .map((type) => ({ type, label: t(`new_${type as MadeInPlace}`), tone: targetLooks[type].tone })),
  };
}
