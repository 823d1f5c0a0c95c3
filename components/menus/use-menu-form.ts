import { useState } from 'react';
import { z } from 'zod';
import type { EditorProps } from '@/components/routing/editor-page';
import { useMe } from '@/hooks/use-me';
import { useResourceList, useSaveResource } from '@/hooks/use-resource';
import { useScreenForm } from '@/hooks/use-screen-form';
import { useServices } from '@/hooks/use-services';
import { useLanguage, useTexts } from '@/hooks/use-texts';
import { menuTexts } from '@/locales/menus';
import { messageTexts } from '@/locales/messages';
import { menuEndpoints } from '@shared/contracts/menus';
import { keysOf } from '@shared/routing/greeting';
import { findMenuCycle } from '@shared/routing/menu-cycle';
import { draftOf, newMenu, type GreetingDraft, type MenuDraft } from './menu-draft';
import { useGreeting } from './use-greeting';

const { body } = menuEndpoints.create;

export type MenuForm = ReturnType<typeof useMenuForm>;

export function useMenuForm({ record, onSaved }: Omit<EditorProps<'menus'>, 'onClose'>) {
  const t = useTexts(menuTexts);
  const messages = useTexts(messageTexts);
  const ownLanguage = useLanguage();
  const { queryClient } = useServices();
  const { voicemailMessageId } = useMe().organisation;
  const { data: menus = [] } = useResourceList('menus');
  const greetingOf = useGreeting(record?.id);
  const save = useSaveResource('menus', record?.id);

  /** What the written greeting replaced, so that one tap loses nobody's own words. */
  const [replaced, setReplaced] = useState<GreetingDraft | null>(null);

  const needsKey = (draft: MenuDraft) => draft.options.length === 0 && greetingOf(draft).followsKeys;

  function problemsOf(draft: MenuDraft) {
    const cycle = record && findMenuCycle({ ...record, ...draft }, menus);
    return {
      options: needsKey(draft) && t('needsKey'),
      greeting: draft.greeting.isRecording
        ? messages('stopFirst')
        : greetingOf(draft).needsTake && messages('recordFirst'),
      ...(cycle && { [cycle.field]: cycle.wording[ownLanguage] }),
    };
  }

  const schema = z
    .custom<MenuDraft>()
    .transform((draft): z.input<typeof body> => {
      const { message, text, language, keys, isEdited, needsCopy } = greetingOf(draft);
      const { messageId, take, basedOn } = draft.greeting;
      const menu = { ...draft, greeting: undefined, greetingKeys: keys };
      if (!isEdited || needsKey(draft)) return { ...menu, greetingMessageId: messageId ?? undefined };
      const content = text === null ? { audioToken: take?.audioToken } : { text };
      const rewritten = message && !needsCopy && { messageId: message.id, version: basedOn };
      return { ...menu, greeting: { language, ...content, ...rewritten } };
    })
    .pipe(body);

  async function submit({ greeting, ...menu }: z.output<typeof body> & { version?: number }) {
    if (!greeting) return save(menu);
    // A save without a version replaces a colleague's changes, and so their words too.
    const saved = await save({ ...menu, greeting: { ...greeting, version: menu.version && greeting.version } });
    await queryClient.invalidateQueries({ queryKey: ['messages'] });
    return saved;
  }

  const form = useScreenForm({
    schema,
    problemsOf,
    values: record ? draftOf(record) : newMenu(voicemailMessageId),
    version: record?.version,
    submit,
    onSaved(saved): unknown {
      // A new greeting alone leaves the menu's version as it was, so the form would not start afresh by itself.
      if (record) form.reset(draftOf(saved));
      return onSaved(saved);
    },
  });

  const greeting = greetingOf(form.values);

  function change(changes: Partial<GreetingDraft>) {
    const draft = form.current().greeting;
    form.set('greeting', {
      ...draft,
      basedOn: greeting.isEdited ? draft.basedOn : greeting.message?.version,
      ...changes,
    });
  }

  /** Whoever changes what the greeting says has the present keys before them. */
  const revise = (changes: Partial<GreetingDraft>) => change({ keys: keysOf(form.current().options), ...changes });

  /** It goes on following the keys for as long as only the words before them are typed. */
  function type(typed: string) {
    const { written } = greeting;
    if (written && typed.endsWith(written)) revise({ text: null, opening: typed.slice(0, -written.length) });
    else revise({ text: typed, opening: null });
  }

  function write(language = greeting.language) {
    revise({ language, text: null, opening: greeting.welcome && `${greeting.welcome}\n` });
  }

  function writeForMe() {
    setReplaced({ ...form.values.greeting, text: greeting.text, language: greeting.language });
    write();
  }

  const canRestore = greeting.isWritten && replaced?.messageId === form.values.greeting.messageId;
  const restore = canRestore ? () => change(replaced) : undefined;

  return { form, greeting: { ...greeting, change, revise, type, write, writeForMe, restore } };
}
