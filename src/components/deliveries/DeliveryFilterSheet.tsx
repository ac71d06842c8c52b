import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { useState } from 'react';

import {
  EMPTY_FILTERS,
  useDeliveryFiltersStore,
  type DeliveryFilters,
} from '../../store/deliveryFilters.store';
import { createOptions, MODE_LABELS, SOURCE_LABELS } from '../../utils/deliveryLabels';
import {
  DateRangeInput,
  FieldFrame,
  FilterSheet,
  isRangeReversed,
  SegmentedControl,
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
    <FilterSheet
      title="Filter deliveries"
      onClose={onClose}
      applyLabel="Show deliveries"
      isApplyDisabled={isRangeReversed(draft)}
      onApply={() => applyFilters(draft)}
      onReset={() => applyFilters(EMPTY_FILTERS)}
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
    </FilterSheet>
  );
}
