import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../../hooks/useSession';
import { addLocalDays, getLocalDate } from '../../../utils/time';
import { PillGroup } from '../PillGroup';
import { Row } from '../Row';
import { DateInput } from './dateFields';
import { FieldErrorText, FieldFrame } from './FieldFrame';

/** Inclusive "yyyy-MM-dd" dates in the partner's time zone. Null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

interface DateRangeInputProps {
  label: string;
  value: DateRange;
  onChange: (range: DateRange) => void;
}

const PRESET_OPTIONS = [
  { value: 'any', label: 'Any time' },
  { value: 'today', label: 'Today' },
  { value: 'yesterday', label: 'Yesterday' },
  { value: 'week', label: 'Last 7 days' },
  { value: 'custom', label: 'Custom' },
] as const;

type Preset = (typeof PRESET_OPTIONS)[number]['value'];

function getPresetRanges(today: string): Record<Preset, DateRange> {
  const yesterday = addLocalDays(today, -1);
  const week = { from: addLocalDays(today, -6), to: today };
  return {
    any: { from: null, to: null },
    today: { from: today, to: today },
    yesterday: { from: yesterday, to: yesterday },
    week,
    custom: week,
  };
}

export function isRangeReversed({ from, to }: DateRange): boolean {
  return !!from && !!to && from > to;
}

export function DateRangeInput({ label, value: { from, to }, onChange }: DateRangeInputProps) {
  const ranges = getPresetRanges(getLocalDate(Date.now(), useTimeZone()));
  const [preset, setPreset] = useState<Preset>(
    PRESET_OPTIONS.find(({ value }) => ranges[value].from === from && ranges[value].to === to)
      ?.value ?? 'custom',
  );

  return (
    <>
      <FieldFrame label={label}>
        <PillGroup
          wraps
          accessibilityLabel={label}
          options={PRESET_OPTIONS}
          value={preset}
          onChange={nextPreset => {
            setPreset(nextPreset);
            onChange(ranges[nextPreset]);
          }}
        />
      </FieldFrame>
      {preset === 'custom' && (
        <Row>
          <View style={styles.column}>
            <DateInput
              label="From"
              value={from}
              maximumDate={new Date()}
              onChange={date => onChange({ from: date, to })}
            />
          </View>
          <View style={styles.column}>
            <DateInput
              label="To"
              value={to}
              maximumDate={new Date()}
              onChange={date => onChange({ from, to: date })}
            />
          </View>
        </Row>
      )}
      {isRangeReversed({ from, to }) && (
        <FieldErrorText message="The start date is after the end date." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
