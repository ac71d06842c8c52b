import type { CsvPreview } from '../../../services/api/generated/endpoints.schemas';
import { getErrorMessage } from '../../../utils/errorMessages';
import { formatQuantity } from '../../../utils/text';
import { AppText, Button, Notice } from '../../shared';
import { hasOpenQuestion } from './CsvFormatQuestions';
import { getFileErrorMessage } from './csvLabels';

const IMPORT_ERROR_MESSAGES = {
  offline: 'The connection dropped. Import again: no order will be created twice.',
};

interface CsvImportFooterProps {
  preview: CsvPreview;
  isBusy: boolean;
  error: unknown;
  onMatchColumns: () => void;
  onImport: () => void;
}

export function hasMissingColumn({ fields }: CsvPreview): boolean {
  return fields.some(entry => entry.isRequired && entry.columnIndex === null);
}

function getHint(preview: CsvPreview, reviewCount: number): string | null {
  if (hasOpenQuestion(preview)) {
    return 'Choose an answer at the top to continue.';
  }
  return reviewCount > 0
    ? `${formatQuantity(reviewCount, 'order')} will wait in Needs attention.`
    : null;
}

export function CsvImportFooter({
  preview,
  isBusy,
  error,
  onMatchColumns,
  onImport,
}: CsvImportFooterProps) {
  if (hasMissingColumn(preview)) {
    return <Button label="Match columns" isLoading={isBusy} onPress={onMatchColumns} />;
  }
  const reviewCount = preview.rows.filter(row => row.result === 'needs_review').length;
  const orderCount = reviewCount + preview.rows.filter(row => row.result === 'ready').length;
  const hint = getHint(preview, reviewCount);

  return (
    <>
      {!!error && (
        <Notice
          tone="danger"
          message={getFileErrorMessage(error) ?? getErrorMessage(error, IMPORT_ERROR_MESSAGES)}
        />
      )}
      {!error && !!hint && (
        <AppText variant="caption" isMuted align="center">
          {hint}
        </AppText>
      )}
      <Button
        label={
          orderCount > 0 ? `Import ${formatQuantity(orderCount, 'order')}` : 'Nothing new to import'
        }
        requiresNetwork
        isDisabled={orderCount === 0 || hasOpenQuestion(preview)}
        isLoading={isBusy}
        onPress={onImport}
      />
    </>
  );
}
