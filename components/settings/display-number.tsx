import { Dropdown } from '@/components/ui/dropdown';
import { Notice } from '@/components/ui/notice';
import { useFormat } from '@/hooks/use-format';
import { useMe } from '@/hooks/use-me';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { useUpdateMe } from '@/hooks/use-update-me';
import { commonTexts } from '@/locales/common';
import { dialerTexts } from '@/locales/dialer';
import { displayNumberOf } from '@shared/phone/display-number';
import { useMutation } from '@tanstack/react-query';

interface Props {
  chosenId: string | null;
  onChange: (id: string) => unknown;
  hint?: string;
}

/** Shows the number that would really be used, which is not the chosen one if that is gone. */
export function DisplayNumberField({ chosenId, onChange, hint }: Props) {
  const t = useTexts(dialerTexts);
  const common = useTexts(commonTexts);
  const f = useFormat();
  const { data: numbers, error, refetch } = useResourceList('numbers');
  const allowed = (numbers ?? []).filter((number) => number.externalDisplayAllowed);
  if (!numbers && error) {
    const retry = { label: common('retry'), onPress: refetch };
    return <Notice tone="warning" title={t('displayNumber')} message={error.message} action={retry} />;
  }
  if (numbers && allowed.length === 0)
    return <Notice tone="muted" title={t('displayNumber')} message={t('noDisplayNumber')} />;
  return (
    <Dropdown
      label={t('displayNumber')}
      hint={hint}
      placeholder={numbers ? undefined : common('loading')}
      disabled={!numbers}
      options={allowed.map(({ id, e164, label }) => ({
        value: id,
        detail: label,
        // Formatting is slow, and a closed list shows only one number.
        get label() {
          return f.phone(e164);
        },
      }))}
      value={displayNumberOf(allowed, chosenId)?.id}
      onChange={onChange}
    />
  );
}

export function OwnDisplayNumber() {
  const t = useTexts(dialerTexts);
  const { mutate } = useMutation({ mutationFn: useUpdateMe() });
  return (
    <DisplayNumberField
      chosenId={useMe().member.displayNumberId}
      hint={t('displayNumberHint')}
      onChange={(displayNumberId) => mutate({ displayNumberId })}
    />
  );
}
