import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Hash from 'lucide-react-native/icons/hash';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { colors, radii, spacing } from '../../theme';
import { MINUTE_MS } from '../../utils/time';
import { AppText, Card, DateTimeField, TextField } from '../shared';
import type { DeliveryFormHandle } from './formValues';

/** The fields that most deliveries leave empty. They stay collapsed until one matters. */
export function OptionalFields({ form }: { form: DeliveryFormHandle }) {
  const { control } = form;
  const now = useNow(MINUTE_MS);
  const { errors } = useFormState({ control });
  const [itemsNote, scheduledAt] = useWatch({ control, name: ['itemsNote', 'scheduledAt'] });
  const [isExpanded, setIsExpanded] = useState(false);

  const hasError = !!(errors.itemsNote ?? errors.scheduledAt ?? errors.reference);
  if (!isExpanded && (hasError || itemsNote || scheduledAt)) {
    setIsExpanded(true);
  }

  if (!isExpanded) {
    return (
      <Card onPress={() => setIsExpanded(true)} style={styles.toggle}>
        <NotebookPen size={18} color={colors.textMuted} />
        <AppText variant="bodyStrong" style={styles.toggleLabel}>
          Items note, schedule and reference
        </AppText>
        <ChevronDown size={18} color={colors.textMuted} />
      </Card>
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="itemsNote"
        label="Items note"
        placeholder="What’s in the parcel, and anything the rider should know"
        multiline
      />
      <DateTimeField
        control={control}
        name="scheduledAt"
        label="Deliver at"
        placeholder="As soon as possible"
        minimumDate={new Date(now)}
      />
      <TextField
        control={control}
        name="reference"
        label="Reference"
        placeholder="Numbered automatically"
        icon={Hash}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.input,
  },
  toggleLabel: { flex: 1 },
});
