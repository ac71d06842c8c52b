import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  EMPTY_FILTERS,
  useDeliveryFiltersStore,
  type DeliveryFilters,
} from '../../store/deliveryFilters.store';
import { createOptions, MODE_LABELS, SOURCE_LABELS } from '../../utils/deliveryLabels';
import {
  Button,
  DateRangeInput,
  FieldFrame,
  isRangeReversed,
  Row,
  SegmentedControl,
  Sheet,
  SwitchRow,
} from '../shared';

const MODE_OPTIONS = createOptions({ any: 'Any', ...MODE_LABELS });
const SOURCE_OPTIONS = createOptions({ any: 'Any', ...SOURCE_LABELS });

export function DeliveryFilterSheet({ onClose }: { onClose: () => void }) {
  const [draft, setDraft] = useState(useDeliveryFiltersStore.getState().filters);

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
            isDisabled={isRangeReversed(draft)}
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
      <DateRangeInput label="Created" value={draft} onChange={updateDraft} />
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
