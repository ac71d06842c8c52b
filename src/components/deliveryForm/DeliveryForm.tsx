import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useQuoteQuery } from '../../hooks/useDeliveryForm';
import { useNow } from '../../hooks/useNow';
import { useSubmit } from '../../hooks/useSubmit';
import { hasErrorCode } from '../../services/api/apiError';
import {
  ParcelSize,
  type DeliveryResponse,
  type LocationResponse,
} from '../../services/api/generated/endpoints.schemas';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { getEpochMs, MINUTE_MS } from '../../utils/time';
import { NoCourierNotice } from '../deliveries/NoCourierNotice';
import { FieldErrorText, FormScreen, MoneyField, SegmentedField } from '../shared';
import { CustomerFields } from './CustomerFields';
import { FleetFields, isHandedOff } from './FleetFields';
import {
  DELIVERY_FORM_ERRORS,
  type DeliveryFormHandle,
  type DeliveryFormValues,
} from './formValues';
import { OptionalFields } from './OptionalFields';
import { QuoteSummary } from './QuoteSummary';
import { RouteCard } from './RouteCard';

const SIZE_OPTIONS = Object.values(ParcelSize).map(size => ({ value: size, label: size }));

interface DeliveryFormProps {
  title: string;
  submitLabel: string;
  form: DeliveryFormHandle;
  locations: readonly LocationResponse[];
  onSave: (values: DeliveryFormValues) => Promise<void>;
  /** The delivery that is being edited. */
  delivery?: DeliveryResponse;
  /** Shown above the fields. */
  notice?: ReactNode;
}

function useFormQuote({ control }: DeliveryFormHandle) {
  const now = useNow(MINUTE_MS);
  const [locationId, dropOff, size, scheduledAt] = useWatch({
    control,
    name: ['locationId', 'dropOff', 'size', 'scheduledAt'],
  });
  // An edited delivery can be past its schedule, for which the server gives no quote.
  const futureScheduledAt = scheduledAt && getEpochMs(scheduledAt) > now ? scheduledAt : null;
  return useQuoteQuery(
    locationId && dropOff.lat !== undefined
      ? {
          locationId,
          dropLat: dropOff.lat,
          dropLng: dropOff.lng,
          size,
          scheduledAt: futureScheduledAt,
        }
      : null,
  );
}

export function DeliveryForm({
  form,
  locations,
  onSave,
  delivery,
  notice,
  ...screenProps
}: DeliveryFormProps) {
  const { control } = form;
  const submitForm = useSubmit(form, onSave, DELIVERY_FORM_ERRORS);
  const { dirtyFields, errors, submitCount } = useFormState({ control });
  const [mode, scheduledAt] = useWatch({ control, name: ['mode', 'scheduledAt'] });
  const quoteQuery = useFormQuote(form);

  const isForPlatform = mode === 'platform' || isHandedOff(delivery);
  const isRouteEdited =
    dirtyFields.locationId || dirtyFields.dropOff?.lat || dirtyFields.scheduledAt;
  const lacksCourier =
    isForPlatform &&
    !scheduledAt &&
    !delivery?.courierName &&
    quoteQuery.data?.hasCourierNearby === false;
  const hasFieldError = Object.keys(errors).some(name => name !== 'root');
  const isOutOfRange = hasErrorCode(quoteQuery.error, 'outside_hyperlocal_range');

  return (
    <FormScreen
      {...screenProps}
      control={control}
      onSubmit={submitForm}
      summary={
        // The field at fault can be scrolled out of view.
        submitCount > 0 && hasFieldError ? (
          <FieldErrorText message="Not saved. Check the fields marked in red." />
        ) : (
          <QuoteSummary
            query={quoteQuery}
            showsFee={isForPlatform}
            promisedEtaAt={isRouteEdited ? undefined : delivery?.etaAt}
          />
        )
      }
    >
      {notice}
      <RouteCard
        form={form}
        locations={locations}
        distanceKm={quoteQuery.data?.distanceKm}
        rangeError={isOutOfRange ? getErrorMessage(quoteQuery.error) : undefined}
      />
      <CustomerFields form={form} />
      <View style={styles.columns}>
        <View style={styles.column}>
          <SegmentedField
            control={control}
            name="size"
            label="Parcel size"
            options={SIZE_OPTIONS}
          />
        </View>
        <View style={styles.column}>
          <MoneyField
            control={control}
            name="codAmount"
            label="Cash to collect"
            placeholder="Optional"
            returnKeyType="done"
          />
        </View>
      </View>
      <FleetFields form={form} delivery={delivery} />
      {lacksCourier && <NoCourierNotice />}
      <OptionalFields form={form} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
