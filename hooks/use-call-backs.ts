import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/api-error';
import { itemsOf } from '@/lib/log/pages';
import { callBacksQuery } from '@/lib/log/queries';
import { callBackTexts } from '@/locales/log';
import { callBackEndpoints, type CallBack } from '@shared/contracts/call-backs';
import { useConfirm } from './use-feedback';
import { usePlaceCall, type Callee } from './use-place-call';
import { useServices } from './use-services';
import { useTexts } from './use-texts';

export const useCallBacks = () => useInfiniteQuery(callBacksQuery(useServices().api));

export const useCallBackCount = () =>
  useInfiniteQuery({ ...callBacksQuery(useServices().api), select: ({ pages }) => pages[0]?.total }).data ?? 0;

export const useCallBackOf = (e164: string | null) =>
  useInfiniteQuery({
    ...callBacksQuery(useServices().api),
    select: (data) => itemsOf(data).find(({ call }) => call.fromE164 === e164),
  }).data;

/** The socket brings each change back, to this device as to the others. */
export function useCallBackChange() {
  const { api } = useServices();
  return useMutation({
    mutationFn: async ({ id, change }: { id: string; change: 'take' | 'release' | 'clear' }) => {
      await api.call(callBackEndpoints[change], { id });
    },
  });
}

/** Calls someone back, and first takes their entry if they have one, so that no colleague rings them too. */
export function useCallBack() {
  const { api } = useServices();
  const t = useTexts(callBackTexts);
  const confirm = useConfirm();
  const { placeCall } = usePlaceCall();

  const mayCall = ({ id }: CallBack) =>
    api.call(callBackEndpoints.take, { id }).then(
      () => true,
      (error: unknown) =>
        !(error instanceof ApiError && error.code === 'call_back_taken') ||
        confirm({ title: error.message, message: t('callAnywayMessage'), confirmLabel: t('callAnyway') }),
    );

  return useMutation({
    mutationFn: async ({ callee, entry }: { callee: Callee; entry?: CallBack }) => {
      if (!entry || (await mayCall(entry))) await placeCall(callee);
    },
  });
}
