import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import {
  getCsvImport,
  getCsvTemplate,
  importCsv,
  previewCsv,
} from '../services/api/generated/endpoints';
import type {
  CsvField,
  CsvImportResponse,
  CsvPreview,
  CsvUpload,
  DateOrder,
  DecimalMark,
  DeliveryMode,
} from '../services/api/generated/endpoints.schemas';
import type { PickedFile } from '../services/device.types';
import { useServices } from '../services/ServicesProvider';
import { refreshOrderImports } from './useOrderImports';

const PROGRESS_INTERVAL_MS = 1000;

export type ColumnMapping = Partial<Record<CsvField, number>>;

/** What the result of a row depends on, besides the file. */
export interface CsvOptions {
  locationId: string;
  mapping?: ColumnMapping;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
}

export const csvImportKeys = {
  preview: (previewId: string, options: CsvOptions) => ['csvPreview', previewId, options] as const,
  progress: (importId: string) => ['csvImport', importId] as const,
};

function createUpload(file: PickedFile, { mapping, ...options }: CsvOptions): CsvUpload {
  return { ...options, file: file.formPart, mapping: mapping && JSON.stringify(mapping) };
}

/** Keeps the previous preview on screen while changed options are checked. */
export function useCsvPreviewQuery(file: PickedFile, options: CsvOptions) {
  // A file that was corrected and picked again has the same name and address as before.
  const previewId = useId();
  return useQuery({
    queryKey: csvImportKeys.preview(previewId, options),
    queryFn: () => previewCsv(createUpload(file, options)),
    placeholderData: (previous: CsvPreview | undefined) => previous,
    staleTime: Infinity,
    gcTime: 0,
    meta: { isMemoryOnly: true },
  });
}

export function useImportCsvMutation(file: PickedFile) {
  return useMutation({
    mutationFn: ({ mode, ...options }: CsvOptions & { mode: DeliveryMode }) =>
      importCsv({ ...createUpload(file, options), mode }),
    meta: { hasInlineError: true },
  });
}

export function useCsvProgressQuery(started: CsvImportResponse) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: csvImportKeys.progress(started.id),
    queryFn: async () => {
      const progress = await getCsvImport(started.id);
      if (progress.pendingCount === 0) {
        void refreshOrderImports(queryClient);
      }
      return progress;
    },
    initialData: started,
    staleTime: 0,
    refetchInterval: query => !!query.state.data?.pendingCount && PROGRESS_INTERVAL_MS,
    meta: { isMemoryOnly: true },
  });
}

export function useShareTemplateMutation() {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () =>
      sharing.shareCsvFile({ fileName: 'dropline-orders.csv', content: await getCsvTemplate() }),
  });
}
