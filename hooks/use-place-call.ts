import { commonTexts } from '@/locales/common';
import { dialerTexts } from '@/locales/dialer';
import type { InputOf } from '@shared/contracts/endpoint';
import { callEndpoints } from '@shared/contracts/live-calls';
import { dialledDigits, isShortNumber } from '@shared/phone/phone-number';
import { useActOnce } from './use-act-once';
import { useConfirm, useToast } from './use-feedback';
import { useLiveCallService } from './use-live-calls';
import { useOpenOwnCall } from './use-own-call-screen';
import { usePermission } from './use-permission';
import { useServices } from './use-services';
import { useTexts } from './use-texts';

export type Callee = InputOf<typeof callEndpoints.dial, 'body'>;

export function usePlaceCall() {
  const { api, device } = useServices();
  const t = useTexts(dialerTexts);
  const common = useTexts(commonTexts);
  const confirm = useConfirm();
  const toast = useToast();
  const microphone = usePermission('microphone');
  const liveCalls = useLiveCallService();
  const openOwnCall = useOpenOwnCall();
  const { actOnce, acting } = useActOnce();

  async function placeCall(body: Callee) {
    if (body.to && isShortNumber(body.to)) {
      const number = dialledDigits(body.to);
      return device.dial(number).catch(() => toast(t('cannotDial', { number }), 'danger'));
    }
    if (microphone.state === 'denied') {
      const question = {
        title: t('microphoneDenied'),
        message: t('microphoneHint'),
        confirmLabel: common('openSettings'),
      };
      if (await confirm(question)) await microphone.openSettings();
      return;
    }
    await actOnce('dial', body, async (idempotencyKey) => {
      const call = await api.call(callEndpoints.dial, { body, idempotencyKey });
      liveCalls.receive(call);
      if (liveCalls.store.getState().calls?.has(call.id)) openOwnCall();
    });
  }

  return { placeCall, placing: acting !== null };
}
