import Building2 from 'lucide-react-native/icons/building-2';
import History from 'lucide-react-native/icons/history';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import Move from 'lucide-react-native/icons/move';
import Signpost from 'lucide-react-native/icons/signpost';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useAddressSearchQuery } from '../../hooks/useGeo';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AddressResult } from '../../services/api/generated/endpoints.schemas';
import type { Coordinates } from '../../services/map.types';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { formatDistance, joinParts } from '../../utils/text';
import { AppText, Card, Divider, ListRow, Notice, Row, Skeleton } from '../shared';

const PRECISION_ICONS = { address: MapPin, street: Signpost, area: Building2 };
const SOURCE_ICONS = { pin: History, coordinates: LocateFixed, gazetteer: undefined };
const PRECISION_LABELS = { address: undefined, street: 'Street', area: 'Area' };

interface AddressResultsProps {
  searchText: string;
  near: Coordinates | undefined;
  onSelect: (result: AddressResult) => void;
  onManualPin: () => void;
}

export function isLink(text: string): boolean {
  return text.includes('://');
}

function ResultRow({ result, onPress }: { result: AddressResult; onPress: () => void }) {
  const kindLabel = {
    pin: 'Used before',
    coordinates: undefined,
    gazetteer: PRECISION_LABELS[result.precision],
  }[result.source];

  return (
    <ListRow
      title={result.title}
      subtitle={joinParts(kindLabel, result.subtitle)}
      icon={SOURCE_ICONS[result.source] ?? PRECISION_ICONS[result.precision]}
      tone={result.precision === 'address' ? 'success' : 'neutral'}
      trailing={
        result.distanceKm === null ? null : (
          <AppText variant="caption" isMuted>
            {formatDistance(result.distanceKm)}
          </AppText>
        )
      }
      onPress={onPress}
    />
  );
}

function ResultsSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Searching">
      {[160, 120, 140].map(width => (
        <Row key={width} gap="md" style={styles.message}>
          <Skeleton width={40} height={40} radius={20} />
          <Skeleton width={width} />
        </Row>
      ))}
    </View>
  );
}

function ResultRows({ searchText, near, onSelect }: Omit<AddressResultsProps, 'onManualPin'>) {
  const isOnline = useIsOnline();
  const query = useAddressSearchQuery(useDebouncedValue(searchText, 200), near);

  if (!isOnline || query.error) {
    return (
      <View style={styles.message}>
        {isOnline ? (
          <Notice
            tone="danger"
            message={getErrorMessage(query.error)}
            actionLabel="Retry"
            onPress={() => void query.refetch()}
          />
        ) : (
          <Notice tone="neutral" message="You’re offline. Search needs a connection." />
        )}
      </View>
    );
  }
  if (!query.data) {
    return <ResultsSkeleton />;
  }
  if (query.data.length === 0) {
    return (
      <AppText isMuted style={styles.message}>
        {isLink(searchText)
          ? 'This link has no coordinates. Open it, then copy the coordinates or the full address.'
          : 'No address matches. Check the spelling, or set the pin yourself.'}
      </AppText>
    );
  }
  return query.data.map(result => (
    <ResultRow
      key={`${result.address} ${result.lat} ${result.lng}`}
      result={result}
      onPress={() => onSelect(result)}
    />
  ));
}

export function AddressResults({ onManualPin, ...rowProps }: AddressResultsProps) {
  return (
    <Card style={styles.card}>
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
        <ResultRows {...rowProps} />
      </ScrollView>
      <Divider />
      <ListRow title="Set the pin on the map" icon={Move} onPress={onManualPin} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, gap: 0, marginHorizontal: spacing.lg, paddingVertical: spacing.xs },
  scroller: { flexGrow: 0 },
  message: { paddingVertical: spacing.md },
});
