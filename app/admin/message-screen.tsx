import { MessageEditor } from '@/components/messages/message-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function MessageScreen() {
  return <EditorPage resource="messages" route="Message" Editor={MessageEditor} />;
}
