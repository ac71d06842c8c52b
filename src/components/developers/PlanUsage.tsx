import { useAppNavigation } from '../../navigation/hooks';
import { formatQuantity } from '../../utils/text';
import { AppText, Notice } from '../shared';

interface PlanUsageProps {
  usedCount: number;
  limit: number;
  noun: string;
}

export function PlanUsage({ usedCount, limit, noun }: PlanUsageProps) {
  const navigation = useAppNavigation();
  const usage = `${usedCount} of ${formatQuantity(limit, noun)} on your plan`;

  if (usedCount < limit) {
    return <AppText isMuted>{usage}</AppText>;
  }
  return (
    <Notice message={usage} actionLabel="Upgrade" onPress={() => navigation.navigate('Billing')} />
  );
}
