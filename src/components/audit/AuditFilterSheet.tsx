import User from 'lucide-react-native/icons/user';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAuditActorsQuery } from '../../hooks/useAudit';
import { radii, sizes } from '../../theme';
import {
  Button,
  DateRangeInput,
  isRangeReversed,
  QueryView,
  Row,
  SelectField,
  Sheet,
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
    <Sheet
      title="Filter audit log"
      onClose={onClose}
      footer={
        <Row>
          <Button
            label="Reset"
            variant="neutral"
            onPress={() => onApply(EMPTY_AUDIT_FILTERS)}
            style={styles.reset}
          />
          <Button
            label="Show entries"
            isDisabled={isRangeReversed(range)}
            onPress={() => onApply(form.getValues())}
            style={styles.apply}
          />
        </Row>
      }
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
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reset: { flex: 1 },
  apply: { flex: 2 },
});
