import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { useTimeZone } from '../../../hooks/useSession';
import type {
  DeliveryDetail,
  DeliveryStatus,
  StatusEventResponse,
} from '../../../services/api/generated/endpoints.schemas';
import { isActiveDelivery } from '../../../services/query/deliveryFeed';
import { colors, radii, spacing, tones } from '../../../theme';
import { STATUS_APPEARANCES } from '../../../utils/deliveryLabels';
import { formatShortDateTime } from '../../../utils/time';
import { AppText } from '../../shared';

const MILESTONES: DeliveryStatus[] = [
  'created',
  'assigned',
  'picked_up',
  'in_transit',
  'delivered',
];
const NODE_SIZE = 20;

interface TimelineStep {
  label: string;
  state: 'done' | 'current' | 'upcoming' | 'stopped';
  at?: string;
}

function getEventLabel({ status, assigneeName }: StatusEventResponse, index: number): string {
  if (status === 'created' && index > 0) {
    return 'Back in the queue';
  }
  return status === 'assigned' && assigneeName
    ? `Assigned to ${assigneeName}`
    : STATUS_APPEARANCES[status].label;
}

function buildSteps(delivery: DeliveryDetail): TimelineStep[] {
  const { statusEvents, status } = delivery;
  const isActive = isActiveDelivery(delivery);
  const finishedState = status === 'delivered' ? 'done' : 'stopped';
  const lastState = isActive ? 'current' : finishedState;
  const pastSteps = statusEvents.map((event, index): TimelineStep => ({
    label: getEventLabel(event, index),
    state: index === statusEvents.length - 1 && event.status === status ? lastState : 'done',
    at: event.at,
  }));
  const upcomingSteps = MILESTONES.slice(MILESTONES.indexOf(status) + 1).map(
    (milestone): TimelineStep => ({
      label: STATUS_APPEARANCES[milestone].label,
      state: 'upcoming',
    }),
  );
  return isActive ? [...pastSteps, ...upcomingSteps] : pastSteps;
}

export function StatusTimeline({ delivery }: { delivery: DeliveryDetail }) {
  const timeZone = useTimeZone();
  const steps = buildSteps(delivery);

  return (
    <View role="list" aria-label="Timeline">
      {steps.map(({ label, state, at }, index) => {
        const nextStep = steps[index + 1];
        return (
          <View key={index} role="listitem" style={styles.step}>
            <View style={styles.rail}>
              <View style={[styles.node, styles[state]]}>
                {state === 'done' && <Check size={12} strokeWidth={3} color={colors.textInverse} />}
                {state === 'stopped' && <X size={12} strokeWidth={3} color={colors.textInverse} />}
              </View>
              {nextStep && (
                <View style={[styles.connector, nextStep.state !== 'upcoming' && styles.done]} />
              )}
            </View>
            <AppText
              variant={state === 'upcoming' ? 'body' : 'bodyStrong'}
              isMuted={state === 'upcoming'}
              style={[styles.label, nextStep && styles.spacedLabel]}
            >
              {label}
            </AppText>
            {!!at && (
              <AppText variant="caption" isMuted style={styles.time}>
                {formatShortDateTime(at, timeZone)}
              </AppText>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  done: { backgroundColor: colors.primary },
  current: { borderWidth: 5, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.border },
  stopped: { backgroundColor: tones.danger.foreground },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  label: { flex: 1 },
  spacedLabel: { paddingBottom: 14 },
  time: { paddingTop: 2 },
});
