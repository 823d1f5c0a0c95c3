import { lookOf } from '@/components/log/call-look';
import { Afterwards } from '@/components/ui/afterwards';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useFormat } from '@/hooks/use-format';
import { useCallDetail } from '@/hooks/use-log';
import { useTexts } from '@/hooks/use-texts';
import { callDetailTexts } from '@/locales/call-detail';
import type { CallRecord } from '@shared/contracts/call-records';
import { outsideNumberOf } from '@shared/log/call-facts';
import { CallerCard } from './caller-card';
import { OtherCalls } from './other-calls';
import { RecordingCard } from './recording-card';
import { SharedNote } from './shared-note';
import { Timeline } from './timeline';

function WhyUnanswered({ call }: { call: CallRecord }) {
  const t = useTexts(callDetailTexts);
  if (!call.missReason) return null;
  const { icon, tone, status } = lookOf(call);
  return (
    <Notice
      icon={icon}
      tone={tone}
      title={t(call.missReason)}
      message={status === 'voicemail' && !call.hasVoicemail ? t('noMessage') : null}
    />
  );
}

interface Props {
  id: string;
  onOpen: (id: string) => unknown;
  onClose: () => unknown;
}

export function CallDetail({ id, onOpen, onClose }: Props) {
  const t = useTexts(callDetailTexts);
  const f = useFormat();
  const query = useCallDetail(id);
  const number = query.data && outsideNumberOf(query.data);
  return (
    <Screen
      title={t(query.data?.direction ?? 'call')}
      subtitle={query.data && f.dateTime(query.data.startedAt)}
      onBack={onClose}
    >
      <QueryView query={query} markStale>
        {(call) => (
          <>
            <CallerCard call={call} />
            <WhyUnanswered call={call} />
            <Afterwards>
              {call.recordings.map((recording) => (
                <RecordingCard key={recording.id} call={call} recording={recording} />
              ))}
              <SharedNote call={call} />
              <Timeline call={call} />
              {number ? <OtherCalls call={call} number={number} onOpen={onOpen} /> : null}
            </Afterwards>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
