import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapConfigQuery } from '../../hooks/useGeo';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import type { Coordinates, MapMarker } from '../../services/map.types';
import { useServices } from '../../services/ServicesProvider';
import { colors, shadows, spacing } from '../../theme';
import { IconButton, Row, SearchField } from '../shared';
import { AddressPanel } from './AddressPanel';
import { AddressResults, isLink } from './AddressResults';
import { CenterPin } from './CenterPin';
import { useAddressPin } from './useAddressPin';

/** The map ends behind the panel. A constant inset keeps the pin still when the panel resizes. */
const MAP_BOTTOM_INSET = 140;
/** Long enough for a pasted map link. */
const MAX_SEARCH_LENGTH = 2000;
const CONFIRM_LABELS = { pickup: 'Confirm pickup', dropOff: 'Confirm drop-off' };

export interface PinnedAddress extends Coordinates {
  address: string;
}

interface AddressPickerProps {
  kind: 'pickup' | 'dropOff';
  /** An address without coordinates is searched for at once. */
  initialValue?: Partial<PinnedAddress>;
  /** Shown on the map, and used to rank search results by distance. */
  pickup?: Coordinates;
  onConfirm: (value: PinnedAddress) => void;
  onClose: () => void;
}

function getPoint({ lat, lng }: Partial<Coordinates> = {}): Coordinates | undefined {
  return lat === undefined || lng === undefined ? undefined : { lat, lng };
}

/** A full-screen map with a fixed center pin. Mount it to open it. */
export function AddressPicker({
  kind,
  initialValue,
  pickup,
  onConfirm,
  onClose,
}: AddressPickerProps) {
  const { MapView } = useServices();
  const insets = useSafeAreaInsets();
  const mapConfig = useMapConfigQuery().data;
  const initialPoint = getPoint(initialValue);
  const pickupPoint = getPoint(pickup);
  const pin = useAddressPin(initialValue?.address, initialPoint);
  const [searchInput, setSearchInput] = useState(initialPoint ? '' : (initialValue?.address ?? ''));
  const [panelHeight, setPanelHeight] = useState(MAP_BOTTOM_INSET);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();

  const searchText = searchInput.trim();
  // Above the search field's keyboard, the panel would cover the pin.
  const showsPanel = !searchText && !(isSearchFocused && isKeyboardVisible);
  // The pickup's marker would sit under the pin until the map has moved.
  const markers: MapMarker[] =
    pickupPoint && pin.center
      ? [{ id: 'pickup', kind: 'pickup', accessibilityLabel: 'Pickup', ...pickupPoint }]
      : [];

  const closeSearch = () => {
    setSearchInput('');
    Keyboard.dismiss();
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label="Choose an address"
      onRequestClose={searchText ? closeSearch : onClose}
    >
      <View style={styles.root}>
        <View style={styles.mapArea}>
          <MapView
            accessibilityLabel="Map. Move it to place the pin."
            tileSource={mapConfig}
            center={pin.center ?? pickupPoint ?? mapConfig?.center}
            markers={markers}
            edgePadding={{ bottom: panelHeight - MAP_BOTTOM_INSET }}
            onCenterChange={center => {
              pin.movePin(center);
              Keyboard.dismiss();
            }}
            style={StyleSheet.absoluteFill}
          />
          <CenterPin kind={kind} />
        </View>

        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.overlay, !!searchText && styles.searching, { paddingTop: insets.top }]}
        >
          <Row gap="md" style={styles.searchBar}>
            <IconButton icon={ArrowLeft} accessibilityLabel="Close map" onPress={onClose} />
            <SearchField
              placeholder="Search address"
              role="searchbox"
              value={searchInput}
              onChangeText={setSearchInput}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
              autoFocus={!initialValue?.address}
              maxLength={MAX_SEARCH_LENGTH}
              style={styles.searchField}
            />
          </Row>
          {!!searchText && (
            <View style={[styles.results, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
              <AddressResults
                searchText={searchText}
                near={pickupPoint}
                onSelect={result => {
                  pin.selectResult(result, searchText);
                  closeSearch();
                }}
                onManualPin={() => {
                  pin.startManualPin(isLink(searchText) ? null : searchText);
                  closeSearch();
                }}
              />
            </View>
          )}
          {showsPanel && (
            <AddressPanel
              pin={pin}
              confirmLabel={CONFIRM_LABELS[kind]}
              onConfirm={() =>
                pin.center && onConfirm({ ...pin.center, address: pin.address.trim() })
              }
              onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
            />
          )}
        </KeyboardAvoidingView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
  mapArea: { position: 'absolute', top: 0, right: 0, bottom: MAP_BOTTOM_INSET, left: 0 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  searching: { backgroundColor: colors.background, pointerEvents: 'auto' },
  searchBar: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  searchField: { flex: 1, boxShadow: shadows.control },
  results: { flexShrink: 1, paddingTop: spacing.xs },
});
