import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { NativeDateTimePicker } from '../../src/services/native/NativeDateTimePicker';
import { ServicesProvider } from '../../src/services/ServicesProvider';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

const PICKED_DATE = new Date('2027-03-12T15:00:00Z');
const PICKED_TIME = new Date('2027-03-12T23:30:00Z');

function renderPicker(os: 'ios' | 'android', mode: 'date' | 'datetime') {
  jest.replaceProperty(Platform, 'OS', os);
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <ServicesProvider services={createFakeServices('')}>
      <NativeDateTimePicker
        title="Deliver at"
        mode={mode}
        initialValue={new Date('2027-03-10T15:00:00Z')}
        timeZone="America/Montevideo"
        {...handlers}
      />
    </ServicesProvider>,
  );
  return handlers;
}

function getOpenDialog() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test('Android confirms a date after one dialog', () => {
  const { onConfirm } = renderPicker('android', 'date');

  getOpenDialog().onValueChange(null, PICKED_DATE);

  expect(onConfirm).toHaveBeenCalledWith(PICKED_DATE);
});

test('Android asks for the time on the picked date, in the given time zone', () => {
  const { onConfirm } = renderPicker('android', 'datetime');

  getOpenDialog().onValueChange(null, PICKED_DATE);
  const timeDialog = getOpenDialog();
  timeDialog.onValueChange(null, PICKED_TIME);

  expect(timeDialog).toMatchObject({
    mode: 'time',
    value: PICKED_DATE,
    timeZoneName: 'America/Montevideo',
  });
  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});

test('Android cancels when a dialog is dismissed', () => {
  const { onCancel } = renderPicker('android', 'datetime');

  getOpenDialog().onDismiss();

  expect(onCancel).toHaveBeenCalled();
});

test('iOS confirms the last value on Done', () => {
  const { onConfirm } = renderPicker('ios', 'datetime');

  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', null, PICKED_TIME);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[PICKED_TIME]]);
});
