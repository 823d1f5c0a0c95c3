import type { Device, PermissionState } from './device';
import { pickFile } from './pick-file';
import { inTab, tabTokens } from './tab-tokens';

const states = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

const permissionOf = (name: PermissionName) => async (): Promise<PermissionState> => {
  try {
    // Without HTTPS a browser answers "denied" although nobody was asked.
    return window.isSecureContext ? states[(await navigator.permissions.query({ name })).state] : 'unavailable';
  } catch {
    return 'unavailable';
  }
};

async function requestMicrophone(): Promise<PermissionState> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    stream.getTracks().forEach((track) => track.stop());
    return 'granted';
  } catch (error) {
    return error instanceof DOMException && error.name === 'NotAllowedError' ? 'denied' : 'unavailable';
  }
}

const followLink = (link: { href: string; download?: string }) =>
  Object.assign(document.createElement('a'), link).click();

export const browserDevice = (): Device => ({
  tokens: tabTokens(),
  unsentSignOuts: inTab('luuri.sign-outs'),
  contacts: { permission: async () => 'unavailable', request: async () => 'unavailable', list: async () => [] },
  microphone: { permission: permissionOf('microphone'), request: requestMicrophone },
  push: {
    permission: permissionOf('notifications'),
    async request() {
      await globalThis.Notification?.requestPermission();
      return permissionOf('notifications')();
    },
    token: async () => null,
    stopsOffline: true,
    onArrival: () => () => {},
    onTap: () => () => {},
  },
  files: {
    pick: pickFile,
    read: async (uri) => (await fetch(uri)).arrayBuffer(),
    async shareFile({ name, mimeType, bytes }) {
      const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      followLink({ href, download: name });
      setTimeout(() => URL.revokeObjectURL(href), 60_000);
    },
    shareUrl: async ({ name, url }) => followLink({ href: url, download: name }),
  },
  forgetMember: async () => {},
  dial: async (number) => followLink({ href: `tel:${encodeURIComponent(number)}` }),
  openSettings: async () => false,
  onNetworkChange(listener) {
    const listening = new AbortController();
    for (const change of ['online', 'offline']) window.addEventListener(change, listener, { signal: listening.signal });
    return () => listening.abort();
  },
});
