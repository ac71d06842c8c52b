import { useState } from 'react';

import { useTimeZone } from '../../hooks/useSession';
import {
  countDays,
  resolveRange,
  type DateRange,
  type RangePreset,
  type RangeSelection,
} from '../../utils/analyticsRange';
import { Button, DateInput, PillGroup, Sheet, type Option } from '../shared';

const MAX_DAY_COUNT = 731;
const OPTIONS: Option<RangePreset | 'custom'>[] = [
  { value: 'today', label: 'Today' },
  { value: 'week', label: '7 days' },
  { value: 'month', label: '30 days' },
  { value: 'custom', label: 'Custom' },
];

interface RangePickerProps {
  selection: RangeSelection;
  onChange: (selection: RangeSelection) => void;
}

interface CustomRangeSheetProps {
  initialRange: DateRange;
  onApply: (range: DateRange) => void;
  onClose: () => void;
}

export function RangePicker({ selection, onChange }: RangePickerProps) {
  const timeZone = useTimeZone();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PillGroup
        accessibilityLabel="Date range"
        options={OPTIONS}
        value={typeof selection === 'string' ? selection : 'custom'}
        onChange={value => (value === 'custom' ? setIsSheetOpen(true) : onChange(value))}
      />
      {isSheetOpen && (
        <CustomRangeSheet
          initialRange={resolveRange(selection, timeZone)}
          onClose={() => setIsSheetOpen(false)}
          onApply={range => {
            setIsSheetOpen(false);
            onChange(range);
          }}
        />
      )}
    </>
  );
}

function CustomRangeSheet({ initialRange, onApply, onClose }: CustomRangeSheetProps) {
  const [range, setRange] = useState(initialRange);
  const [maximumDate] = useState(() => new Date());
  const errorMessage = getRangeErrorMessage(range);

  return (
    <Sheet
      title="Custom range"
      message="Pick up to two years."
      onClose={onClose}
      footer={
        <Button label="Show results" isDisabled={!!errorMessage} onPress={() => onApply(range)} />
      }
    >
      <DateInput
        label="From"
        value={range.from}
        maximumDate={maximumDate}
        errorMessage={errorMessage}
        onChange={from => setRange({ ...range, from })}
      />
      <DateInput
        label="To"
        value={range.to}
        maximumDate={maximumDate}
        onChange={to => setRange({ ...range, to })}
      />
    </Sheet>
  );
}

function getRangeErrorMessage(range: DateRange): string | undefined {
  if (range.from > range.to) {
    return 'Pick a start on or before the end date.';
  }
  return countDays(range) > MAX_DAY_COUNT ? 'That’s more than two years.' : undefined;
}
