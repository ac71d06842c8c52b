import { tz } from '@date-fns/tz';
import { format, isValid, parse } from 'date-fns';
import { useState, type CSSProperties } from 'react';

import { Button, Sheet } from '../../src/components/shared';
import type { DateTimePickerProps } from '../../src/services/dateTimePicker.types';
import { colors, radii, sizes, spacing } from '../../src/theme';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

const inputStyle: CSSProperties = {
  height: sizes.control,
  padding: `0 ${spacing.lg}px`,
  border: `1px solid ${colors.border}`,
  borderRadius: radii.input,
  font: '16px "Segoe UI"',
};

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, initialValue, timeZone, minimumDate, maximumDate } = props;
  const { type, pattern } = INPUTS[mode];
  const formatDate = (date: Date) => format(date, pattern, { in: tz(timeZone) });
  const [text, setText] = useState(formatDate(initialValue));
  const value = new Date(parse(text, pattern, initialValue, { in: tz(timeZone) }).getTime());

  return (
    <Sheet
      title={title}
      onClose={props.onCancel}
      footer={
        <Button label="Done" isDisabled={!isValid(value)} onPress={() => props.onConfirm(value)} />
      }
    >
      <input
        type={type}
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
