import { View } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/dateTimePicker.types';

/** A test picks a value with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
export function FakeDateTimePicker({ title }: DateTimePickerProps) {
  return <View testID="date-time-picker" accessibilityLabel={title} />;
}
