import { useState } from 'react';
import { View } from 'react-native';

import type { ColumnMapping } from '../../../hooks/useCsvImport';
import type { CsvField, CsvPreview } from '../../../services/api/generated/endpoints.schemas';
import { joinParts } from '../../../utils/text';
import { Button, Chip, ListRow, OptionSheet, Sheet } from '../../shared';
import { FIELD_LABELS } from './csvLabels';

const NO_COLUMN = 'none';

interface ColumnMappingSheetProps {
  preview: CsvPreview;
  onApply: (mapping: ColumnMapping) => void;
  onClose: () => void;
}

function getMapping({ fields }: CsvPreview): ColumnMapping {
  return Object.fromEntries(
    fields.flatMap(({ field, columnIndex }) =>
      columnIndex === null ? [] : [[field, columnIndex]],
    ),
  );
}

/** A column fills one field, so it leaves the field that had it before. */
function assignColumn(mapping: ColumnMapping, field: CsvField, choice: string): ColumnMapping {
  const otherEntries = Object.entries(mapping).filter(
    ([otherField, columnIndex]) => otherField !== field && String(columnIndex) !== choice,
  );
  return {
    ...Object.fromEntries(otherEntries),
    ...(choice !== NO_COLUMN && { [field]: Number(choice) }),
  };
}

export function ColumnMappingSheet({ preview, onApply, onClose }: ColumnMappingSheetProps) {
  const [mapping, setMapping] = useState(() => getMapping(preview));
  const [editedField, setEditedField] = useState<CsvField | null>(null);
  const fields = [
    ...preview.fields.filter(entry => entry.isRequired),
    ...preview.fields.filter(entry => !entry.isRequired && entry.columnIndex !== null),
    ...preview.fields.filter(entry => !entry.isRequired && entry.columnIndex === null),
  ];
  const columnOptions = [
    ...preview.columns.map((column, index) => ({
      value: String(index),
      label: column.name,
      description: column.sample,
    })),
    { value: NO_COLUMN, label: 'Not in this file' },
  ];

  const applyMapping = () => {
    onApply(mapping);
    onClose();
  };

  return (
    <Sheet
      title="Match the columns"
      message="Choose the column of your file for each detail."
      onClose={onClose}
      footer={<Button label="Use these columns" onPress={applyMapping} />}
    >
      <View>
        {fields.map(({ field, isRequired }) => {
          const columnIndex = mapping[field];
          const column = columnIndex === undefined ? undefined : preview.columns[columnIndex];
          return (
            <ListRow
              key={field}
              title={FIELD_LABELS[field]}
              subtitle={column ? joinParts(`“${column.name}”`, column.sample) : 'No column'}
              trailing={isRequired && !column ? <Chip tone="danger" label="Needed" /> : undefined}
              onPress={() => setEditedField(field)}
            />
          );
        })}
      </View>
      {editedField && (
        <OptionSheet
          title={`Column for ${FIELD_LABELS[editedField].toLowerCase()}`}
          options={columnOptions}
          value={String(mapping[editedField] ?? NO_COLUMN)}
          onChange={choice => setMapping(assignColumn(mapping, editedField, choice))}
          onClose={() => setEditedField(null)}
        />
      )}
    </Sheet>
  );
}
