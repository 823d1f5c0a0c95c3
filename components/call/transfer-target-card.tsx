import { MemberRow } from '@/components/presence/member-row';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { cn } from '@/components/ui/cn';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { useLargeText } from '@/hooks/use-large-text';
import { useTexts } from '@/hooks/use-texts';
import type { TransferTarget } from '@/lib/calls/transfer-targets';
import { transferTexts } from '@/locales/transfer';
import { memo } from 'react';
import { View } from 'react-native';

interface Props extends TransferTarget {
  busy: boolean;
  /** The one that Enter chooses. */
  marked: boolean;
  /** Left out for one that cannot be chosen. */
  onChoose?: (target: TransferTarget) => unknown;
}

export const TransferTargetCard = memo(function TransferTargetCard({ busy, marked, onChoose, ...target }: Props) {
  const t = useTexts(transferTexts);
  const largeText = useLargeText();
  const { name, member, available, timesUsed } = target;
  const onPress = onChoose && (() => onChoose(target));
  const trailing = onPress && (
    <View className="flex-row items-center gap-1">
      {timesUsed > 0 && !largeText && <Text variant="caption">{t('used', { count: timesUsed })}</Text>}
      {busy ? (
        <Spinner />
      ) : (
        <Icon name={marked ? 'keyboard-return' : 'chevron-right'} tone={marked ? 'primary' : 'muted'} />
      )}
    </View>
  );
  const row = { onPress, trailing, className: 'px-3.5' };
  return (
    <View
      className={cn(
        'overflow-hidden rounded-[14px] border',
        marked ? 'border-primary' : 'border-border',
        onPress && 'bg-surface',
      )}
    >
      {member ? (
        <MemberRow member={member} {...row} />
      ) : (
        <ListRow
          leading={<Avatar icon="groups" tone="success" />}
          title={name}
          detail={
            <Badge
              dot
              tone={available ? 'success' : 'muted'}
              label={available ? t('availableCount', { count: available }) : t('nobodyAvailable')}
            />
          }
          {...row}
        />
      )}
    </View>
  );
});
