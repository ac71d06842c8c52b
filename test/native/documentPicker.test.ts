import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { nativeDocumentPicker } from '../../src/services/native/documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { csv: ['text/csv'], plainText: 'text/plain', xls: 'application/vnd.ms-excel' },
  pick: jest.fn(async () => [{ uri: 'content://documents/7', name: 'orders.csv', size: 120 }]),
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/orders.csv' }]),
}));

test('returns a copy of the picked file in the cache directory', async () => {
  expect(await nativeDocumentPicker.pickCsvFile()).toMatchObject({
    name: 'orders.csv',
    formPart: { uri: 'file:///cache/orders.csv', type: 'text/csv' },
  });
});

test('returns null when the user cancels', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await nativeDocumentPicker.pickCsvFile()).toBeNull();
});

test('rejects when the file cannot be copied', async () => {
  jest
    .mocked(keepLocalCopy)
    .mockResolvedValueOnce([{ status: 'error', sourceUri: '', copyError: 'No space left' }]);

  await expect(nativeDocumentPicker.pickCsvFile()).rejects.toThrow('No space left');
});
