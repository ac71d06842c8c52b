import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../../components/shared';
import { colors } from '../../theme';
import type { DateTimePickerProps } from '../dateTimePicker.types';

/** Android has one dialog for the date and another for the time. */
function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode, initialValue, timeZone, minimumDate, maximumDate, onConfirm, onCancel } = props;

  const openDialogs = useEffectEvent(() => {
    const options = { timeZoneName: timeZone, onDismiss: onCancel, onError: onCancel };
    const openTimeDialog = (date: Date) =>
      DateTimePickerAndroid.open({
        ...options,
        mode: 'time',
        value: date,
        onValueChange: (_event, dateTime) => onConfirm(dateTime),
      });
    DateTimePickerAndroid.open({
      ...options,
      mode: 'date',
      value: initialValue,
      minimumDate,
      maximumDate,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
    });
  });
  useEffect(() => openDialogs(), []);

  return null;
}

function IosDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, initialValue, timeZone, minimumDate, maximumDate } = props;
  const [value, setValue] = useState(initialValue);

  return (
    <Sheet
      title={title}
      onClose={props.onCancel}
      footer={<Button label="Done" onPress={() => props.onConfirm(value)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        timeZoneName={timeZone}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        onValueChange={(_event, newValue) => setValue(newValue)}
        style={styles.picker}
      />
    </Sheet>
  );
}

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDateTimePicker {...props} />
  ) : (
    <IosDateTimePicker {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
