import { NumberEditor } from '@/components/numbers/number-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function NumberScreen() {
  return <EditorPage resource="numbers" route="Number" Editor={NumberEditor} />;
}
