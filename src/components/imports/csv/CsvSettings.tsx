import Bike from 'lucide-react-native/icons/bike';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Store from 'lucide-react-native/icons/store';

import type { CsvPreview, DeliveryMode } from '../../../services/api/generated/endpoints.schemas';
import { formatQuantity, joinParts } from '../../../utils/text';
import { MODE_OPTIONS } from '../../settings/modeOptions';
import { ListRow, RowGroup } from '../../shared';
import { LAYOUT_LABELS } from './csvLabels';

export type CsvSheet = 'columns' | 'pickup' | 'mode';

const MAX_NAMED_COLUMN_COUNT = 3;

interface CsvSettingsProps {
  fileName: string;
  preview: CsvPreview;
  pickupLabel: string | undefined;
  mode: DeliveryMode;
  onPickFile: () => void;
  onOpenSheet: (sheet: CsvSheet) => void;
}

function describeColumns({ columns, fields }: CsvPreview): string {
  const usedIndexes = new Set(fields.map(entry => entry.columnIndex));
  const unusedNames = columns
    .filter((column, index) => column.sample && !usedIndexes.has(index))
    .map(column => column.name);
  if (unusedNames.length === 0) {
    return 'All matched';
  }
  const otherCount = unusedNames.length - MAX_NAMED_COLUMN_COUNT;
  const names = unusedNames.slice(0, MAX_NAMED_COLUMN_COUNT).join(', ');
  return `Not used: ${names}${otherCount > 0 ? ` and ${otherCount} more` : ''}`;
}

export function CsvSettings({
  fileName,
  preview,
  pickupLabel,
  mode,
  onPickFile,
  onOpenSheet,
}: CsvSettingsProps) {
  const rowCount = preview.rows.length;
  return (
    <RowGroup>
      <ListRow
        icon={FileSpreadsheet}
        title={fileName}
        subtitle={joinParts(
          LAYOUT_LABELS[preview.layout],
          rowCount > 0 && formatQuantity(rowCount, 'row'),
          'Change file',
        )}
        onPress={onPickFile}
      />
      <ListRow
        icon={Columns3}
        tone="neutral"
        title="Columns"
        subtitle={describeColumns(preview)}
        onPress={() => onOpenSheet('columns')}
      />
      <ListRow
        icon={Store}
        tone="neutral"
        title="Pickup"
        subtitle={pickupLabel}
        onPress={() => onOpenSheet('pickup')}
      />
      <ListRow
        icon={Bike}
        tone="neutral"
        title="Who delivers"
        subtitle={MODE_OPTIONS.find(option => option.value === mode)?.label}
        onPress={() => onOpenSheet('mode')}
      />
    </RowGroup>
  );
}
