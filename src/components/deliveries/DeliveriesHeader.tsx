import { useIsFocused } from '@react-navigation/native';
import Map from 'lucide-react-native/icons/map';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/hooks';
import { countFilters, useDeliveryFiltersStore } from '../../store/deliveryFilters.store';
import { colors, radii, sizes, spacing } from '../../theme';
import { AlertsButton } from '../alerts/AlertsButton';
import { CsvImportButton } from '../imports/CsvImportButton';
import { AppText, Avatar, IconButton, Row, SearchField } from '../shared';
import { DeliveryFilterSheet } from './DeliveryFilterSheet';

export function DeliveriesHeader() {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowWindow();
  const isFocused = useIsFocused();
  const { partner } = useSession();
  const searchText = useDeliveryFiltersStore(state => state.searchText);
  const filterCount = useDeliveryFiltersStore(state => countFilters(state.filters));
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Row>
        {!isNarrow && (
          <Avatar name={partner.name} size={sizes.touchTarget} backgroundColor={colors.surface} />
        )}
        <View style={styles.titles}>
          <AppText variant="caption" color={colors.textInverse} numberOfLines={1}>
            {partner.name}
          </AppText>
          <AppText
            role="heading"
            variant="title"
            color={colors.textInverse}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            Deliveries
          </AppText>
        </View>
        <IconButton
          icon={Map}
          accessibilityLabel="Live map"
          variant="onPrimary"
          onPress={() => navigation.navigate('LiveMap')}
        />
        <AlertsButton />
      </Row>
      <Row>
        <SearchField
          placeholder="Reference or phone"
          value={searchText}
          maxLength={64}
          onChangeText={text => useDeliveryFiltersStore.setState({ searchText: text })}
          style={styles.search}
        />
        <IconButton
          icon={SlidersHorizontal}
          accessibilityLabel={filterCount > 0 ? `Filters, ${filterCount} applied` : 'Filters'}
          badgeCount={filterCount}
          onPress={() => setIsFilterSheetOpen(true)}
        />
        <CsvImportButton />
      </Row>
      {isFilterSheetOpen && <DeliveryFilterSheet onClose={() => setIsFilterSheetOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.primary,
  },
  titles: { flex: 1, paddingLeft: spacing.xs },
  search: { flex: 1, borderWidth: 0 },
});
