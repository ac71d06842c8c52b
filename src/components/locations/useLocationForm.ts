import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { LocationCreate } from '../../services/api/generated/endpoints.schemas';
import { formatPhone } from '../../utils/phone';
import { createRequiredTextSchema, phoneSchema } from '../../utils/validation';

const locationSchema = z
  .object({
    label: createRequiredTextSchema('Give this location a name.', 80),
    address: z.object(
      { address: z.string(), lat: z.number(), lng: z.number() },
      'Choose the address on the map.',
    ),
    contactPhone: phoneSchema,
  })
  .transform(({ address, ...fields }): LocationCreate => ({ ...fields, ...address }));

export function useLocationForm(location?: LocationCreate) {
  return useForm<z.input<typeof locationSchema>, unknown, LocationCreate>({
    resolver: zodResolver(locationSchema),
    defaultValues: {
      label: location?.label ?? '',
      address: location && { address: location.address, lat: location.lat, lng: location.lng },
      contactPhone: formatPhone(location?.contactPhone ?? ''),
    },
  });
}

export type LocationForm = ReturnType<typeof useLocationForm>;
