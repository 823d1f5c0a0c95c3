import { Notice } from '@/components/ui/notice';
import { useMe } from '@/hooks/use-me';
import { useNavigate } from '@/hooks/use-navigate';
import { usePermission } from '@/hooks/use-permission';
import { useResourceList } from '@/hooks/use-resource';
import { useTexts } from '@/hooks/use-texts';
import { commonTexts } from '@/locales/common';
import { homeTexts } from '@/locales/home';

export function PushDeniedNotice() {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const push = usePermission('push');
  if (push.state !== 'denied') return null;
  return (
    <Notice
      tone="warning"
      icon="notifications-off"
      title={t('pushDenied')}
      message={t('pushDeniedHint')}
      action={{ label: common('openSettings'), onPress: push.openSettings }}
    />
  );
}

export function NotSetUpNotice() {
  const t = useTexts(homeTexts);
  const nav = useNavigate();
  const isAdmin = useMe().member.role === 'admin';
  const numbers = useResourceList('numbers').data;
  if (!isAdmin || numbers?.length !== 0) return null;
  return (
    <Notice
      icon="rocket-launch"
      title={t('notSetUp')}
      message={t('notSetUpHint')}
      action={{ label: t('setUp'), onPress: () => nav.open('Admin') }}
    />
  );
}
