import { z } from 'zod';

import type { DeliveryResponse } from '../../../services/api/generated/endpoints.schemas';
import { isPositiveAmount } from '../../../utils/money';
import { createTextSchema, moneySchema, optionalMoneySchema } from '../../../utils/validation';

export function createCompletionSchema(delivery: DeliveryResponse, isPinOverridden: boolean) {
  const pinSchema = z.string();
  const reasonSchema = createTextSchema(500);
  return z.object({
    recipientName: createTextSchema(120),
    codCollected: isPositiveAmount(delivery.codAmount) ? moneySchema : optionalMoneySchema,
    pin:
      delivery.requiresPin && !isPinOverridden
        ? pinSchema.length(4, 'Enter the customer’s four digits.')
        : pinSchema,
    pinOverrideReason: isPinOverridden
      ? reasonSchema.min(1, 'Say why there is no PIN.')
      : reasonSchema,
  });
}
