import { useState } from 'react';
import { View } from 'react-native';
import { MemberRow } from '@/components/presence/member-row';
import { SearchedList } from '@/components/routing/searched-list';
import { Button } from '@/components/ui/button';
import { cn } from '@/components/ui/cn';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useCreateInPlace } from '@/hooks/use-in-place';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { groupTexts } from '@/locales/groups';
import { memberTexts } from '@/locales/members';
import type { Member } from '@shared/contracts/members';

interface Props {
  everyone: Member[];
  initialIds: string[];
  /** Called as the sheet closes, so that a tick does not redraw the form behind it. */
  onChange: (memberIds: string[]) => void;
}

/** Members are ticked in the order in which they will ring, and each tick shows that place. */
function MemberSheet({ everyone, initialIds, onChange, onClose }: Props & { onClose: () => void }) {
  const t = useTexts(groupTexts);
  const common = useTexts(commonTexts);
  const newMember = useTexts(memberTexts)('newMember');
  const createInPlace = useCreateInPlace();
  const [memberIds, setMemberIds] = useState(initialIds);

  function close() {
    onChange(memberIds);
    onClose();
  }

  function invite() {
    close();
    createInPlace('member', t('members'), (id) => onChange([...memberIds, id]));
  }

  function row(member: Member) {
    const place = memberIds.indexOf(member.id) + 1;
    return (
      <Touchable
        haptic
        role="checkbox"
        aria-checked={place > 0}
        onPress={() => setMemberIds(place > 0 ? memberIds.filter((id) => id !== member.id) : [...memberIds, member.id])}
      >
        <MemberRow
          member={member}
          trailing={
            <View
              className={cn(
                'min-h-7 min-w-7 items-center justify-center rounded-full px-1',
                place > 0 ? 'bg-primary-solid' : 'border-2 border-outline',
              )}
            >
              <Text variant="label" tone="on-solid" tabular>
                {place || ''}
              </Text>
            </View>
          }
        />
      </Touchable>
    );
  }

  return (
    <Sheet
      title={t('members')}
      size="tall"
      scroll={false}
      onClose={close}
      footer={<Button label={common('done')} onPress={close} />}
    >
      <SearchedList
        items={everyone}
        textOf={({ name, email }) => `${name} ${email}`}
        row={row}
        header={<Button compact variant="tinted" icon="add" label={newMember} onPress={invite} className="mx-4 mb-2" />}
      />
    </Sheet>
  );
}

export function MemberChooser(props: Props) {
  const t = useTexts(groupTexts);
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        icon="person-add-alt"
        label={t(props.initialIds.length > 0 ? 'changeMembers' : 'addMembers')}
        onPress={() => setChoosing(true)}
      />
      {choosing && <MemberSheet {...props} onClose={() => setChoosing(false)} />}
    </>
  );
}
