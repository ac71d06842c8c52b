import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REFRESHED_TOKENS } from '../server/areas/session';
import { buildMember } from '../server/areas/team';
import { fillFields, pressText } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

const MORE_ENTRIES = /^(Locations|Cash|Billing|Audit log|Team|Settings)$/;

test.each([
  ['owner', ['Locations', 'Cash', 'Billing', 'Audit log', 'Team', 'Settings']],
  ['dispatcher', ['Locations', 'Cash', 'Settings']],
  ['viewer', ['Locations', 'Settings']],
] as const)('More lists the entries of the %s role', async (role, expectedEntries) => {
  await renderApp({ role, tab: 'More' });

  const entries = await screen.findAllByText(MORE_ENTRIES);

  expect(entries.map(entry => entry.props.children)).toEqual(expectedEntries);
});

test('a dispatcher sees no business settings', async () => {
  await renderApp({ role: 'dispatcher', route: { name: 'Settings' } });

  await screen.findByText('Sign out');

  expect(screen.queryByText(/Delivery rules|Delete business/)).toBeNull();
});

test('a rule that fails to save switches back and says so', async () => {
  server.failRoute('PATCH /partner', 500, 'internal_error');
  await renderApp({ route: { name: 'Settings' } });
  const getSwitch = () => screen.getByRole('switch', { name: 'Require a delivery PIN' });

  fireEvent(await waitFor(getSwitch), 'valueChange', true);

  await screen.findByText(/Something went wrong/);
  await waitFor(() => expect(getSwitch()).not.toBeChecked());
});

test('changing the password stores the new tokens', async () => {
  const { services } = await renderApp({ route: { name: 'ChangePassword' } });

  await fillFields({ 'Current password': 'test-password', 'New password': 'another-password' });
  await pressText('Save password');

  await screen.findByText('Password changed');
  expect(await services.tokenStorage.loadTokens()).toEqual(REFRESHED_TOKENS);
});

test('deletion stays disabled until the whole name is typed', async () => {
  await renderApp({ route: { name: 'DeleteBusiness' } });

  await fillFields({ 'Type “Cocina Rambla” to confirm': 'Cocina' });

  expect(screen.getByRole('button', { name: 'Delete permanently' })).toBeDisabled();
});

test.each([
  ['active_deliveries', 'You have active deliveries'],
  ['unpaid_invoices', 'You have unpaid invoices'],
  ['uninvoiced_fees', 'Some delivery fees aren’t invoiced yet'],
  ['courier_cash_unsettled', 'Platform couriers still hold your cash'],
])('deletion blocked by %s names the reason', async (code, expectedTitle) => {
  server.failRoute('GET /partner/deletion', 409, code);

  await renderApp({ route: { name: 'DeleteBusiness' } });

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('inviting a member twice is named beside the e-mail', async () => {
  server.failRoute('POST /members', 409, 'already_member', {
    errors: [{ field: 'email', code: 'already_member' }],
  });
  await renderApp({ route: { name: 'InviteMember' } });

  await fillFields({ 'E-mail': 'owner@example.com' });
  await pressText('Send invitation');

  expect(await screen.findByText('This person is already on your team or invited.')).toBeVisible();
});

test('a pending invitation can be resent', async () => {
  server.areas.team.members.push(
    buildMember({ id: 'member-2', email: 'new@example.com', name: '', status: 'invited' }),
  );
  await renderApp({ route: { name: 'Team' } });

  await pressText('new@example.com');
  await pressText('Resend invitation');

  expect(await screen.findByText('Invitation sent to new@example.com')).toBeOnTheScreen();
});

test('an owner who leaves the team is signed out', async () => {
  await renderApp({ route: { name: 'Team' } });

  for (const text of ['Ana Costa', 'Leave team', 'Leave team']) {
    await pressText(text);
  }

  expect(await screen.findByText('Sign in to your business.')).toBeVisible();
});
