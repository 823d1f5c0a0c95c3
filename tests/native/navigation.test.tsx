import { expect, jest, test } from '@jest/globals';
import { callEndpoints } from '@shared/contracts/live-calls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { openApp, openAt, press, ringMe, server } from './support/app';
import { pressBack, viewsAround } from './support/system';

const untilGone = (name) => waitFor(() => expect(screen.queryAllByRole('button', { name }).length).toBe(0));

test('an incoming call covers an open sheet, which is still there afterwards', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openAt('admin/groups/new');
  await press('Add members');
  await screen.findByRole('button', { name: 'Close' });

  ringMe();
  const decline = await screen.findByRole('button', { name: 'Decline' });
  const layers = viewsAround(decline).filter(({ type }) => /Modal|Overlay/.test(type));
  expect([layers.map(({ type }) => type), dismissKeyboard.mock.calls.length > 0]).toEqual(
    Platform.OS === 'ios' ? [['RNSFullWindowOverlay'], true] : [['Modal'], false],
  );

  await press('Decline');
  await untilGone('Decline');
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});

test('a page that is open further down is gone back to with its draft, and the stack is never reordered', async () => {
  const { id, name } = server.records.me;
  const answeredAt = new Date().toISOString();
  server.putCall({ status: 'answered', answeredAt, handlerMemberId: id, handlerName: name, connectedMemberIds: [id] });
  const pages = () => screen.root.findAll(({ type }) => type === 'RNSScreen').map(({ props }) => props.screenId);
  await openAt('call');
  await press('Details');
  fireEvent.changeText(await screen.findByLabelText('Shared note'), 'Wants an offer');
  const before = pages();

  await press(/^Your call/);
  await press('Details');
  await screen.findByDisplayValue('Wants an offer');
  expect(pages()).toEqual(before);
});

if (Platform.OS === 'android') {
  test('Back closes a sheet first, and asks before it drops what was typed', async () => {
    await openAt('admin/groups/new');
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Sales');
    await press('Add members');
    await screen.findByRole('button', { name: 'Close' });
    pressBack();
    await untilGone('Close');

    pressBack();
    await screen.findByRole('button', { name: 'Keep editing' });
    pressBack();
    await untilGone('Keep editing');
    expect(screen.getByDisplayValue('Sales')).toBeOnTheScreen();

    pressBack();
    await press('Discard');
    await screen.findByRole('tab', { name: 'Home', selected: true });
  });

  test('Back silences a ring without declining it, leads to Home, and only from there leaves the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await openApp();
    await press('Settings', 'tab');
    ringMe();
    await screen.findByRole('button', { name: 'Decline' });
    pressBack();
    await screen.findByRole('button', { name: /^Incoming call/ });

    pressBack();
    await screen.findByRole('tab', { name: 'Home', selected: true });
    expect([exit.mock.calls.length, server.requestsTo(callEndpoints.decline)]).toEqual([0, []]);
    pressBack();
    expect(exit).toHaveBeenCalledTimes(1);
  });
}
