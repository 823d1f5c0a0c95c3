import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  get,
  useForm as useHookForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { z } from 'zod';
import { ApiError } from '@/lib/api/api-error';
import { editingTexts } from '@/locales/editing';
import { check, fieldErrors, required } from '@shared/validation/field-errors';
import { useConfirm } from './use-feedback';
import { useLanguage, useTexts } from './use-texts';
import { useConfirmDiscard } from './use-unsaved-changes';

export interface FormOptions<Values extends FieldValues, Checked, Saved> {
  schema: z.ZodType<Checked, Values>;
  /** What the schema cannot know, by field. They are shown together with its findings, so one Save shows them all. */
  problemsOf?: (values: NoInfer<Values>) => Record<string, string | false | undefined>;
  /** What it starts from. An untouched form starts again when `version` changes. */
  values: NoInfer<Values>;
  /** Of the record being edited. It is sent along, so that a save never replaces someone else's unasked. */
  version?: number;
  submit: (checked: NoInfer<Checked> & { version?: number }) => Promise<Saved> | Saved;
  onSaved?: (saved: Saved) => unknown;
}

interface Problems {
  fields: Record<string, string>;
  failure?: string;
}

const none: Problems = { fields: {} };
const isWithin = (path: string, parent: string) => `${path}.`.startsWith(`${parent}.`);
const firstSentence = (text: string) => text.replace(/\. .*/, '.');

export type Form<Values extends FieldValues> = ReturnType<typeof useForm<Values, object, unknown>>;

/** A form that is checked by the same contract as the server's route, and shows the server's objections the same way. */
export function useForm<Values extends FieldValues, Checked extends object, Saved>(
  options: FormOptions<Values, Checked, Saved>,
) {
  const t = useTexts(editingTexts);
  const language = useLanguage();
  const confirm = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const form = useHookForm<Values>({ defaultValues: options.values as DefaultValues<Values> });
  const values = useWatch({ control: form.control }) as Values;
  const dirty = form.formState.isDirty;
  const [problems, setProblems] = useState(none);
  const [saving, setSaving] = useState(false);
  // What must be known at once, without waiting for a render: a double tap, and leaving right after a save.
  const now = useRef({ saving: false, dirty: false, version: options.version });

  const [inputs] = useState(() => new Map<string, { focus(): void }>());

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { isDirty: true },
        callback: ({ isDirty }) => void (now.current.dirty = isDirty ?? now.current.dirty),
      }),
    [subscribe],
  );

  function startFrom(start: Values, version: number | undefined) {
    Object.assign(now.current, { dirty: false, version });
    form.reset(start);
  }

  const followRecord = useEffectEvent(() => startFrom(options.values, options.version));
  useEffect(() => {
    if (!dirty && (options.version ?? 0) > (now.current.version ?? 0)) followRecord();
  }, [dirty, options.version]);

  function set<Name extends Path<Values>>(name: Name, value: PathValue<Values, Name>) {
    form.setValue(name, value, { shouldDirty: true });
    setProblems((before) => {
      const left = Object.entries(before.fields).filter(([path]) => !isWithin(path, name) && !isWithin(name, path));
      return left.length > 0 ? { fields: Object.fromEntries(left), failure: t('checkFields') } : none;
    });
  }

  /** The field's own problem, or else the first one inside it. */
  const errorAt = (name: string): string | undefined =>
    problems.fields[name] ?? Object.entries(problems.fields).find(([path]) => isWithin(path, name))?.[1];

  /** Focus brings a text field at fault into view. Any other fault may lie out of sight, so it is said again by Save. */
  function refuse(fields: Problems['fields'], failure?: string) {
    const input = [...inputs].find(([name]) => name in fields)?.[1];
    const unseen = input ? undefined : Object.values(fields).find((problem) => problem !== required[language]);
    setProblems({ fields, failure: failure ?? (unseen && firstSentence(unseen)) ?? t('checkFields') });
    input?.focus();
  }

  async function send(checked: Checked, version: number | undefined): Promise<void> {
    try {
      const saved = await options.submit(version === undefined ? checked : { ...checked, version });
      startFrom(form.getValues(), now.current.version);
      await options.onSaved?.(saved);
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code !== 'edit_conflict') {
        const fields = error.fields ?? {};
        const saidAtField = Object.values(fields).includes(error.message);
        return refuse(fields, saidAtField ? undefined : error.message);
      }
      const saveOver = await confirm({
        title: t('conflictTitle'),
        message: t('conflictMessage'),
        confirmLabel: t('saveOver'),
        cancelLabel: t('keepEditing'),
      });
      if (saveOver) await send(checked, undefined);
    }
  }

  async function save() {
    if (now.current.saving) return;
    const checked = check(options.schema, form.getValues());
    const fields = fieldErrors(checked.problems ?? {}, language);
    for (const [name, problem] of Object.entries(options.problemsOf?.(form.getValues()) ?? {}))
      if (problem) fields[name] = problem;
    if (checked.problems || Object.keys(fields).length > 0) return refuse(fields);
    setProblems(none);
    setSaving((now.current.saving = true));
    await send(checked.value, now.current.version).finally(() => setSaving((now.current.saving = false)));
  }

  function reset(start: Values = options.values) {
    startFrom(start, options.version);
    setProblems(none);
  }

  return {
    values,
    dirty,
    saving,
    failure: problems.failure,
    /** The values at this instant, for a handler that runs long after its render. */
    current: () => form.getValues(),
    set,
    errorAt,
    save,
    reset,
    isDirty: useCallback(() => now.current.dirty, []),
    /** The props of any input in the kit. */
    field: <Name extends Path<Values>>(name: Name) => ({
      value: get(values, name) as PathValue<Values, Name>,
      onChange: (value: PathValue<Values, Name>) => set(name, value),
      error: errorAt(name),
      inputRef: (input: { focus(): void } | null) => void (input ? inputs.set(name, input) : inputs.delete(name)),
    }),
    /** Goes on at once, or when the person agrees to drop their changes. */
    async leave(then: () => unknown) {
      if (now.current.dirty && !(await confirmDiscard())) return;
      reset();
      then();
    },
  };
}
