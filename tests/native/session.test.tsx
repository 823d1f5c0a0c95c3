import { fixedLicenceService } from '@/dev/fixed-licence-service';
import { expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { authEndpoints } from '@shared/contracts/auth';
import { groupEndpoints } from '@shared/contracts/groups';
import { timeoutManager } from '@tanstack/react-query';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { dismissAllNotificationsAsync, unregisterForNotificationsAsync } from 'expo-notifications';
import { Platform } from 'react-native';
import { closeApp, openApp, openAt, press, server, startServices } from './support/app';
import { phone } from './support/phone';

const offline = "Offline – calls can't be managed";
const findHome = () => screen.findByRole('tab', { name: 'Home' });
const inKeychain = () => [...phone.keychain.values()].join();
const inStorage = async () => JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
const expireAccessToken = () => (server.auth.accessToken = 'a newer one');
const holdTime = () => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
const nextReady = (link) => new Promise((resolve) => link.subscribe('ready', resolve));

test('tokens live in the secure store only, and signing out leaves nothing behind', async () => {
  const { session, device } = await openApp({ signedIn: false });
  fireEvent.changeText(await screen.findByLabelText('E-mail'), server.records.me.email);
  await press('Sign in');
  fireEvent.changeText(await screen.findByLabelText('Code'), server.auth.mailedCode);
  await findHome();
  await waitFor(async () => expect(await inStorage()).toContain('Koivu Oy'));
  for (const token of [server.auth.accessToken, server.auth.refreshToken]) {
    expect(inKeychain()).toContain(token);
    expect(await inStorage()).not.toContain(token);
  }
  await device.files.shareFile({ name: 'report.csv', mimeType: 'text/csv', bytes: new Uint8Array([1]) });

  jest.clearAllMocks();
  await session.signOut();
  await screen.findByLabelText('E-mail');
  await waitFor(async () => expect([inKeychain(), await inStorage(), phone.files.size]).toEqual(['', '[]', 0]));
  expect(unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
  expect(server.requestsTo(authEndpoints.signOut)).toHaveLength(1);
});

async function signOutOffline() {
  const { session, feedback } = await startServices();
  const { refreshToken } = server.auth;
  server.setReachable(false);
  await session.signOut();
  expect(session.store.getState().account).toBeNull();
  return { refreshToken, feedback };
}

async function untilSignedOutOnServer(refreshToken) {
  await waitFor(() => expect(inKeychain()).toBe(''));
  expect(server.requestsTo(authEndpoints.signOut)).toMatchObject([{ body: { refreshToken } }]);
}

/** Resolves to the next retry instead of letting it run. */
const nextRetry = () =>
  new Promise((resolve) => jest.spyOn(timeoutManager, 'setTimeout').mockImplementationOnce(resolve));

test('a sign-out made offline is sent when the connection returns, and Android warns of pushes until then', async () => {
  const [retry, { refreshToken, feedback }] = await Promise.all([nextRetry(), signOutOffline()]);
  server.setReachable(true);
  retry();
  await untilSignedOutOnServer(refreshToken);
  expect(feedback.store.getState().toast?.message).toEqual(
    Platform.OS === 'android' ? expect.stringMatching(/To stop call notifications/) : undefined,
  );
});

test('a sign-out made offline is sent at the next start, which also clears the pushes that came between', async () => {
  const [, { refreshToken }] = await Promise.all([nextRetry(), signOutOffline()]);
  server.setReachable(true);
  jest.clearAllMocks();
  const { session } = await startServices({ signedIn: false });
  expect(session.store.getState().account).toBeNull();
  await untilSignedOutOnServer(refreshToken);
  expect(unregisterForNotificationsAsync).toHaveBeenCalled();
  expect(dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('ten refused requests and the socket share one refresh', async () => {
  const { api, link } = await startServices();
  expireAccessToken();
  const stop = link.start();
  await Promise.all([nextReady(link), ...Array.from({ length: 10 }, () => api.call(groupEndpoints.list))]);
  stop();
  expect(server.requestsTo(authEndpoints.refresh)).toHaveLength(1);
  expect(inKeychain()).toContain(server.auth.refreshToken);
});

test('a refused refresh signs out', async () => {
  const { api, session } = await startServices();
  Object.assign(server.auth, { accessToken: 'revoked', refreshToken: 'revoked' });
  await expect(api.call(groupEndpoints.list)).rejects.toMatchObject({ status: 401 });
  expect([session.store.getState().account, inKeychain()]).toEqual([null, '']);
});

test('a refresh that fails on the way keeps the sign-in', async () => {
  const { api } = await startServices();
  expireAccessToken();
  server.on(authEndpoints.refresh, () => Promise.reject(new Error('Bad gateway')));
  await expect(api.call(groupEndpoints.list)).rejects.toMatchObject({ code: 'unreachable' });
  expect(inKeychain()).toContain(server.auth.refreshToken);
});

test('a request is given up after 15 seconds', async () => {
  const { api } = await startServices();
  holdTime();
  const arrived = new Promise((resolve) => server.on(groupEndpoints.list, () => new Promise(() => resolve())));
  const failed = jest.fn();
  const request = api.call(groupEndpoints.list).catch(failed);
  await arrived;
  await jest.advanceTimersByTimeAsync(14_900);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(100);
  await request;
  expect(failed.mock.calls[0][0].message).toBe('The server took too long to answer. Try again.');
});

test('a socket that falls silent is taken for dead and opened again', async () => {
  const { link } = await startServices();
  holdTime();
  const stop = link.start();
  await nextReady(link);
  jest.advanceTimersByTime(22_000);
  expect(link.store.getState().online).toBe(false);
  jest.advanceTimersByTime(500);
  await nextReady(link);
  expect(link.store.getState().online).toBe(true);
  stop();
});

test('a first start without the server offers Retry', async () => {
  server.setReachable(false);
  await openApp();
  await screen.findByText(/can't be reached/);
  server.setReachable(true);
  await press('Retry');
  await findHome();
});

test('a stored sign-in opens on cached data marked stale, and catches up when the server is back', async () => {
  server.putCall({ callerName: 'Test Oy', status: 'missed', endedAt: new Date().toISOString() });
  await openApp();
  fireEvent.press(await screen.findByRole('tab', { name: /Log/ }));
  await waitFor(async () => expect(await inStorage()).toContain('Test Oy'));
  closeApp();

  server.setReachable(false);
  await openApp();
  fireEvent.press(await screen.findByRole('tab', { name: /Log/ }));
  await screen.findByText('Test Oy');
  await screen.findByText(offline);
  await screen.findByText(/May be out of date/);

  server.putCall({ callerName: 'Uusi Oy', status: 'missed', endedAt: new Date().toISOString() });
  server.setReachable(true);
  await screen.findByText('Uusi Oy');
  expect(screen.queryByText(offline)).toBeNull();
});

test('a removed member’s device forgets the organisation, and Retry lets them in once they are added again', async () => {
  server.putCall({ callerName: 'Test Oy', status: 'missed', endedAt: new Date().toISOString() });
  await openAt('log');
  await waitFor(async () => expect(await inStorage()).toContain('Test Oy'));
  closeApp();

  server.auth.isMember = false;
  await openApp();
  await screen.findByText('Not a member of any organisation');
  await waitFor(async () => expect(await inStorage()).not.toMatch(/Test Oy|Koivu Oy/));

  server.auth.isMember = true;
  await press('Retry');
  await findHome();
});

test('a 403 for the licence opens Licence required', async () => {
  const { api } = await openApp();
  await findHome();
  server.records.licence.state = 'suspended';
  await expect(api.call(groupEndpoints.list)).rejects.toMatchObject({ code: 'licence' });
  await screen.findByText('Suspended');
  expect(screen.queryByRole('tab')).toBeNull();
});

test("the licence is read through the LicenceService, and shown in the member's language", async () => {
  server.records.me.language = 'sv';
  await openApp({ licence: fixedLicenceService({ state: 'expired', validUntil: '2026-03-31' }) });
  await screen.findByText('Licens krävs');
  expect(screen.getByText(/31 mars 2026/)).toBeTruthy();
});
