import { ScheduleEditor } from '@/components/schedules/schedule-editor';
import { EditorPage } from '@/components/routing/editor-page';

export default function ScheduleScreen() {
  return <EditorPage resource="schedules" route="Schedule" Editor={ScheduleEditor} />;
}
