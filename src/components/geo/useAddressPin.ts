import { useState } from 'react';

import { useAddressAtPointQuery } from '../../hooks/useGeo';
import type { AddressResult, Precision } from '../../services/api/generated/endpoints.schemas';
import type { Coordinates } from '../../services/map.types';

interface PinState {
  center: Coordinates | undefined;
  /** How exactly `center` is known. Null until a search result or a gesture has set it. */
  precision: Precision | null;
  wasMoved: boolean;
  /** The text that the user chose or typed. Null follows the address under the pin. */
  chosenAddress: string | null;
}

export type AddressPin = ReturnType<typeof useAddressPin>;

/** Whether `searchText` has a house number and the result is only its street or area. */
function hasUnknownNumber(searchText: string, result: AddressResult): boolean {
  const resultNumbers: string[] = result.address.match(/\d+/g) ?? [];
  return (
    result.precision !== 'address' &&
    result.source !== 'coordinates' &&
    (searchText.match(/\d+/g) ?? []).some(number => !resultNumbers.includes(number))
  );
}

export function useAddressPin(initialAddress = '', initialPoint?: Coordinates) {
  const [state, setState] = useState<PinState>({
    center: initialPoint,
    precision: initialPoint ? 'address' : null,
    wasMoved: false,
    chosenAddress: initialAddress || null,
  });
  const lookup = useAddressAtPointQuery(state.wasMoved && state.center ? state.center : null);
  const nearestAddress = lookup.data ?? null;
  const address = state.chosenAddress ?? nearestAddress ?? '';

  return {
    center: state.center,
    precision: state.precision,
    address,
    isLookingUp: lookup.isFetching,
    /** The address under the pin, when it is not the one in the field. */
    suggestedAddress:
      nearestAddress && !address.startsWith(nearestAddress.split(',')[0]) ? nearestAddress : null,

    setAddress: (chosenAddress: string) => setState(current => ({ ...current, chosenAddress })),

    movePin: (center: Coordinates) =>
      setState(current => ({ ...current, center, precision: 'address', wasMoved: true })),

    selectResult: (result: AddressResult, searchText: string) => {
      const resultAddress = result.precision === 'address' ? result.address : null;
      // An order's own text can hold an apartment or directions, which the result lacks.
      const keepsSearchText = searchText === initialAddress || hasUnknownNumber(searchText, result);
      setState({
        center: { lat: result.lat, lng: result.lng },
        precision: result.precision,
        wasMoved: false,
        chosenAddress: keepsSearchText ? searchText : resultAddress,
      });
    },

    /** Keeps an address that search does not know, and asks for its pin. */
    startManualPin: (chosenAddress: string | null) =>
      setState(current => ({ ...current, precision: null, wasMoved: false, chosenAddress })),
  };
}
