import { appendFile, writeFile } from 'react-native-fs';
import Share from 'react-native-share';

import { LINES_PER_WRITE, nativeSharing } from '../../src/services/native/sharing';

jest.mock('react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
  appendFile: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without failing on a dismissed sheet', async () => {
  await nativeSharing.shareText('Follow your order');

  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Follow your order',
    failOnCancel: false,
  });
});

test('shares a CSV file from the cache directory under a URL-safe name', async () => {
  await nativeSharing.shareCsvFile({ fileName: 'cash 1/2.csv', content: 'a' });

  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/cash-1-2.csv', type: 'text/csv' }),
  );
});

test.each(['Lucía', '\uFEFFLucía'])('writes one byte-order mark before %j', async content => {
  await nativeSharing.shareCsvFile({ fileName: 'cash.csv', content });

  expect(writeFile).toHaveBeenLastCalledWith('/cache/cash.csv', '\uFEFFLucía', 'utf8');
});

test('writes a long file in chunks that add up to its content', async () => {
  const content = `\uFEFF${'1001,Lucía\r\n'.repeat(2 * LINES_PER_WRITE + 1)}`;

  await nativeSharing.shareCsvFile({ fileName: 'deliveries.csv', content });

  const writes = [jest.mocked(writeFile).mock.lastCall!, ...jest.mocked(appendFile).mock.calls];
  expect(writes).toHaveLength(3);
  expect(writes.map(([, chunk]) => chunk).join('')).toBe(content);
});
