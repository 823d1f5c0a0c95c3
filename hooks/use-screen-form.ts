import { useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { useForm, type FormOptions } from './use-form';
import { useMemberService } from './use-member-service';
import { openForms } from './use-unsaved-changes';

/** A form that asks before Back, a tab, another record or a reload drops its changes. */
export function useScreenForm<Values extends FieldValues, Checked extends object, Saved>(
  options: FormOptions<Values, Checked, Saved>,
) {
  const form = useForm(options);
  const { dirty, isDirty } = form;
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const forms = useMemberService(openForms);

  usePreventRemove(dirty, ({ data }) => void form.leave(() => navigation.dispatch(data.action)));

  useEffect(() => {
    const entry = { routeKey, isDirty };
    forms.add(entry);
    return () => void forms.delete(entry);
  }, [forms, routeKey, isDirty]);

  useEffect(() => {
    if (!dirty || Platform.OS !== 'web') return;
    const ask = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [dirty]);

  return form;
}
