import User from 'lucide-react-native/icons/user';
import { useForm, useWatch } from 'react-hook-form';

import { useAuditActorsQuery } from '../../hooks/useAudit';
import { radii, sizes } from '../../theme';
import {
  DateRangeInput,
  FilterSheet,
  isRangeReversed,
  QueryView,
  SelectField,
  Skeleton,
  type DateRange,
} from '../shared';

export interface AuditFilters {
  /** Empty for anyone. */
  actor: string;
  range: DateRange;
}

interface AuditFilterSheetProps {
  filters: AuditFilters;
  onApply: (filters: AuditFilters) => void;
  onClose: () => void;
}

export const EMPTY_AUDIT_FILTERS: AuditFilters = { actor: '', range: { from: null, to: null } };

export function AuditFilterSheet({ filters, onApply, onClose }: AuditFilterSheetProps) {
  const actorsQuery = useAuditActorsQuery();
  const form = useForm({ defaultValues: filters });
  const range = useWatch({ control: form.control, name: 'range' });

  return (
    <FilterSheet
      title="Filter audit log"
      onClose={onClose}
      applyLabel="Show entries"
      isApplyDisabled={isRangeReversed(range)}
      onApply={() => onApply(form.getValues())}
      onReset={() => onApply(EMPTY_AUDIT_FILTERS)}
    >
      <QueryView
        query={actorsQuery}
        skeleton={<Skeleton height={sizes.control} radius={radii.input} />}
      >
        {actors => (
          <SelectField
            control={form.control}
            name="actor"
            label="Who"
            icon={User}
            options={[
              { value: '', label: 'Anyone' },
              ...actors.map(actor => ({ value: actor, label: actor })),
            ]}
          />
        )}
      </QueryView>
      <DateRangeInput
        label="When"
        value={range}
        onChange={value => form.setValue('range', value)}
      />
    </FilterSheet>
  );
}
