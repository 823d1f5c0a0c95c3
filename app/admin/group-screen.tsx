import { GroupEditor } from '@/components/groups/group-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function GroupScreen() {
  return <EditorPage resource="groups" route="Group" Editor={GroupEditor} />;
}
