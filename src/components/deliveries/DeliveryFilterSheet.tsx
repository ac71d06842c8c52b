import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../hooks/useSession';
import {
  EMPTY_FILTERS,
  useDeliveryFiltersStore,
  type DeliveryFilters,
} from '../../store/deliveryFilters.store';
import { createOptions, MODE_LABELS, SOURCE_LABELS } from '../../utils/deliveryLabels';
import { addLocalDays, getLocalDate } from '../../utils/time';
import {
  Button,
  DateInput,
  FieldErrorText,
  FieldFrame,
  PillGroup,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '../shared';

const MODE_OPTIONS = createOptions({ any: 'Any', ...MODE_LABELS });
const SOURCE_OPTIONS = createOptions({ any: 'Any', ...SOURCE_LABELS });
const DATE_OPTIONS = createOptions({
  any: 'Any time',
  today: 'Today',
  yesterday: 'Yesterday',
  week: 'Last 7 days',
  custom: 'Custom',
});

type DatePreset = (typeof DATE_OPTIONS)[number]['value'];

function getPresetRanges(today: string): Record<DatePreset, Pick<DeliveryFilters, 'from' | 'to'>> {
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

export function DeliveryFilterSheet({ onClose }: { onClose: () => void }) {
  const presetRanges = getPresetRanges(getLocalDate(Date.now(), useTimeZone()));
  const [draft, setDraft] = useState(useDeliveryFiltersStore.getState().filters);
  const [datePreset, setDatePreset] = useState(
    DATE_OPTIONS.find(
      ({ value }) => presetRanges[value].from === draft.from && presetRanges[value].to === draft.to,
    )?.value ?? 'custom',
  );
  const isRangeReversed = !!draft.from && !!draft.to && draft.from > draft.to;

  const updateDraft = (changes: Partial<DeliveryFilters>) => setDraft({ ...draft, ...changes });
  const applyFilters = (filters: DeliveryFilters) => {
    useDeliveryFiltersStore.setState({ filters });
    onClose();
  };

  return (
    <Sheet
      title="Filter deliveries"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Reset"
            variant="neutral"
            onPress={() => applyFilters(EMPTY_FILTERS)}
            style={styles.column}
          />
          <Button
            label="Show deliveries"
            isDisabled={isRangeReversed}
            onPress={() => applyFilters(draft)}
            style={styles.wideColumn}
          />
        </Row>
      }
    >
      <FieldFrame label="Mode">
        <SegmentedControl
          accessibilityLabel="Mode"
          options={MODE_OPTIONS}
          value={draft.mode ?? 'any'}
          onChange={mode => updateDraft({ mode: mode === 'any' ? null : mode })}
        />
      </FieldFrame>
      <FieldFrame label="Source">
        <SegmentedControl
          accessibilityLabel="Source"
          options={SOURCE_OPTIONS}
          value={draft.source ?? 'any'}
          onChange={source => updateDraft({ source: source === 'any' ? null : source })}
        />
      </FieldFrame>
      <FieldFrame label="Created">
        <PillGroup
          wraps
          accessibilityLabel="Created"
          options={DATE_OPTIONS}
          value={datePreset}
          onChange={preset => {
            setDatePreset(preset);
            updateDraft(presetRanges[preset]);
          }}
        />
      </FieldFrame>
      {datePreset === 'custom' && (
        <Row>
          <View style={styles.column}>
            <DateInput
              label="From"
              value={draft.from}
              maximumDate={new Date()}
              onChange={from => updateDraft({ from })}
            />
          </View>
          <View style={styles.column}>
            <DateInput
              label="To"
              value={draft.to}
              maximumDate={new Date()}
              onChange={to => updateDraft({ to })}
            />
          </View>
        </Row>
      )}
      {isRangeReversed && <FieldErrorText message="The start date is after the end date." />}
      <SwitchRow
        title="Test deliveries"
        subtitle="Created with a test key. Never dispatched or billed."
        icon={FlaskConical}
        tone="warning"
        value={draft.isTest}
        onChange={isTest => updateDraft({ isTest })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  wideColumn: { flex: 2 },
});
