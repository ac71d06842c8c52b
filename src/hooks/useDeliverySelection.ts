import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { DeliveryResponse } from '../services/api/generated/endpoints.schemas';
import { useSelectionHintStore } from '../store/selectionHint.store';
import { useTabBarStore } from '../store/tabBar.store';

/** The selected ones among `deliveries`. A delivery that leaves the list leaves the selection. */
export function useDeliverySelection(deliveries: DeliveryResponse[]) {
  const [selectedIds, setSelectedIds] = useState<readonly string[]>([]);
  const selectedDeliveries = deliveries.filter(delivery => selectedIds.includes(delivery.id));
  const isSelecting = selectedDeliveries.length > 0;

  const clearSelection = useCallback(() => setSelectedIds([]), []);
  const toggleSelection = useCallback(
    (deliveryId: string) =>
      setSelectedIds(ids =>
        ids.includes(deliveryId) ? ids.filter(id => id !== deliveryId) : [...ids, deliveryId],
      ),
    [],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return;
      }
      useTabBarStore.setState({ isHidden: true });
      const handleBackPress = () => {
        clearSelection();
        return true;
      };
      const backSubscription =
        Platform.OS === 'android'
          ? BackHandler.addEventListener('hardwareBackPress', handleBackPress)
          : null;
      return () => {
        backSubscription?.remove();
        useTabBarStore.setState({ isHidden: false });
        // Removing the hint any earlier would shift the cards while they are being selected.
        useSelectionHintStore.setState({ hasUsedSelection: true });
        clearSelection();
      };
    }, [isSelecting, clearSelection]),
  );

  return { selectedIds, selectedDeliveries, isSelecting, toggleSelection, clearSelection };
}
