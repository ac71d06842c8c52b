import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { useTimeZone } from '../../../hooks/useSession';
import { useServices } from '../../../services/ServicesProvider';
import {
  formatDate,
  formatDateTime,
  getEpochMs,
  getLocalDate,
  parseLocalDateTime,
} from '../../../utils/time';
import type { FieldProps } from './field.types';
import { PickerBox } from './PickerBox';

interface DateTimeFieldProps<Values extends FieldValues, Output> extends FieldProps<
  Values,
  Output
> {
  placeholder?: string;
  minimumDate?: Date;
}

interface DateInputProps {
  label: string;
  /** A "yyyy-MM-dd" date in the partner's time zone. */
  value: string | null;
  onChange: (localDate: string) => void;
  onClear?: () => void;
  placeholder?: string;
  errorMessage?: string;
  maximumDate?: Date;
}

/** Stores an ISO 8601 timestamp, or null once cleared. */
export function DateTimeField<Values extends FieldValues, Output>({
  control,
  name,
  minimumDate,
  ...boxProps
}: DateTimeFieldProps<Values, Output>) {
  const { DateTimePicker } = useServices();
  const timeZone = useTimeZone();
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerBox
        {...boxProps}
        icon={CalendarClock}
        valueText={field.value ? formatDateTime(field.value, timeZone) : undefined}
        errorMessage={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        onClear={() => field.onChange(null)}
      />
      {isOpen && (
        <DateTimePicker
          title={boxProps.label}
          mode="datetime"
          timeZone={timeZone}
          initialValue={new Date(getEpochMs(field.value || (minimumDate ?? Date.now())))}
          minimumDate={minimumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            field.onChange(date.toISOString());
          }}
        />
      )}
    </>
  );
}

export function DateInput({ value, onChange, maximumDate, ...boxProps }: DateInputProps) {
  const { DateTimePicker } = useServices();
  const timeZone = useTimeZone();
  const [isOpen, setIsOpen] = useState(false);
  const selectedDate = value ? parseLocalDateTime(`${value}T12:00`, timeZone) : null;

  return (
    <>
      <PickerBox
        {...boxProps}
        icon={Calendar}
        valueText={selectedDate ? formatDate(selectedDate, timeZone) : undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          title={boxProps.label}
          mode="date"
          timeZone={timeZone}
          initialValue={selectedDate ?? new Date()}
          maximumDate={maximumDate}
          onCancel={() => setIsOpen(false)}
          onConfirm={date => {
            setIsOpen(false);
            onChange(getLocalDate(date, timeZone));
          }}
        />
      )}
    </>
  );
}
