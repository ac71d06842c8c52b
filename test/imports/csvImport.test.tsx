import { screen, waitFor } from '@testing-library/react-native';

import { createPickedFile } from '../../dev/fakes/deviceFakes';
import { buildCsvImport, buildCsvPreview, buildCsvRow, buildDraft } from '../server/areas/imports';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const PREVIEW_ROUTE = 'POST /order-imports/csv/preview';
const IMPORT_ROUTE = 'POST /order-imports/csv';

async function pickFile() {
  const { user, services } = await renderApp({ route: { name: 'CsvImport' } });
  services.documentPicker.nextFile = createPickedFile('orders.csv', 'text/csv', 'Who,Call,Where');
  await user.press(await screen.findByRole('button', { name: 'Choose a CSV file' }));
  return user;
}

function getLastPreviewBody(): unknown {
  return server.getRequests(PREVIEW_ROUTE).at(-1)?.body;
}

test('the template is shared as a file', async () => {
  const { user, services } = await renderApp({ route: { name: 'CsvImport' } });

  await user.press(await screen.findByRole('button', { name: 'Get the template' }));

  await waitFor(() =>
    expect(services.sharing.sharedFiles[0]?.content).toBe(server.areas.imports.csvTemplate),
  );
});

test('a result filter hides the other rows', async () => {
  const draft = buildDraft({ customerName: 'Andrés Silva' });
  const duplicate = buildCsvRow({ rowNumber: 3, result: 'duplicate', draft });
  server.areas.imports.csvPreview = buildCsvPreview([buildCsvRow(), duplicate]);
  const user = await pickFile();

  await user.press(await screen.findByRole('radio', { name: 'Already imported 1' }));

  expect(screen.getByText('Andrés Silva')).toBeOnTheScreen();
  expect(screen.queryByText('Valentina Sosa')).toBeNull();
});

test('a file of known orders cannot be imported', async () => {
  server.areas.imports.csvPreview = buildCsvPreview([buildCsvRow({ result: 'duplicate' })]);

  await pickFile();

  expect(await screen.findByRole('button', { name: 'Nothing new to import' })).toBeDisabled();
});

test('a column chosen by hand is sent for a new preview', async () => {
  server.areas.imports.csvPreview = buildCsvPreview([], ['customerName', 'customerPhone']);
  const user = await pickFile();

  await user.press(await screen.findByRole('button', { name: 'Match columns' }));
  await user.press(screen.getByText('Needed'));
  await user.press(screen.getByText('Where'));
  await user.press(screen.getByRole('button', { name: 'Use these columns' }));

  await waitFor(() => expect(getLastPreviewBody()).toContain('"dropAddress":2'));
});

describe('with an ambiguous date', () => {
  beforeEach(() => {
    const issue = { reason: 'ambiguous_date', field: 'scheduledAt', message: 'Row 2' } as const;
    const row = buildCsvRow({ result: 'needs_review', issues: [issue] });
    server.areas.imports.csvPreview = buildCsvPreview([row]);
  });

  test('the import is disabled', async () => {
    await pickFile();

    expect(await screen.findByRole('button', { name: 'Import 1 order' })).toBeDisabled();
  });

  test('the chosen date order is sent for a new preview', async () => {
    const user = await pickFile();

    await user.press(await screen.findByRole('radio', { name: '3 April' }));

    await waitFor(() => expect(getLastPreviewBody()).toContain('day_first'));
  });
});

test('an unreadable file shows its cause', async () => {
  server.failRoute(PREVIEW_ROUTE, 422, 'invalid_csv', { detail: 'This file is empty.' });

  await pickFile();

  expect(await screen.findByText('This file is empty.')).toBeOnTheScreen();
});

test('a failed import keeps the preview', async () => {
  server.failRoute(IMPORT_ROUTE, 500, 'internal_error');
  const user = await pickFile();

  await user.press(await screen.findByRole('button', { name: 'Import 1 order' }));

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import 1 order' })).toBeEnabled();
});

test('progress is polled until the import is complete', async () => {
  const counts = { orderCount: 300, importedCount: 100, pendingCount: 200 };
  server.areas.imports.csvImport = buildCsvImport(counts);
  const user = await pickFile();
  await user.press(await screen.findByRole('button', { name: 'Import 1 order' }));
  await screen.findByText('Importing 100 of 300');

  server.areas.imports.csvImport = buildCsvImport({ orderCount: 300, importedCount: 300 });

  expect(await screen.findByText('300 deliveries created')).toBeOnTheScreen();
});
