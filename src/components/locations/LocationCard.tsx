import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';

import type { LocationResponse } from '../../services/api/generated/endpoints.schemas';
import { colors } from '../../theme';
import { AppText, Card, IconCircle, Row } from '../shared';

interface LocationCardProps {
  location: LocationResponse;
  onPress?: () => void;
}

export function LocationCard({ location, onPress }: LocationCardProps) {
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <IconCircle icon={Store} tone="accent" size={44} />
        <View style={styles.text}>
          <AppText variant="subheading" numberOfLines={2}>
            {location.label}
          </AppText>
          <AppText isMuted numberOfLines={2}>
            {location.address}
          </AppText>
          <AppText variant="caption" isMuted>
            {location.contactPhone}
          </AppText>
        </View>
        {onPress && <ChevronRight size={18} color={colors.textMuted} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
});
