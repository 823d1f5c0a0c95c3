import { MessageCard } from '@/components/messages/message-card';
import { MessageEditor } from '@/components/messages/message-editor';
import { SetupList } from '@/components/routing/setup-list';
import { useTexts } from '@/hooks/use-texts';
import { messageTexts } from '@/locales/messages';
import { targetTexts } from '@/locales/targets';

export default function MessagesScreen() {
  const t = useTexts(messageTexts);
  const target = useTexts(targetTexts);
  return (
    <SetupList
      resource="messages"
      route="Message"
      icon="graphic-eq"
      title={t('title')}
      addLabel={target('new_message')}
      empty={{ title: t('emptyTitle'), message: t('emptyMessage') }}
      hint={t('hint')}
      Editor={MessageEditor}
      card={(message) => <MessageCard message={message} />}
    />
  );
}
