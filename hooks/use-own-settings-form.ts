import { commonTexts } from '@/locales/common';
import type { InputOf } from '@shared/contracts/endpoint';
import { memberEndpoints } from '@shared/contracts/members';
import { useToast } from './use-feedback';
import { useMe } from './use-me';
import { useNavigate } from './use-navigate';
import { usePhoneProblem } from './use-phone-problem';
import { useScreenForm } from './use-screen-form';
import { useTexts } from './use-texts';
import { useUpdateMe } from './use-update-me';

/** A page's form over some of the member's own settings. Saving leaves the page. */
export function useOwnSettingsForm(values: InputOf<typeof memberEndpoints.updateMe, 'body'>) {
  const t = useTexts(commonTexts);
  const toast = useToast();
  const { back } = useNavigate();
  const phoneProblem = usePhoneProblem();
  const form = useScreenForm({
    schema: memberEndpoints.updateMe.body,
    problemsOf: ({ mobileNumber }) => ({ mobileNumber: phoneProblem(mobileNumber) }),
    values,
    version: useMe().member.version,
    submit: useUpdateMe(),
    onSaved() {
      toast(t('saved'));
      back();
    },
  });
  return { form, close: back };
}
