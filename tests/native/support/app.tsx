import './compile-ahead';
import { Root } from '@/app/root';
import { startMemoryApi } from '@/dev/memory-api/memory-api';
import { loadDevice } from '@/lib/device/load-device';
import { createServices } from '@/lib/services';
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { phone, resetPhone } from './phone';
import { viewsAround } from './system';

/** The in-memory server of the running test. */
export let server;
const running = [];

beforeEach(async () => {
  // The app changes when the network speaks, which no act() can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  resetPhone();
  await AsyncStorage.clear();
  server = await startMemoryApi();
});

afterEach(async () => {
  jest.useRealTimers();
  server.setReachable(true);
  for (const { view, services } of running.splice(0)) {
    view?.unmount();
    await services.session.signOut();
    // A sign-out that the server has not heard of would be sent again for as long as the worker lives.
    await waitFor(() => expect(phone.keychain.size).toBe(0), { interval: 5 });
  }
  await server.stop();
});

/** The app's services on the phone's own device modules, without any screen. */
export async function startServices({ signedIn = true } = {}) {
  const device = await loadDevice();
  const { accessToken, refreshToken } = server.auth;
  if (signedIn) await device.tokens.save({ email: server.records.me.email, accessToken, refreshToken });
  const services = await createServices(server.url, device);
  running.push({ services });
  return services;
}

/** Starts the whole app. Any other option replaces the service of that name. */
export async function openApp({ signedIn, ...replaced } = {}) {
  const services = await startServices({ signedIn });
  running.at(-1).view = render(<Root services={Promise.resolve({ ...services, ...replaced })} />);
  return services;
}

/** Starts the app as a link to it would. */
export function openAt(path) {
  Linking.getInitialURL.mockResolvedValueOnce(`luuri://${path}`);
  return openApp();
}

/** Waits as a person would, since some controls take no touch just after they appear. */
export async function press(name, role = 'button') {
  const control = () => screen.getByRole(role, { name, disabled: false });
  await waitFor(() =>
    expect(viewsAround(control()).map(({ props }) => props.style?.pointerEvents)).not.toContain('none'),
  );
  fireEvent.press(control());
}

export function ringOfMe() {
  const { id, name } = server.records.me;
  return { member: { id, name }, since: new Date().toISOString(), claimed: false, pickedUp: false };
}

export function ringMe(fields = {}) {
  const ring = ringOfMe();
  return server.putCall({ waitingSince: ring.since, rings: [ring], ...fields });
}

/** Ends the app as the system would, leaving what it stored. */
export function closeApp() {
  const app = running.at(-1);
  app.view.unmount();
  app.view = null;
}
