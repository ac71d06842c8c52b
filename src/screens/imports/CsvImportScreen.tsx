import { useState } from 'react';

import { CsvFileStep } from '../../components/imports/csv/CsvFileStep';
import { CSV_IMPORT_TITLE } from '../../components/imports/csv/csvLabels';
import { CsvPreviewStep } from '../../components/imports/csv/CsvPreviewStep';
import { CsvProgressStep } from '../../components/imports/csv/CsvProgressStep';
import { PickupGate } from '../../components/imports/PickupGate';
import type { CsvImportResponse } from '../../services/api/generated/endpoints.schemas';
import type { PickedFile } from '../../services/device.types';
import { useServices } from '../../services/ServicesProvider';
import { showToast } from '../../utils/toast';

export function CsvImportScreen() {
  const { documentPicker } = useServices();
  // The count gives a re-picked file a fresh preview, although its address is the same.
  const [selection, setSelection] = useState<{ file: PickedFile; pickCount: number } | null>(null);
  const [startedImport, setStartedImport] = useState<CsvImportResponse | null>(null);

  const pickFile = async () => {
    try {
      const file = await documentPicker.pickCsvFile();
      if (file) {
        setSelection({ file, pickCount: (selection?.pickCount ?? 0) + 1 });
      }
    } catch {
      showToast('Couldn’t open that file. Try another.', 'danger');
    }
  };

  if (startedImport) {
    return <CsvProgressStep started={startedImport} />;
  }
  if (!selection) {
    return <CsvFileStep onPickFile={() => void pickFile()} />;
  }
  return (
    <PickupGate title={CSV_IMPORT_TITLE}>
      {pickups => (
        <CsvPreviewStep
          key={selection.pickCount}
          file={selection.file}
          pickups={pickups}
          onPickFile={() => void pickFile()}
          onStarted={setStartedImport}
        />
      )}
    </PickupGate>
  );
}
