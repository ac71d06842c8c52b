import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import { colors, spacing } from '../../theme';
import { formatPhone } from '../../utils/phone';
import { AppText, Card, Row } from '../shared';
import { LocationMap } from './LocationMap';

interface LocationCardProps {
  location: LocationResponse;
  onPress?: () => void;
}

export function LocationCard({ location, onPress }: LocationCardProps) {
  return (
    <Card onPress={onPress} style={styles.card}>
      <LocationMap {...location} />
      <Row gap="md">
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {location.label}
          </AppText>
          <AppText isMuted numberOfLines={2}>
            {location.address}
          </AppText>
          <AppText variant="caption" isMuted>
            {formatPhone(location.contactPhone)}
          </AppText>
        </View>
        {onPress && <ChevronRight size={18} color={colors.textMuted} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
