import { useOrderImportSummaryQuery } from '../../hooks/useOrderImports';
import { useAppNavigation } from '../../navigation/hooks';
import { formatQuantity } from '../../utils/text';
import { Notice } from '../shared';

export function ReviewQueueBanner() {
  const navigation = useAppNavigation();
  const { data: summary } = useOrderImportSummaryQuery();
  const orderCount = summary?.needsReviewCount ?? 0;
  if (orderCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`${formatQuantity(orderCount, 'order needs', 'orders need')} attention`}
      actionLabel="Review"
      onPress={() => navigation.navigate('ReviewQueue')}
    />
  );
}
