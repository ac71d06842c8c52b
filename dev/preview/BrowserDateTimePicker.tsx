import { useState, type CSSProperties } from 'react';

import { Button, Sheet } from '../../src/components/shared';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker.types';
import { colors, radii, sizes, spacing } from '../../src/theme';
import { getLocalDateTime, parseLocalDateTime } from '../../src/utils/time';

const inputStyle: CSSProperties = {
  height: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.input,
  font: '16px "Segoe UI"',
};

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, initialValue, timeZone, minimumDate, maximumDate } = props;
  const formatDate = (date: Date) =>
    getLocalDateTime(date, timeZone).slice(0, mode === 'date' ? 10 : undefined);
  const [text, setText] = useState(formatDate(initialValue));
  const confirmValue = () =>
    props.onConfirm(parseLocalDateTime(mode === 'date' ? `${text}T12:00` : text, timeZone));

  return (
    <Sheet
      title={title}
      onClose={props.onCancel}
      footer={<Button label="Done" isDisabled={text === ''} onPress={confirmValue} />}
    >
      <input
        type={mode === 'date' ? 'date' : 'datetime-local'}
        aria-label={title}
        data-testid="date-time-input"
        value={text}
        min={minimumDate && formatDate(minimumDate)}
        max={maximumDate && formatDate(maximumDate)}
        onChange={event => setText(event.target.value)}
        style={inputStyle}
      />
    </Sheet>
  );
}
