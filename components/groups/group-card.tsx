import { View } from 'react-native';
import { CardFacts, CardHeading } from '@/components/routing/card-heading';
import { TargetLine } from '@/components/routing/target-line';
import { targetLooks } from '@/components/routing/target-looks';
import { useReachability } from '@/components/routing/use-reachability';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/hooks/use-format';
import { useTexts } from '@/hooks/use-texts';
import { groupTexts } from '@/locales/groups';
import { canBeRung } from '@shared/availability/can-be-rung';
import type { Group } from '@shared/contracts/groups';

const mostFaces = 4;

export function GroupCard({ group }: { group: Group }) {
  const t = useTexts(groupTexts);
  const f = useFormat();
  const reach = useReachability();
  const { members, text, tone } = reach.ofGroup(group);
  const detail = `${t(group.strategy)} · ${f.duration(group.ringTimeoutSec)}`;
  return (
    <>
      <CardHeading {...targetLooks.group} title={group.name} detail={detail} />
      <CardFacts>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Badge dot tone={tone} label={text} />
          <View className="flex-row items-center gap-1">
            {members.slice(0, mostFaces).map((member) => (
              <Avatar key={member.id} name={member.name} size={28} tone={canBeRung(member) ? 'success' : 'muted'} />
            ))}
            {members.length > mostFaces && <Text variant="caption">+{members.length - mostFaces}</Text>}
          </View>
        </View>
        <TargetLine prefix={t('overflow')} type={group.overflowTargetType} id={group.overflowTargetId} />
      </CardFacts>
    </>
  );
}
