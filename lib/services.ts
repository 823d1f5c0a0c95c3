import { connectionTexts } from '@/locales/connection';
import type { Me } from '@shared/contracts/auth';
import { createApi } from './auth/api';
import { createLink } from './live/link';
import { createQueryClient } from './api/query-cache';
import { createTransport } from './api/transport';
import type { LicenceService } from './auth/licence-service';
import { meKey } from './auth/me';
import { restoreSession } from './auth/session';
import { resumeSignOuts } from './auth/sign-outs';
import type { Device } from './device/device';
import { createFeedback } from './feedback/feedback';
import { loadPreferences } from './preferences/preferences';

export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(apiUrl: string, device: Device) {
  const baseUrl = apiUrl.replace(/\/+$/, '');
  const preferences = await loadPreferences();
  const feedback = createFeedback();
  const queryClient = createQueryClient({
    onFailedChange: (error) => feedback.toast(error.message, 'danger'),
    socketIsOpening: (): boolean => link.isOpening(),
  });
  const language = () => preferences.getState().language;
  const send = createTransport(baseUrl, language);
  const signOuts = await resumeSignOuts(send, device.unsentSignOuts, () => {
    if (!device.push.stopsOffline) feedback.toast(connectionTexts[language()]('signOutDelayed'), 'warning');
  });
  const session = await restoreSession({ send, tokens: device.tokens, signOuts, queryClient });
  session.store.subscribe(({ account }) => account ?? device.forgetMember());
  // A sign-out may have been cut short, or made offline.
  if (!session.store.getState().account) void device.forgetMember();
  const link = createLink(baseUrl, session);
  const api = createApi({ send, session, onUnreachable: link.doubt });
  const licence: LicenceService = {
    getState: () => queryClient.getQueryData<Me>(meKey)?.licence ?? { state: 'none', validUntil: null },
  };
  return { api, device, feedback, licence, link, preferences, queryClient, session };
}
