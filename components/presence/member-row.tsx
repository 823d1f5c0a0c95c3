import { TalkingTo } from '@/components/call-facts/talking-to';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { standingOf } from '@/lib/presence/standing';
import { stateTexts } from '@/locales/states';
import { backAt } from '@shared/availability/member-state';
import type { Member } from '@shared/contracts/members';
import { memo, type ComponentProps } from 'react';
import { View } from 'react-native';
import { stateLooks } from './state-looks';

type Props = { member: Member } & Partial<ComponentProps<typeof ListRow>>;

/** A colleague with their state, and their return time, note or present call. */
export const MemberRow = memo(function MemberRow({ member, ...row }: Props) {
  const t = useTexts(stateTexts);
  const f = useFormat();
  const { id, name, state, stateUntil, note, workingHours } = member;
  const back = backAt(stateUntil, workingHours, useMe().organisation.timezone);
  const standing = standingOf(member);
  const look = stateLooks[standing];
  const detail = [back && t('back', { when: f.at(back) }), note].filter(Boolean).join(' · ');
  return (
    <ListRow
      leading={<Avatar name={name} dot={look.tone} />}
      title={name}
      detail={
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Badge {...look} label={t(standing)} />
          {state === 'in_call' ? (
            <TalkingTo memberId={id} />
          ) : detail ? (
            <Text variant="detail" numberOfLines={2} className="max-w-full">
              {detail}
            </Text>
          ) : null}
        </View>
      }
      {...row}
    />
  );
});
