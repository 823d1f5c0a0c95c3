import { newId, pagePaths, tabPaths } from '@/lib/navigation/routes';
import { stateTexts } from '@/locales/states';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { callEndpoints } from '@shared/contracts/live-calls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { KeyboardAvoidingView, Platform, processColor, StyleSheet } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { openApp, openAt, press, ringMe, server } from './support/app';
import { display } from './support/phone';
import { moveKeyboard, viewsAround } from './support/system';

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

const paths = Object.entries({ ...tabPaths, ...pagePaths })
  .filter(([name]) => !['ActiveCall', 'CallDetail', 'RouteMap'].includes(name))
  .map(([name, path]) => [name, path.replace(':id', newId)]);

test.each(paths)(
  '%s opens from a link with a silent console and colours that a phone can read',
  async (_name, path) => {
    const { queryClient } = await openAt(path);
    await screen.findAllByRole('heading');
    await waitFor(() => expect([server.isListenedTo(), queryClient.isFetching()]).toEqual([true, 0]));
    const colours = screen.root
      .findAll(({ type }) => typeof type === 'string')
      .flatMap((view) => Object.entries(styleOf(view) ?? {}))
      .filter(([name, value]) => /color$/i.test(name) && value !== undefined);
    expect(colours.filter(([, value]) => processColor(value) === undefined)).toEqual([]);
  },
);

test('a call is answered and transferred with a silent console', async () => {
  ringMe();
  await openAt('team');
  await screen.findByText('Aino Aalto');
  for (const button of ['Answer', 'Transfer']) await press(button);
  // The second half of a double tap on Transfer would send the call without its note.
  fireEvent.press(screen.getByRole('button', { name: /Aino Aalto/ }));
  await press('Add a note');
  fireEvent.changeText(screen.getByLabelText('Note for your colleague'), 'Invoice');
  await press(/Aino Aalto/);
  await screen.findByRole('heading', { name: 'Team' });
  expect(server.requestsTo(callEndpoints.transfer)).toMatchObject([
    { body: { targetId: server.records.members[1].id, note: 'Invoice' } },
  ]);
});

test('classes become the font, measures and colours of the chosen theme', async () => {
  const { preferences } = await openApp({ signedIn: false });
  const field = await screen.findByLabelText('E-mail');
  expect(styleOf(field)).toMatchObject({ fontFamily: 'Inter_400Regular', minHeight: 48, borderRadius: 12 });
  expect(processColor(styleOf(field).backgroundColor)).toBe(processColor('#FFFFFF'));

  preferences.setState({ theme: 'dark' });
  await waitFor(() => expect(processColor(styleOf(field).backgroundColor)).toBe(processColor('#161A24')));
});

/** How far from the screen's lower edge the views around an element hold it. A modal is a window of its own. */
const clearanceBelow = (element) =>
  viewsAround(element)
    .slice(1)
    .reduceRight((sum, view) => (view.type === 'Modal' ? 0 : sum + (styleOf(view)?.paddingBottom ?? 0)), 0);

/** Nothing is laid out here, so each view that avoids the keyboard is first told that it fills the screen. */
function raiseKeyboard(height) {
  const avoiding = screen.UNSAFE_getAllByType(KeyboardAvoidingView).map((each) => each.findByType('View'));
  for (const view of avoiding) {
    expect(styleOf(view)).toMatchObject({ flexGrow: 1 });
    fireEvent(view, 'layout', { persist() {}, nativeEvent: { layout: display.frame } });
  }
  moveKeyboard(height);
}

const footerPadding = 12;

test("a form's Save stays clear of the home bar, and sits right on the keyboard while that is up", async () => {
  await openAt('settings/profile');
  const save = await screen.findByRole('button', { name: 'Save' });
  expect(clearanceBelow(save)).toBe(display.insets.bottom + footerPadding);

  raiseKeyboard(300);
  await waitFor(() => expect(clearanceBelow(save)).toBe(300 + footerPadding));
  moveKeyboard(0);
  await waitFor(() => expect(clearanceBelow(save)).toBe(display.insets.bottom + footerPadding));
});

test("a sheet's Save does the same", async () => {
  Object.assign(server.records.me, { state: 'away', chosenState: 'away' });
  await openApp();
  await press(stateTexts.en('writeNote'));
  const save = await screen.findByRole('button', { name: 'Save' });
  expect(clearanceBelow(save)).toBe(display.insets.bottom + footerPadding);
  raiseKeyboard(300);
  await waitFor(() => expect(clearanceBelow(save)).toBe(300 + footerPadding));
});

test('the sign-in form scrolls above the keyboard, and its button takes the first tap', async () => {
  await openApp({ signedIn: false });
  const signIn = await screen.findByRole('button', { name: 'Sign in' });
  const scrolling = viewsAround(signIn).find(({ type }) => type === 'RCTScrollView');
  raiseKeyboard(300);
  await waitFor(() => expect(clearanceBelow(scrolling)).toBe(300));
  expect(scrolling.props.keyboardShouldPersistTaps).toBe('handled');
});

test('the tabs stay clear of the home bar and give way to the keyboard, and a band keeps the status bar clear', async () => {
  await openAt('log');
  expect(clearanceBelow(await screen.findByRole('tab', { name: 'Home' }))).toBe(display.insets.bottom);
  expect(
    screen.root.findAll((view) => view.type === 'View' && styleOf(view)?.height === display.insets.top).length,
  ).toBe(1);
  moveKeyboard(300);
  expect(screen.queryAllByRole('tab').length).toBe(0);
  moveKeyboard(0);
  await screen.findByRole('tab', { name: 'Home' });
});

test('the Dialer’s selectors give way to the matches while a contact is searched for', async () => {
  await openAt('dialer');
  await press('Contacts', 'radio');
  const heights = () =>
    viewsAround(screen.getByRole('radio', { name: 'Contacts' })).map((view) => styleOf(view)?.height);
  moveKeyboard(300);
  await waitFor(() => expect(heights()).toContain(0));
  moveKeyboard(0);
  await waitFor(() => expect(heights()).not.toContain(0));
});

test('the Incoming sheet fills the screen and keeps its controls clear of both bars', async () => {
  ringMe();
  await openApp();
  const styles = viewsAround(await screen.findByRole('button', { name: 'Answer' })).map(styleOf);
  expect(styles).toContainEqual(
    expect.objectContaining({ paddingTop: display.insets.top, paddingBottom: display.insets.bottom }),
  );
});
