import { lookOf } from '@/components/log/call-look';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/row-group';
import { SettingsRow } from '@/components/ui/settings-row';
import { useFormat } from '@/hooks/use-format';
import { useLog } from '@/hooks/use-log';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { itemsOf } from '@/lib/log/pages';
import { callDetailTexts } from '@/locales/call-detail';
import { logTexts } from '@/locales/log';
import type { CallRecord } from '@shared/contracts/call-records';

interface Props {
  call: CallRecord;
  number: string;
  onOpen: (id: string) => unknown;
}

/** What went before with the same number, and whether anyone has been in touch since. */
export function OtherCalls({ call: { startedAt }, number, onOpen }: Props) {
  const t = useTexts(callDetailTexts);
  const log = useTexts(logTexts);
  const f = useFormat();
  const nav = useNavigate();
  const day = f.dayOf(startedAt);
  const later = itemsOf(useLog({ number, from: day }).data).filter((other) => other.startedAt > startedAt);
  const earlier = itemsOf(useLog({ number, to: day }).data).filter((other) => other.startedAt < startedAt);
  if (later.length + earlier.length === 0) return null;

  function row(other: CallRecord) {
    const { icon, tone, status } = lookOf(other);
    const summary = [status === 'answered' ? f.duration(other.talkSec) : log(status), other.handlerName]
      .filter(Boolean)
      .join(' · ');
    return (
      <SettingsRow
        key={other.id}
        icon={icon}
        tone={tone}
        title={`${f.dayHeading(f.dayOf(other.startedAt))} ${f.time(other.startedAt)}`}
        detail={[summary, other.note?.replace(/^(.{120}).+/su, '$1…')].filter(Boolean).join('\n')}
        onPress={() => onOpen(other.id)}
      />
    );
  }

  return (
    <>
      {later.length > 0 && <RowGroup label={t('later')}>{later.slice(0, 3).map(row)}</RowGroup>}
      {earlier.length > 0 && <RowGroup label={t('earlier')}>{earlier.slice(0, 5).map(row)}</RowGroup>}
      <Button compact variant="plain" label={t('showAll')} onPress={() => nav.open('Log', { number })} />
    </>
  );
}
