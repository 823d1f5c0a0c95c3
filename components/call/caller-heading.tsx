import { useCallWords } from '@/components/call-facts/use-call-words';
import { directionIcons } from '@/components/log/call-look';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { cn } from '@/components/ui/cn';
import { pinnedTextScale, Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { callTexts } from '@/locales/calls';
import type { LiveCall } from '@shared/contracts/live-calls';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

interface Props {
  call: LiveCall;
  /** 0 leaves it out. */
  avatarSize: number;
  /** Rings round the avatar, for a call that is ringing. */
  halo?: boolean;
  /** Between the name and how the call came. */
  children?: ReactNode;
}

type IdentityProps = Pick<Props, 'avatarSize' | 'halo'> & { name: string; number: string | null; known: boolean };

const Identity = memo(function Identity({ name, number, known, avatarSize, halo }: IdentityProps) {
  return (
    <>
      {avatarSize > 0 && (
        <View className={cn(halo && 'rounded-full border border-primary/15 p-4')}>
          <View className={cn(halo && 'rounded-full border border-primary/30 p-4')}>
            <View className="rounded-full border border-primary/60 bg-primary/10">
              <Avatar name={known ? name : null} size={avatarSize} />
            </View>
          </View>
        </View>
      )}
      <View className="w-full items-center gap-1">
        <Text
          variant={name.length > 32 ? 'subtitle' : name.length > 18 ? 'figure' : 'display'}
          level={2}
          numberOfLines={3}
          maxFontSizeMultiplier={pinnedTextScale}
          className="max-w-full text-center"
        >
          {name}
        </Text>
        {number ? (
          <Text tabular tone="muted" selectable>
            {number}
          </Text>
        ) : null}
      </View>
    </>
  );
});

interface RouteProps {
  direction: LiveCall['direction'];
  line: string;
  choice: string | null;
  group: string | null;
}

const Route = memo(function Route({ direction, line, choice, group }: RouteProps) {
  return (
    <View className="max-w-full flex-row flex-wrap justify-center gap-1.5">
      <Badge tone="primary" icon={directionIcons[direction]} label={line} />
      {choice ? <Badge tone="accent" icon="dialpad" label={choice} /> : null}
      {group ? <Badge tone="success" icon="groups" label={group} /> : null}
    </View>
  );
});

/** Who is on the line, and which way they came. */
export function CallerHeading({ call, avatarSize, halo, children }: Props) {
  const t = useTexts(callTexts);
  const { name, number, known, line } = useCallWords(call, useMe().member.id);
  const { menuChoice, groupName } = call;
  return (
    <View className="w-full items-center gap-3">
      <Identity name={name} number={number} known={known} avatarSize={avatarSize} halo={halo} />
      {children}
      <Route
        direction={call.direction}
        line={line}
        choice={menuChoice && t('pressed', menuChoice)}
        group={groupName === menuChoice?.name ? null : groupName}
      />
    </View>
  );
}
