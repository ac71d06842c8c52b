import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { WebhookDetail } from '../../src/services/api/generated/endpoints.schemas';
import { HOUR_MS } from '../../src/utils/time';
import { buildFailedAttempt, buildWebhook, WEBHOOK_SECRET } from '../server/areas/developers';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { pressControl } from './support';

const ENDPOINT_URL = 'https://pos.test/events';

async function fillNewEndpoint() {
  const { user } = await renderApp({ route: { name: 'WebhookForm' } });
  await user.paste(await screen.findByLabelText('Endpoint URL'), ENDPOINT_URL);
}

function renderEndpoint(overrides: Partial<WebhookDetail> = {}) {
  server.areas.developers.webhooks = [buildWebhook(overrides)];
  return renderApp({ route: { name: 'WebhookDetail', params: { endpointId: 'endpoint-1' } } });
}

async function chooseMenuItem(name: RegExp) {
  await pressControl('More actions');
  await pressControl(name);
}

describe('the form', () => {
  test('adds an endpoint with the chosen events', async () => {
    await fillNewEndpoint();
    await pressControl('All events', 'checkbox');
    await pressControl('delivery.failed', 'checkbox');

    await pressControl('Add endpoint');

    await screen.findByText(WEBHOOK_SECRET);
    expect(server.getRequests('POST /webhooks')[0].body).toEqual({
      url: ENDPOINT_URL,
      events: ['delivery.failed'],
      includeTestEvents: false,
    });
  });

  test('opens the new endpoint without its secret after Done', async () => {
    await fillNewEndpoint();
    await pressControl('Add endpoint');

    await pressControl('Done');

    expect(await screen.findByRole('button', { name: 'Send test event' })).toBeOnTheScreen();
    expect(screen.queryByText(WEBHOOK_SECRET)).toBeNull();
  });

  test('asks for at least one event', async () => {
    await fillNewEndpoint();
    await pressControl('All events', 'checkbox');

    await pressControl('Add endpoint');

    expect(await screen.findByText('Choose at least one event.')).toBeOnTheScreen();
  });

  test('explains a refused address and keeps it', async () => {
    const code = 'webhook_url_not_allowed';
    server.failRoute('POST /webhooks', 422, code, { errors: [{ field: 'url', code }] });
    await fillNewEndpoint();

    await pressControl('Add endpoint');

    await screen.findByText(/^Use an https:\/\/ address/);
    expect(screen.getByLabelText('Endpoint URL')).toHaveDisplayValue(ENDPOINT_URL);
  });

  test('shows an edit on the endpoint', async () => {
    await renderEndpoint();
    await chooseMenuItem(/Edit endpoint/);
    await pressControl('delivery.failed', 'checkbox');

    await pressControl('Save changes');

    expect(await screen.findByText(/^2 events/)).toBeOnTheScreen();
  });
});

describe('an endpoint', () => {
  test.each([
    ['pending', /^Failed · next retry/],
    ['success', 'Failed · delivered in another attempt'],
    ['missed', 'Failed'],
  ] as const)('describes a failed attempt whose event is %s', async (eventState, expectedNote) => {
    const nextRetryAt = new Date(Date.now() + HOUR_MS).toISOString();
    server.areas.developers.attempts = [buildFailedAttempt({ eventState, nextRetryAt })];

    await renderEndpoint();

    expect(await screen.findByRole('button', { name: /delivery\.delivered/ })).toContainElement(
      screen.getAllByText(expectedNote).at(-1)!,
    );
  });

  test('explains an attempt that got no answer', async () => {
    server.areas.developers.attempts = [
      buildFailedAttempt({ failure: 'timeout', statusCode: null, responseExcerpt: null }),
    ];
    await renderEndpoint();

    await pressControl(/Timeout/);

    expect(screen.getByText('Your server didn’t answer within 10 seconds.')).toBeOnTheScreen();
  });

  test('redelivers the opened attempt', async () => {
    server.areas.developers.attempts = [buildFailedAttempt()];
    await renderEndpoint();
    await pressControl(/delivery\.delivered/);

    await pressControl('Redeliver');

    await screen.findByText('Sending the event again');
    const [request] = server.getRequests('POST /webhooks/:id/attempts/:attemptId/redeliver');
    expect(request.path).toBe('/webhooks/endpoint-1/attempts/attempt-1/redeliver');
  });

  test('replays the events that were not delivered', async () => {
    await renderEndpoint({ replayableCount: 3 });
    await pressControl(/3 events not delivered/);

    await pressControl('Replay events');

    expect(await screen.findByText('Replaying 3 events')).toBeOnTheScreen();
  });

  test('cannot send a test event once it is turned off', async () => {
    await renderEndpoint();

    fireEvent(await screen.findByLabelText('Send events'), 'valueChange', false);

    await screen.findByText('Off');
    expect(screen.getByRole('button', { name: 'Send test event' })).toBeDisabled();
  });

  test('says why it was disabled', async () => {
    await renderEndpoint({ active: false, disabledAt: '2027-01-04T15:00:00Z' });

    expect(await screen.findByText(/^It failed for 3 days/)).toBeOnTheScreen();
  });

  test('shows the new secret after a rotation', async () => {
    await renderEndpoint();
    await chooseMenuItem(/Rotate signing secret/);

    await pressControl('Rotate secret');

    expect(await screen.findByText(WEBHOOK_SECRET)).toBeOnTheScreen();
  });

  test('closes after its deletion', async () => {
    await renderEndpoint();
    await chooseMenuItem(/Delete endpoint/);

    await pressControl('Delete endpoint');

    await waitFor(() => expect(screen.queryByText('Attempts')).not.toBeOnTheScreen());
    expect(server.areas.developers.webhooks).toEqual([]);
  });

  test('says so when an old alert opens it after its deletion', async () => {
    await renderApp({ route: { name: 'WebhookDetail', params: { endpointId: 'deleted' } } });

    expect(await screen.findByText('This endpoint was deleted')).toBeOnTheScreen();
  });
});
