import { StatTile } from '@/components/ui/stat-tile';
import { TileGrid } from '@/components/ui/tile-grid';
import { useFormat } from '@/hooks/use-format';
import { useLiveCallCounts } from '@/hooks/use-live-calls';
import { useNavigate } from '@/hooks/use-navigate';
import { useReport } from '@/hooks/use-report';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { adminTexts } from '@/locales/admin';
import { canBeRung } from '@shared/availability/can-be-rung';

const notYet = '–';

export function LiveFigures() {
  const t = useTexts(adminTexts);
  const f = useFormat();
  const nav = useNavigate();
  const { live, waiting } = useLiveCallCounts();
  const members = useResourceList('members').data;
  const today = { from: f.today(), to: f.today() };
  const totals = useReport(today).data?.totals;
  return (
    <TileGrid>
      <StatTile
        icon="phone-in-talk"
        label={t('liveCalls')}
        value={live}
        change={{ text: t('waiting', { count: waiting }), tone: waiting ? 'warning' : 'muted' }}
        onPress={() => nav.open('Calls')}
      />
      <StatTile
        icon="check-circle"
        tone="success"
        label={t('available')}
        value={members?.filter(canBeRung).length ?? notYet}
        change={members && { text: t('ofMembers', { count: members.length }), tone: 'muted' }}
        onPress={() => nav.open('Team')}
      />
      <StatTile
        icon="call-received"
        tone="accent"
        label={t('callsToday')}
        value={totals ? f.number(totals.inbound) : notYet}
        change={
          totals?.inbound
            ? { text: t('answered', { percent: f.percent(totals.answeredPercent, 0) }), tone: 'muted' }
            : undefined
        }
        onPress={() => nav.open('Reports')}
      />
      <StatTile
        icon="phone-missed"
        tone="danger"
        label={t('missedToday')}
        value={totals ? f.number(totals.missed) : notYet}
        change={totals?.voicemail ? { text: t('voicemails', { count: totals.voicemail }), tone: 'muted' } : undefined}
        onPress={() => nav.open('Log', { ...today, direction: 'inbound', outcome: 'missed' })}
      />
    </TileGrid>
  );
}
