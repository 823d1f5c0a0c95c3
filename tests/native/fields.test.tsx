import { newMember } from '@/dev/memory-api/records';
import { expect, jest, test } from '@jest/globals';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { openApp, openAt, press, server } from './support/app';
import { viewsAround } from './support/system';

const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
const valueOf = (name) => screen.getByRole('button', { name }).props.accessibilityValue.text;

/** Opens the system's picker and turns it to a moment. Gives what the picker was opened with. */
async function turnPicker(label, moment) {
  await press(label);
  const picker = await waitFor(() =>
    Platform.OS === 'ios' ? screen.UNSAFE_getByType(DateTimePicker).props : openDialog.mock.lastCall[0],
  );
  act(() => picker.onValueChange({}, new Date(moment)));
  return picker;
}

async function pick(label, moment) {
  const picker = await turnPicker(label, moment);
  if (Platform.OS === 'ios') await press('Done');
  return picker;
}

async function openReturnTime() {
  Object.assign(server.records.me, { state: 'away', chosenState: 'away', stateUntil: '2090-01-15T22:30:00.000Z' });
  await openApp();
  await press(/^16 Jan 2090/);
}

test("a day and a time from the phone's pickers are read in the organisation's timezone", async () => {
  await openReturnTime();
  const [date, time] = [await pick('Date', '2090-07-01T12:00Z'), await pick('Time', '2000-01-01T23:45Z')];
  expect(date).toMatchObject({ mode: 'date', timeZoneName: 'UTC', value: new Date('2090-01-16T12:00Z') });
  expect(time).toMatchObject({ mode: 'time', timeZoneName: 'UTC', value: new Date('2000-01-01T00:30Z') });
  expect([valueOf('Date'), valueOf('Time')]).toEqual(['1 Jul 2090', '23:45']);

  await press('Save');
  await waitFor(() => expect(server.records.me.stateUntil).toBe('2090-07-01T20:45:00.000Z'));
});

if (Platform.OS === 'ios') {
  test('a wheel that is turned and then closed changes nothing', async () => {
    await openReturnTime();
    await turnPicker('Time', '2000-01-01T23:45Z');
    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));
    expect([valueOf('Time'), screen.UNSAFE_queryAllByType(DateTimePicker).length]).toEqual(['00:30', 0]);
  });
}

test('a long dropdown is searched in a sheet', async () => {
  const { me, members } = server.records;
  members.push(...Array.from({ length: 12 }, (_, index) => newMember(me.orgId, { name: `Fitter ${index}` })));
  Object.assign(me, { fallbackTargetType: 'member', fallbackTargetId: members[1].id });
  await openAt('settings/answering');
  fireEvent.press(await screen.findByRole('combobox', { value: { text: 'Aino Aalto' } }));
  fireEvent.changeText(await screen.findByLabelText('Search'), 'fitter 11');
  await press(/Fitter 11/, 'option');
  await screen.findByRole('combobox', { value: { text: 'Fitter 11' } });
  expect(screen.queryAllByLabelText('Search').length).toBe(0);
});

test('with a screen reader on, no option of a dropdown is hidden inside another element', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  await openAt('settings');
  await press('Language', 'combobox');
  const option = await screen.findByRole('option', { name: 'Suomi' });
  expect(viewsAround(option).filter(({ props }) => props.accessible).length).toBe(1);
  fireEvent.press(option);
  await screen.findByRole('tab', { name: 'Asetukset' });
});
