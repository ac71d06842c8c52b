import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileUp from 'lucide-react-native/icons/file-up';

import { useCsvProgressQuery } from '../../../hooks/useCsvImport';
import { useAppNavigation } from '../../../navigation/hooks';
import type { CsvImportResponse } from '../../../services/api/generated/endpoints.schemas';
import { tones } from '../../../theme';
import { formatCount, formatQuantity } from '../../../utils/text';
import {
  Button,
  DetailRow,
  EmptyState,
  ProgressBar,
  RowGroup,
  ScrollScreen,
  StaleNotice,
  TopBar,
} from '../../shared';
import { CSV_IMPORT_TITLE } from './csvLabels';

export function CsvProgressStep({ started }: { started: CsvImportResponse }) {
  const navigation = useAppNavigation();
  const query = useCsvProgressQuery(started);
  const { fileName, orderCount, pendingCount, importedCount, needsReviewCount, ...otherCounts } =
    query.data;
  const isComplete = pendingCount === 0;
  const hasOrdersToFix = isComplete && needsReviewCount > 0;
  const checkedCount = orderCount - pendingCount;

  return (
    <ScrollScreen
      header={<TopBar title={CSV_IMPORT_TITLE} />}
      footer={
        <>
          {hasOrdersToFix && (
            <Button
              label={`Fix ${formatQuantity(needsReviewCount, 'order')}`}
              onPress={() => navigation.replace('ReviewQueue')}
            />
          )}
          <Button
            label="Go to deliveries"
            variant={isComplete && !hasOrdersToFix ? 'primary' : 'secondary'}
            onPress={() => navigation.popTo('Tabs', { screen: 'Deliveries' })}
          />
        </>
      }
    >
      <StaleNotice query={query} />
      {isComplete ? (
        <EmptyState
          icon={CircleCheck}
          tone={importedCount > 0 ? 'success' : 'neutral'}
          title={`${formatQuantity(importedCount, 'delivery', 'deliveries')} created`}
          message={`We’ve been through all of ${fileName}.`}
        />
      ) : (
        <EmptyState
          icon={FileUp}
          title={`Importing ${formatCount(checkedCount)} of ${formatCount(orderCount)}`}
          message="It carries on if you leave this screen."
        >
          <ProgressBar ratio={checkedCount / orderCount} accessibilityLabel="Import progress" />
        </EmptyState>
      )}
      <RowGroup>
        <DetailRow label="Deliveries created" value={formatCount(importedCount)} />
        <DetailRow
          label="Need attention"
          value={formatCount(needsReviewCount)}
          valueColor={needsReviewCount > 0 ? tones.warning.foreground : undefined}
        />
        <DetailRow label="Already imported" value={formatCount(otherCounts.duplicateCount)} />
        <DetailRow label="Skipped" value={formatCount(otherCounts.skippedCount)} />
      </RowGroup>
    </ScrollScreen>
  );
}
