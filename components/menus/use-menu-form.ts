import { z } from 'zod';
import type { EditorProps } from '@/components/routing/editor-page';
import { useMe } from '@/hooks/use-me';
import { useResourceList, useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useServices } from '@/hooks/use-services';
import { useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { menuEndpoints } from '@shared/contracts/menus';
import { messageEndpoints } from '@shared/contracts/messages';
import { limits } from '@shared/limits';
import { findMenuCycle } from '@shared/routing/menu-cycle';
import { because } from '@shared/validation/field-errors';
import { draftOf, newMenu, type MenuDraft } from './menu-draft';
import { useGreeting } from './use-greeting';

/** A menu and the new words of its greeting, if any. Without a message to put them in, they get one of their own. */
const menuWithWords = menuEndpoints.create.body
  .partial({ greetingMessageId: true })
  .extend({ greeting: messageEndpoints.speak.body.optional(), basedOn: z.int().optional() });

const needsKey = because({ en: menuTexts.en('needsKey'), fi: menuTexts.fi('needsKey'), sv: menuTexts.sv('needsKey') }, [
  'options',
]);
/** Leaves room for the word that a greeting's name adds to its menu's. */
const longestStem = limits.nameLength - 12;

export function useMenuForm({ record, onSaved }: Omit<EditorProps<'menus'>, 'onClose'>) {
  const t = useTexts(menuTexts);
  const { api, queryClient } = useServices();
  const { voicemailMessageId } = useMe().organisation;
  const { data: menus = [] } = useResourceList('menus');
  const greetingOf = useGreeting(record?.id);
  const saveMenu = useSaveResource('menus', record?.id);
  const createMessage = useSaveResource('messages');

  const schema = z
    .custom<MenuDraft>()
    .refine((draft) => draft.options.length > 0 || !greetingOf(draft).followsKeys, needsKey)
    .superRefine((draft, context) => {
      const cycle = record && findMenuCycle({ ...record, ...draft }, menus);
      if (cycle) context.addIssue({ code: 'custom', ...because(cycle.wording, [cycle.field]) });
    })
    .transform((draft): z.input<typeof menuWithWords> => {
      const { text, language, keys, isEdited, isShared } = greetingOf(draft);
      const greeting = text !== null && isEdited ? { text, language } : undefined;
      const greetingMessageId = greeting && isShared ? undefined : (draft.greeting.messageId ?? undefined);
      return { ...draft, greeting, greetingMessageId, greetingKeys: keys, basedOn: draft.greeting.basedOn };
    })
    .pipe(menuWithWords);

  /** In such an order that a refusal of either the words or the menu leaves both as callers know them. */
  async function submit({
    greeting,
    greetingMessageId,
    basedOn,
    ...menu
  }: z.output<typeof menuWithWords> & { version?: number }) {
    if (!greetingMessageId) {
      const name = t('greetingName', { name: menu.name.slice(0, longestStem) });
      const { id } = await createMessage({ name, ...greeting, takesVoicemail: false });
      return saveMenu({ ...menu, greetingMessageId: id }).catch(async (error: unknown) => {
        await Promise.allSettled([api.call(messageEndpoints.remove, { id })]);
        throw error;
      });
    }
    if (!greeting) return saveMenu({ ...menu, greetingMessageId });
    // New words leave the menu's own version as it was, so an empty save asks whether someone else has changed them.
    if (menu.version) await api.call(messageEndpoints.update, { id: greetingMessageId, body: { version: basedOn } });
    const { audioToken } = await api.call(messageEndpoints.speak, { body: greeting });
    const saved = await saveMenu({ ...menu, greetingMessageId });
    await api.call(messageEndpoints.update, { id: greetingMessageId, body: { ...greeting, audioToken } });
    await queryClient.invalidateQueries({ queryKey: ['messages'] });
    return saved;
  }

  const form = useScreenForm({
    schema,
    values: record ? draftOf(record) : newMenu(voicemailMessageId),
    version: record?.version,
    submit,
    onSaved,
  });
  return { form, greeting: greetingOf(form.values) };
}
