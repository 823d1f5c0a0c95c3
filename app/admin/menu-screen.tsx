import { MenuEditor } from '@/components/menus/menu-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function MenuScreen() {
  return <EditorPage resource="menus" route="Menu" Editor={MenuEditor} />;
}
