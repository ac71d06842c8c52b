import { screen } from '@testing-library/react-native';

import { getActionTitle } from '../../src/components/audit/auditActions';
import { listFieldChanges } from '../../src/components/audit/auditChanges';
import { buildAuditEntry } from '../server/areas/audit';
import { pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const SETTINGS = { currency: 'USD', timeZone: 'America/Montevideo' };

test.each([
  [{ status: 'picked_up' }, 'Status', 'Picked up'],
  [{ failReason: 'customer_unavailable' }, 'Failure reason', 'Customer unavailable'],
  [{ codAmount: '1019.99' }, 'Cash to collect', '$1,019.99'],
  [{ etaAt: '2020-03-10T15:00:00Z' }, 'Promised by', '10 Mar 2020, 12:00'],
  [{ events: ['delivery.created', 'delivery.handed_off'] }, 'Events', 'Created, Handed off'],
  [{ invoice_issued: false }, 'New invoices', 'Off'],
  [{ includeTestEvents: true }, 'Include test events', 'Yes'],
  [{ customerName: 'mc_donald' }, 'Customer', 'mc_donald'],
])('%j is shown as "%s: %s"', (after, label, expectedValue) => {
  expect(listFieldChanges(buildAuditEntry({ after }), SETTINGS)).toEqual([
    { label, before: null, after: expectedValue },
  ]);
});

test('a cleared field is listed with its earlier value', () => {
  const entry = buildAuditEntry({ before: { riderName: 'Mateo' }, after: { riderName: null } });

  expect(listFieldChanges(entry, SETTINGS)).toEqual([
    { label: 'Rider', before: 'Mateo', after: null },
  ]);
});

test('an action without a title of its own is written as words', () => {
  expect(getActionTitle(buildAuditEntry({ action: 'webhook.secret_rotated' }))).toBe(
    'Webhook secret rotated',
  );
});

test('an entry opens its values before and after', async () => {
  server.areas.audit.entries = [buildAuditEntry({ before: { size: 'S' }, after: { size: 'L' } })];
  await renderApp({ route: { name: 'AuditLog' } });

  await pressText('Delivery edited · #1048');

  expect(await screen.findByText('Small')).toBeOnTheScreen();
  expect(screen.getByText('Large')).toBeOnTheScreen();
});

test('clearing a filter without results lists every entry again', async () => {
  server.areas.audit.entries = [buildAuditEntry()];
  await renderApp({ route: { name: 'AuditLog' } });

  await pressText('API');
  await pressText('Clear filters');

  expect(await screen.findByText('Delivery edited · #1048')).toBeVisible();
});
