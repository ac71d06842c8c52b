import { useSession } from '../../hooks/useSession';
import { formatMoney, isPositiveAmount } from '../../utils/money';
import { Chip } from '../shared';

export function ShortfallChip({ amount }: { amount: string }) {
  const { partner } = useSession();
  return isPositiveAmount(amount) ? (
    <Chip tone="danger" label={`${formatMoney(amount, partner.currency)} short`} />
  ) : null;
}
