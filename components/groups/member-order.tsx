import { useState } from 'react';
import { View } from 'react-native';
import { useReachability } from '@/components/routing/use-reachability';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { cn } from '@/components/ui/cn';
import { DragHandle } from '@/components/ui/drag-handle';
import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { QueryView } from '@/components/ui/query-view';
import { ShowMore } from '@/components/ui/show-more';
import { Text } from '@/components/ui/text';
import { useTexts } from '@/hooks/use-texts';
import { groupTexts } from '@/locales/groups';
import type { Member } from '@shared/contracts/members';
import { MemberChooser } from './member-chooser';
import { useDragOrder } from './use-drag-order';

interface Props {
  value: string[] | undefined;
  onChange: (memberIds: string[]) => void;
  error?: string;
}

const shownAtFirst = 15;

/** A group's members in ringing order, which dragging and the arrow buttons both change. */
export function MemberOrder({ value = [], onChange, error }: Props) {
  const t = useTexts(groupTexts);
  const reach = useReachability();
  const [shown, setShown] = useState(shownAtFirst);
  // Anyone who was removed from the organisation meanwhile drops out here.
  const { members } = reach.ofGroup({ memberIds: value });
  const memberIds = members.map(({ id }) => id);

  function move(from: number, to: number) {
    const order = [...memberIds];
    order.splice(to, 0, ...order.splice(from, 1));
    onChange(order);
    setShown(Math.max(shown, to + 1));
  }
  const dragOf = useDragOrder(Math.min(members.length, shown), move);

  function row(member: Member, index: number) {
    const { name } = member;
    const { text, tone } = reach.ofMember(member);
    const { lifted, offset, onLayout, ...drag } = dragOf(index);
    return (
      <View
        key={member.id}
        role="listitem"
        onLayout={onLayout}
        style={{ transform: [{ translateY: offset }] }}
        className={cn('flex-row items-center border-b border-border pr-1', lifted ? 'z-10 bg-raised' : 'bg-surface')}
      >
        <DragHandle {...drag}>
          <View collapsable={false} className="min-w-14 flex-row items-center gap-1 self-stretch px-2 web:cursor-grab">
            <Icon name="drag-indicator" tone="muted" />
            <Text variant="name" tone="primary" tabular>
              {index + 1}
            </Text>
          </View>
        </DragHandle>
        <View className="flex-1 gap-1 py-2.5">
          <Text variant="name" numberOfLines={1}>
            {name}
          </Text>
          <Badge dot tone={tone} label={text} />
        </View>
        <IconButton
          icon="arrow-upward"
          label={t('moveUp', { name })}
          disabled={index === 0}
          onPress={() => move(index, index - 1)}
        />
        <IconButton
          icon="arrow-downward"
          label={t('moveDown', { name })}
          disabled={index === members.length - 1}
          onPress={() => move(index, index + 1)}
        />
      </View>
    );
  }

  if (!reach.query.data) return <QueryView query={reach.query}>{() => null}</QueryView>;
  return (
    <View className="gap-1.5">
      <Card className="overflow-hidden p-0">
        {members.length > 0 ? (
          <View role="list" aria-label={t('members')}>
            {members.slice(0, shown).map(row)}
          </View>
        ) : (
          <Text variant="detail" className="border-b border-border p-4 text-center">
            {t('noMembers')}
          </Text>
        )}
        <ShowMore
          rest={members.length - shown}
          onPress={() => setShown(shown * 4)}
          className="rounded-none border-b border-border"
        />
        <MemberChooser everyone={reach.members} initialIds={memberIds} onChange={onChange} />
      </Card>
      <FieldError error={error} />
    </View>
  );
}
