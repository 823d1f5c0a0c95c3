import { screens } from '@/app/screens';
import { newId, pagePaths, tabPaths } from '@/lib/navigation/routes';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { BackHandler, Linking, Platform, processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { openApp, server } from './support/app';

// Metro compiles the classes for a phone. Here the same is done by hand, so that the screens get their real styles.
const css = execFileSync('npx', ['tailwindcss', '--input', 'global.css'], {
  env: { ...process.env, NATIVEWIND_OS: Platform.OS },
  encoding: 'utf8',
  stdio: 'pipe',
});

let complaints;
beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { inlineRem: 16 });
  complaints = ['log', 'warn', 'error'].map((level) => jest.spyOn(console, level));
});
afterEach(() =>
  expect(complaints.flatMap((spy) => spy.mock.calls.map(([first]) => String(first).slice(0, 400)))).toEqual([]),
);

const styleOf = (element) => StyleSheet.flatten(element.props.style);

function openLink(path) {
  Linking.getInitialURL.mockResolvedValueOnce(`luuri://${path}`);
  return openApp();
}

const paths = Object.entries({ ...tabPaths, ...pagePaths })
  .filter(([name]) => screens[name] && !['ActiveCall', 'CallDetail', 'RouteMap'].includes(name))
  .map(([name, path]) => [name, path.replace(':id', newId)]);

test.each(paths)('%s opens from a link with a silent console', async (_name, path) => {
  const { queryClient } = await openLink(path);
  await screen.findAllByRole('heading');
  await waitFor(() => expect([server.isListenedTo(), queryClient.isFetching()]).toEqual([true, 0]));
});

test('classes become the font, measures and colours of the chosen theme', async () => {
  const { preferences } = await openApp({ signedIn: false });
  const field = await screen.findByLabelText('E-mail');
  expect(styleOf(field)).toMatchObject({ fontFamily: 'Inter_400Regular', minHeight: 48, borderRadius: 12 });
  expect(processColor(styleOf(field).backgroundColor)).toBe(processColor('#FFFFFF'));

  preferences.setState({ theme: 'dark' });
  await waitFor(() => expect(processColor(styleOf(field).backgroundColor)).toBe(processColor('#161A24')));
});

test("the system's Back asks before it drops what was typed", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const pressBack = () => listen.mock.calls.findLast(([, listener]) => listener());
  await openLink('admin/groups/new');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Sales');

  pressBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep editing' }));
  expect(screen.getByDisplayValue('Sales')).toBeTruthy();

  pressBack();
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await screen.findByRole('tab', { name: 'Home' });
});

test('an incoming call covers an open sheet, which is still there afterwards', async () => {
  await openLink('admin/groups/new');
  fireEvent.press(await screen.findByRole('button', { name: 'Add members' }));
  await screen.findByRole('button', { name: 'Close' });

  const { id, name } = server.records.me;
  server.putCall({
    rings: [{ member: { id, name }, since: new Date().toISOString(), claimed: false, pickedUp: false }],
  });
  const decline = await screen.findByRole('button', { name: 'Decline' });
  const modalsAround = (element) => (element ? modalsAround(element.parent) + Number(element.type === 'Modal') : 0);
  expect(modalsAround(decline)).toBe(Platform.OS === 'ios' ? 2 : 1);

  fireEvent.press(decline);
  await waitFor(() => expect(screen.queryAllByRole('button', { name: 'Decline' }).length).toBe(0));
  expect(screen.getByRole('button', { name: 'Close' })).toBeTruthy();
});
