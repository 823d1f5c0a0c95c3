import { View } from 'react-native';
import { Dropdown } from '@/components/ui/dropdown';
import type { OptionLook } from '@/components/ui/dropdown-option';
import type { FieldProps } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { editorPages, useCreateInPlace } from '@/hooks/use-in-place';
import { useNavigate } from '@/hooks/use-navigate';
import { useTexts } from '@/hooks/use-texts';
import { targetTexts } from '@/locales/targets';
import type { TargetType } from '@shared/contracts/targets';
import type { ReferenceType } from '@shared/routing/references';
import { MissingChoices } from './missing-choices';
import { useTargets } from './use-targets';

interface Props<Type> extends FieldProps {
  types?: readonly Type[];
  value: string | null | undefined;
  onChange: (target: { type: NoInfer<Type>; id: string }) => unknown;
  /** Lets the field be left without a choice. */
  none?: OptionLook & { onChoose: () => unknown };
  /** The record being edited, which cannot lead to itself. */
  exceptId?: string;
}

/** Chooses where a call goes. What is missing can be made on the spot, and what is chosen can be opened. */
export function TargetField<Type extends ReferenceType = TargetType>(props: Props<Type>) {
  const { types, value, onChange, none, exceptId, label, hint, error } = props;
  const t = useTexts(targetTexts);
  const navigate = useNavigate();
  const createInPlace = useCreateInPlace();
  const targets = useTargets(types);
  const chosen = targets.find(value);

  const actions = [
    ...(none ? [{ ...none, value: null }] : []),
    ...targets.creatable.map(({ type, ...look }) => ({
      ...look,
      icon: 'add' as const,
      value: type,
      onChoose: () => createInPlace(type, label, (id) => onChange({ type, id })),
    })),
  ];

  function choose(picked: string | null) {
    const target = targets.find(picked);
    if (target) onChange({ type: target.type, id: target.id });
    else actions.find((action) => action.value === picked)?.onChoose();
  }

  return (
    <View>
      <Dropdown<string | null>
        label={label}
        hint={hint}
        error={error}
        options={[...actions, ...targets.options.filter(({ id }) => id !== exceptId)]}
        value={value ?? null}
        placeholder={value ? targets.unnamed : undefined}
        onChange={choose}
        beside={
          chosen && (
            <IconButton
              icon="edit"
              tone="muted"
              label={t('edit', { name: chosen.label })}
              onPress={() => navigate.open(editorPages[chosen.type as ReferenceType], { id: chosen.id })}
              className="-mr-1.5"
            />
          )
        }
      />
      <MissingChoices query={targets.query} />
    </View>
  );
}

interface FormWithTarget<Role extends string> {
  values: Partial<Record<`${Role}TargetId`, string | null>>;
  set(name: `${Role}TargetType` | `${Role}TargetId`, value: string): void;
  errorAt(name: string): string | undefined;
}

/** Binds a TargetField to a pair of fields such as `overflowTargetType` and `overflowTargetId`. */
export const targetFieldOf = <Role extends string>(form: FormWithTarget<NoInfer<Role>>, role: Role) => ({
  value: form.values[`${role}TargetId`],
  error: form.errorAt(`${role}TargetId`),
  onChange({ type, id }: { type: TargetType; id: string }) {
    form.set(`${role}TargetType`, type);
    form.set(`${role}TargetId`, id);
  },
});
