import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';

import {
  useCsvPreviewQuery,
  useImportCsvMutation,
  type CsvOptions,
} from '../../../hooks/useCsvImport';
import { useSession } from '../../../hooks/useSession';
import {
  RowResult,
  type CsvImportResponse,
  type CsvPreview,
} from '../../../services/api/generated/endpoints.schemas';
import type { PickedFile } from '../../../services/device.types';
import { formatCount, formatQuantity } from '../../../utils/text';
import { MODE_OPTIONS } from '../../settings/modeOptions';
import {
  Button,
  EmptyState,
  Notice,
  OptionSheet,
  PillGroup,
  QueryList,
  Screen,
  ScrollScreen,
  TopBar,
  type Option,
} from '../../shared';
import type { PickupChoices } from '../PickupGate';
import { ColumnMappingSheet } from './ColumnMappingSheet';
import { CsvFormatQuestions } from './CsvFormatQuestions';
import { CsvImportFooter, hasMissingColumn } from './CsvImportFooter';
import { CSV_IMPORT_TITLE, getFileErrorMessage, RESULT_APPEARANCES } from './csvLabels';
import { CsvRowCard } from './CsvRowCard';
import { CsvSettings, type CsvSheet } from './CsvSettings';

type RowFilter = RowResult | 'all';

interface CsvPreviewStepProps {
  file: PickedFile;
  pickups: PickupChoices;
  onPickFile: () => void;
  onStarted: (started: CsvImportResponse) => void;
}

function createFilterOptions(rows: CsvPreview['rows']): Option<RowFilter>[] {
  const resultOptions = Object.values(RowResult).flatMap(result => {
    const rowCount = rows.filter(row => row.result === result).length;
    const label = `${RESULT_APPEARANCES[result].label} ${formatCount(rowCount)}`;
    return rowCount > 0 ? [{ value: result, label }] : [];
  });
  return [{ value: 'all', label: 'All' }, ...resultOptions];
}

function NoRowsState({ preview }: { preview: CsvPreview }) {
  return hasMissingColumn(preview) ? (
    <EmptyState
      icon={Columns3}
      tone="warning"
      title="Which column is which?"
      message="Show us where the name, the phone and the address are."
    />
  ) : (
    <EmptyState
      icon={FileX}
      tone="neutral"
      title="No orders in this file"
      message="Add one order in each row under the column names, and choose it again."
    />
  );
}

export function CsvPreviewStep({ file, pickups, onPickFile, onStarted }: CsvPreviewStepProps) {
  const { partner } = useSession();
  const [options, setOptions] = useState<CsvOptions>({ locationId: pickups.defaultId });
  const [mode, setMode] = useState(partner.defaultMode);
  const [chosenFilter, setChosenFilter] = useState<RowFilter>('all');
  const [openSheet, setOpenSheet] = useState<CsvSheet | null>(null);
  const query = useCsvPreviewQuery(file, options);
  const importMutation = useImportCsvMutation(file);
  const preview = query.data;
  const header = <TopBar title={CSV_IMPORT_TITLE} />;

  const fileErrorMessage = getFileErrorMessage(query.error);
  if (fileErrorMessage) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="Can’t import this file"
          message={fileErrorMessage}
        >
          <Button label="Choose another file" onPress={onPickFile} />
        </EmptyState>
      </ScrollScreen>
    );
  }

  const rows = preview?.rows ?? [];
  const filter = rows.some(row => row.result === chosenFilter) ? chosenFilter : 'all';
  const changeOptions = (changes: Partial<CsvOptions>) => setOptions({ ...options, ...changes });
  const closeSheet = () => setOpenSheet(null);

  const footer = preview && (
    <CsvImportFooter
      preview={preview}
      isBusy={query.isFetching || importMutation.isPending}
      error={importMutation.error}
      onMatchColumns={() => setOpenSheet('columns')}
      onImport={() => importMutation.mutate({ ...options, mode }, { onSuccess: onStarted })}
    />
  );
  const listHeader = preview && (
    <>
      <CsvFormatQuestions preview={preview} options={options} onChange={changeOptions} />
      <CsvSettings
        fileName={file.name}
        preview={preview}
        pickupLabel={pickups.options.find(option => option.value === options.locationId)?.label}
        mode={mode}
        onPickFile={onPickFile}
        onOpenSheet={setOpenSheet}
      />
      {preview.uncheckedAddressCount > 0 && (
        <Notice
          message={`We’ll look up ${formatQuantity(preview.uncheckedAddressCount, 'more address', 'more addresses')} during the import. Any that we can’t find will wait for a pin.`}
        />
      )}
      {rows.length > 0 && (
        <PillGroup
          accessibilityLabel="Rows"
          options={createFilterOptions(rows)}
          value={filter}
          onChange={setChosenFilter}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <QueryList
        query={query}
        items={rows.filter(row => filter === 'all' || row.result === filter)}
        keyExtractor={row => String(row.rowNumber)}
        renderItem={({ item }) => <CsvRowCard row={item} />}
        header={listHeader}
        emptyState={preview && <NoRowsState preview={preview} />}
      />
      {openSheet === 'columns' && preview && (
        <ColumnMappingSheet
          preview={preview}
          onApply={mapping => changeOptions({ mapping })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'pickup' && (
        <OptionSheet
          title="Pickup"
          options={pickups.options}
          value={options.locationId}
          onChange={locationId => changeOptions({ locationId })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'mode' && (
        <OptionSheet
          title="Who delivers"
          message="A row that names its own mode keeps it."
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
