import { ContactEditor } from '@/components/contacts/contact-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function ContactScreen() {
  return <EditorPage resource="contacts" route="Contact" Editor={ContactEditor} />;
}
