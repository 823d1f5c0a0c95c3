import { useState } from 'react';
import { View } from 'react-native';
import { ContactSheet } from '@/components/contacts/contact-sheet';
import { CallBackActions } from '@/components/log/call-back-actions';
import { lookOf } from '@/components/log/call-look';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useCallBack, useCallBackOf } from '@/hooks/use-call-backs';
import { useCallerName } from '@/hooks/use-caller-name';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { callDetailTexts } from '@/locales/call-detail';
import { callBackTexts, logTexts } from '@/locales/log';
import type { CallDetail } from '@shared/contracts/call-records';
import { CallFacts } from './call-facts';

/** In a call between colleagues: whoever placed it, or for them the one whom they rang. */
function colleagueIn({ direction, fromMemberId, events }: CallDetail, myId: string) {
  const rung = events.flatMap(({ entry }) => (entry.type === 'ring' ? entry.member.id : []));
  return direction === 'internal' ? [fromMemberId, ...rung].find((id) => id !== myId) : null;
}

export function CallerCard({ call }: { call: CallDetail }) {
  const t = useTexts(callDetailTexts);
  const log = useTexts(logTexts);
  const callBack = useTexts(callBackTexts);
  const { name, number, e164, known } = useCallerName()(call);
  const { icon, tone, status } = lookOf(call);
  const entry = useCallBackOf(e164);
  const calling = useCallBack();
  const [adding, setAdding] = useState(false);
  const memberId = colleagueIn(call, useMe().member.id);
  const callee = e164 ? { to: e164 } : memberId && { memberId };
  const canAdd = e164 !== null && !call.callerName;

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3.5">
        <Avatar size={60} name={known ? name : null} tone={status === 'answered' ? 'primary' : tone} />
        <View className="flex-1 gap-1">
          <Text variant={name.length > 24 ? 'heading' : 'subtitle'} selectable>
            {name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
            {known && number ? (
              <Text variant="detail" tabular selectable>
                {number}
              </Text>
            ) : null}
            <Badge icon={icon} tone={tone} label={log(status)} />
          </View>
        </View>
      </View>
      {callee && (call.endedAt || canAdd) ? (
        <View className="flex-row flex-wrap items-end gap-2">
          {call.endedAt && (
            <View className="max-w-96 shrink grow basis-72">
              {entry ? (
                <CallBackActions entry={entry} />
              ) : (
                <Button
                  compact
                  icon="call"
                  tone="success"
                  label={callBack('callBack')}
                  busy={calling.isPending}
                  onPress={() => calling.mutate({ callee })}
                />
              )}
            </View>
          )}
          {canAdd && (
            <Button
              compact
              variant="tinted"
              icon="person-add"
              label={t('addContact')}
              onPress={() => setAdding(true)}
              className="shrink grow basis-60"
            />
          )}
        </View>
      ) : null}
      <CallFacts call={call} />
      {adding && e164 && (
        <ContactSheet initial={{ name: known ? name : undefined, numbers: [e164] }} onClose={() => setAdding(false)} />
      )}
    </Card>
  );
}
