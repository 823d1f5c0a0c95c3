import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useMemberService } from '@/hooks/use-member-service';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { presenceService } from '@/lib/presence/presence-service';
import type { StateChoice } from '@/lib/presence/state-queue';
import { commonTexts } from '@/locales/common';
import { homeTexts } from '@/locales/home';
import type { Member } from '@shared/contracts/members';
import { presenceEndpoints } from '@shared/contracts/presence';
import { useMutation } from '@tanstack/react-query';
import { StateChooser } from './state-chooser';

export function ColleagueStateSheet({ member, onClose }: { member: Member; onClose: () => void }) {
  const t = useTexts(homeTexts);
  const common = useTexts(commonTexts);
  const { api } = useServices();
  const { receive } = useMemberService(presenceService);
  const { id, name } = member;
  const { mutate: choose } = useMutation({
    scope: { id },
    mutationFn: (body: StateChoice) => api.call(presenceEndpoints.chooseFor, { id, body }),
    onSuccess: (presence) => receive(id, presence),
  });

  return (
    <Sheet title={name} onClose={onClose} footer={<Button variant="tinted" label={common('done')} onPress={onClose} />}>
      <Text variant="detail">{t('setForColleague')}</Text>
      <StateChooser member={member} recentNotes={[]} onChoose={choose} />
    </Sheet>
  );
}
