import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useCallBack, useCallBackChange } from '@/hooks/use-call-backs';
import { useCallerName } from '@/hooks/use-caller-name';
import { useConfirm } from '@/hooks/use-feedback';
import { useMe } from '@/hooks/use-me';
import { useTexts } from '@/hooks/use-texts';
import { callBackTexts } from '@/locales/log';
import type { CallBack } from '@shared/contracts/call-backs';

/** Who has the entry, and what can be done with it. */
export function CallBackActions({ entry }: { entry: CallBack }) {
  const t = useTexts(callBackTexts);
  const confirm = useConfirm();
  const { member } = useMe();
  const { id, call, takenBy } = entry;
  const { name } = useCallerName()(call);
  const changing = useCallBackChange();
  const calling = useCallBack();
  const isColleagues = takenBy !== null && takenBy.id !== member.id;
  const toggle = takenBy ? 'release' : 'take';

  async function clear() {
    const question = { title: t('clearTitle'), message: t('clearMessage', { name }), confirmLabel: t('clear') };
    if (await confirm(question)) changing.mutate({ id, change: 'clear' });
  }

  return (
    <View className="gap-2.5">
      {takenBy && (
        <Badge
          icon="person"
          tone={isColleagues ? 'accent' : 'primary'}
          label={isColleagues ? t('takenBy', { name: takenBy.name }) : t('takenByMe')}
        />
      )}
      <View className="flex-row items-center gap-2">
        <Button
          compact
          icon="call"
          tone="success"
          variant={takenBy && !isColleagues ? 'solid' : 'tinted'}
          label={t('callBack')}
          spokenLabel={`${t('callBack')}: ${name}`}
          busy={calling.isPending}
          onPress={() => calling.mutate({ callee: { to: call.fromE164 }, entry })}
          className="shrink grow px-2.5"
        />
        <Button
          compact
          variant="tinted"
          label={t(toggle)}
          spokenLabel={`${t(toggle)}: ${name}`}
          disabled={changing.isPending}
          onPress={() => changing.mutate({ id, change: toggle })}
          className="grow px-2.5"
        />
        <IconButton
          variant="tinted"
          tone="muted"
          size={44}
          icon="check"
          label={`${t('clear')}: ${name}`}
          onPress={clear}
        />
      </View>
    </View>
  );
}
