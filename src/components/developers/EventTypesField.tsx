import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import type { DeliveryEventType } from '../../services/api/generated/endpoints.schemas';
import { colors, sizes, spacing } from '../../theme';
import { AppText, FieldErrorText, FieldFrame, RowGroup, Touchable } from '../shared';
import { EVENT_DESCRIPTIONS, EVENT_TYPES } from './developerLabels';

interface EventTypesFieldProps {
  value: DeliveryEventType[];
  onChange: (events: DeliveryEventType[]) => void;
  errorMessage?: string;
}

interface CheckboxRowProps {
  title: string;
  subtitle?: string;
  isChecked: boolean;
  onPress: () => void;
}

function CheckboxRow({ title, subtitle, isChecked, onPress }: CheckboxRowProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={isChecked}
      onPress={onPress}
      pressedScale={0.985}
      style={styles.row}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Check size={16} strokeWidth={3} color={colors.textInverse} />}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="caption" isMuted>
            {subtitle}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function EventTypesField({ value, onChange, errorMessage }: EventTypesFieldProps) {
  const hasAllEvents = value.length === EVENT_TYPES.length;
  const toggleEvent = (event: DeliveryEventType) =>
    onChange(value.includes(event) ? value.filter(other => other !== event) : [...value, event]);

  return (
    <FieldFrame label="Events">
      {/* Below this long list, the error would be off screen. */}
      {!!errorMessage && <FieldErrorText message={errorMessage} />}
      <RowGroup>
        <CheckboxRow
          title="All events"
          isChecked={hasAllEvents}
          onPress={() => onChange(hasAllEvents ? [] : EVENT_TYPES)}
        />
        {EVENT_TYPES.map(event => (
          <CheckboxRow
            key={event}
            title={event}
            subtitle={EVENT_DESCRIPTIONS[event]}
            isChecked={value.includes(event)}
            onPress={() => toggleEvent(event)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.textDisabled,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  text: { flex: 1 },
});
