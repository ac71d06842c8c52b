import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet, View } from 'react-native';

import { useSession } from '../../hooks/useSession';
import type { AuditEntryResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, radii, spacing, tones, type Tone } from '../../theme';
import { formatDateTime } from '../../utils/time';
import { AppText, Button, DetailRow, Row, RowGroup, SectionTitle, Sheet } from '../shared';
import { getActionTitle, getTargetLabel } from './auditActions';
import { listFieldChanges, type FieldChange } from './auditChanges';

interface AuditEntrySheetProps {
  entry: AuditEntryResponse;
  onOpenDelivery?: () => void;
  onClose: () => void;
}

function ValueBox({ caption, value, tone }: { caption: string; value: string | null; tone: Tone }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.valueBox, { backgroundColor: background }]}>
      <AppText variant="caption" color={foreground}>
        {caption}
      </AppText>
      <AppText selectable variant={value ? 'bodyStrong' : 'body'} color={foreground}>
        {value ?? 'None'}
      </AppText>
    </View>
  );
}

function ChangeRow({ label, before, after }: FieldChange) {
  return (
    <View style={styles.change}>
      <AppText isMuted>{label}</AppText>
      <Row>
        <ValueBox caption="Before" value={before} tone="neutral" />
        <ArrowRight size={16} color={colors.textMuted} />
        <ValueBox caption="After" value={after} tone="info" />
      </Row>
    </View>
  );
}

export function AuditEntrySheet({ entry, onOpenDelivery, onClose }: AuditEntrySheetProps) {
  const { partner } = useSession();
  const changes = listFieldChanges(entry, partner);
  const isEdit = !!entry.before && !!entry.after;

  return (
    <Sheet
      title={getActionTitle(entry)}
      message={getTargetLabel(entry) ?? undefined}
      onClose={onClose}
      footer={
        onOpenDelivery && (
          <Button label="Open delivery" variant="secondary" onPress={onOpenDelivery} />
        )
      }
    >
      <RowGroup>
        <DetailRow label="Who" value={entry.actor} />
        <DetailRow label="When" value={formatDateTime(entry.at, partner.timeZone)} />
      </RowGroup>
      {changes.length > 0 && (
        <>
          <SectionTitle title={isEdit ? 'What changed' : 'Details'} />
          <RowGroup>
            {changes.map(change =>
              isEdit ? (
                <ChangeRow key={change.label} {...change} />
              ) : (
                <DetailRow
                  key={change.label}
                  label={change.label}
                  value={change.after ?? change.before}
                />
              ),
            )}
          </RowGroup>
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  change: { gap: spacing.sm, paddingVertical: spacing.md },
  valueBox: {
    flex: 1,
    alignSelf: 'stretch',
    padding: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
});
