import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useResolveOrderImportMutation } from '../../hooks/useOrderImports';
import { useAppNavigation } from '../../navigation/hooks';
import type {
  LocationResponse,
  OrderImportResponse,
} from '../../services/api/generated/endpoints.schemas';
import { showToast } from '../../utils/toast';
import { optionalMoneySchema } from '../../utils/validation';
import { Notice } from '../shared';
import { DeliveryForm } from './DeliveryForm';
import {
  deliveryFormSchema,
  dropUnknownLocation,
  getOrderValues,
  toDeliveryCreate,
  type DeliveryFormValues,
} from './formValues';

/** When the order's cash could not be used, an empty field must not pass for "no cash". */
const requiredCashSchema = deliveryFormSchema.extend({
  codAmount: optionalMoneySchema.refine(amount => amount !== '', 'Enter an amount, or 0.'),
});

interface OrderFormProps {
  title: string;
  locations: readonly LocationResponse[];
  order: OrderImportResponse;
}

/** Turns an order from the review queue into a delivery. */
export function OrderForm({ title, locations, order }: OrderFormProps) {
  const navigation = useAppNavigation();
  const resolveMutation = useResolveOrderImportMutation(order.id);
  const hasCashIssue = order.issues.some(issue => issue.field === 'codAmount');
  const form = useForm({
    resolver: zodResolver(hasCashIssue ? requiredCashSchema : deliveryFormSchema),
    defaultValues: dropUnknownLocation(getOrderValues(order), locations),
  });

  const saveDelivery = async (values: DeliveryFormValues) => {
    const delivery = await resolveMutation.mutateAsync(toDeliveryCreate(values));
    showToast(`Delivery ${delivery.reference} created`);
    navigation.goBack();
  };

  return (
    <DeliveryForm
      title={title}
      submitLabel="Create delivery"
      form={form}
      locations={locations}
      onSave={saveDelivery}
      notice={
        order.issues.length > 0 && (
          <Notice
            tone="warning"
            title={`Order from ${order.sourceName}`}
            message={order.issues.map(issue => issue.message).join('\n')}
          />
        )
      }
    />
  );
}
