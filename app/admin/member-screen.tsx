import { MemberEditor } from '@/components/members/member-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function MemberScreen() {
  return <EditorPage resource="members" route="Member" Editor={MemberEditor} />;
}
