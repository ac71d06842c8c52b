import type { DeliveryResponse } from '../services/api/generated/endpoints.schemas';
import { formatCents, formatMoney, parseCents } from './money';

/** Writes "$4.99 short" or "$1.00 over", and returns null when the amounts match or one is missing. */
export function formatCashDifference(
  { codAmount, currency }: DeliveryResponse,
  collectedAmount: string | null,
): string | null {
  if (codAmount === null || collectedAmount === null) {
    return null;
  }
  const shortfallCents = parseCents(codAmount) - parseCents(collectedAmount);
  if (shortfallCents === 0n) {
    return null;
  }
  const isShort = shortfallCents > 0n;
  return `${formatMoney(formatCents(isShort ? shortfallCents : -shortfallCents), currency)} ${isShort ? 'short' : 'over'}`;
}
