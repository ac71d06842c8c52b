import type {
  ApiKeyCreate,
  ApiKeyPage,
  ApiKeyResponse,
  ApiKeyWithSecret,
  ApiRequestResponse,
  IntegrationGuideList,
  WebhookAttemptResponse,
  WebhookCreate,
  WebhookDetail,
  WebhookPage,
  WebhookUpdate,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, NOT_FOUND, type Routes, type StandInRequest } from '../routing';

const CREATED_AT = '2027-01-04T15:00:00Z';

export const KEY_SECRET = 'dl_live_7Kq2mX9aEXAMPLExEXAMPLExEXAMPLExEXAMPLEx';
export const WEBHOOK_SECRET = 'whsec_EXAMPLExEXAMPLExEXAMPLExEXAMPLEx';

export function buildApiKey(overrides: Partial<ApiKeyResponse> = {}): ApiKeyResponse {
  return {
    id: 'key-1',
    name: 'Counter POS',
    env: 'live',
    prefix: '7Kq2mX9a',
    status: 'active',
    createdAt: CREATED_AT,
    lastUsedAt: null,
    revokedAt: null,
    ...overrides,
  };
}

export function buildApiRequest(overrides: Partial<ApiRequestResponse> = {}): ApiRequestResponse {
  return {
    id: 'request-1',
    requestId: 'req_1',
    apiKeyId: 'key-1',
    keyName: 'Counter POS',
    keyEnv: 'live',
    keyPrefix: '7Kq2mX9a',
    method: 'POST',
    path: '/deliveries',
    statusCode: 201,
    errorCode: null,
    durationMs: 12,
    at: CREATED_AT,
    ...overrides,
  };
}

export function buildWebhook(overrides: Partial<WebhookDetail> = {}): WebhookDetail {
  return {
    id: 'endpoint-1',
    url: 'https://pos.test/events',
    events: ['delivery.delivered'],
    includeTestEvents: false,
    active: true,
    lastSuccessAt: null,
    lastFailureAt: null,
    failingSince: null,
    disabledAt: null,
    previousSecretExpiresAt: null,
    createdAt: CREATED_AT,
    replayableCount: 0,
    ...overrides,
  };
}

export function buildFailedAttempt(
  overrides: Partial<WebhookAttemptResponse> = {},
): WebhookAttemptResponse {
  return {
    id: 'attempt-1',
    endpointId: 'endpoint-1',
    eventId: 'evt_1',
    eventType: 'delivery.delivered',
    eventState: 'pending',
    payload: '{"id":"evt_1","data":{"reference":"1048"}}',
    attempt: 1,
    state: 'failed',
    failure: 'http_status',
    statusCode: 500,
    responseExcerpt: 'Database is locked',
    durationMs: 80,
    nextRetryAt: null,
    at: CREATED_AT,
    ...overrides,
  };
}

export class DevelopersArea {
  keys: ApiKeyResponse[] = [];
  requests: ApiRequestResponse[] = [];
  webhooks: WebhookDetail[] = [];
  attempts: WebhookAttemptResponse[] = [];
  guides: IntegrationGuideList = {
    items: [
      {
        id: 'pos',
        title: 'Point of sale',
        summary: 'Send a ticket with one request',
        steps: ['Create a test key.'],
        language: 'curl',
        code: 'curl https://dropline.test/deliveries',
      },
    ],
    location: { id: 'location-1', label: 'Main kitchen' },
    apiUrl: 'https://dropline.test',
    referenceUrl: 'https://dropline.test/docs',
  };

  readonly routes: Routes = {
    'GET /keys': (): ApiKeyPage => ({
      ...createPage(this.keys),
      activeCount: this.keys.filter(key => key.status === 'active').length,
      activeLimit: 2,
    }),
    'POST /keys': ({ body }: StandInRequest<ApiKeyCreate>): ApiKeyWithSecret => {
      const key = buildApiKey({ ...body, id: `key-${this.keys.length + 1}` });
      this.keys.unshift(key);
      return { ...key, secret: KEY_SECRET };
    },
    'DELETE /keys/:keyId': ({ params }) => {
      this.keys = this.keys.map(key =>
        key.id === params.keyId ? { ...key, status: 'revoked', revokedAt: CREATED_AT } : key,
      );
    },
    'GET /api-requests': () => createPage(this.requests),
    'GET /integration-guides': () => this.guides,
    'GET /webhooks': (): WebhookPage => ({
      ...createPage(this.webhooks),
      endpointCount: this.webhooks.length,
      endpointLimit: 5,
    }),
    'POST /webhooks': ({ body }: StandInRequest<WebhookCreate>) => {
      const endpoint = buildWebhook({ ...body, id: `endpoint-${this.webhooks.length + 1}` });
      this.webhooks.push(endpoint);
      return { ...endpoint, secret: WEBHOOK_SECRET };
    },
    'GET /webhooks/:id': ({ params }) => this.findWebhook(params.id) ?? NOT_FOUND,
    'PATCH /webhooks/:id': ({ params, body }: StandInRequest<WebhookUpdate>) => {
      const endpoint = this.findWebhook(params.id);
      return endpoint ? Object.assign(endpoint, body) : NOT_FOUND;
    },
    'DELETE /webhooks/:id': ({ params }) => {
      this.webhooks = this.webhooks.filter(endpoint => endpoint.id !== params.id);
    },
    'POST /webhooks/:id/rotate-secret': ({ params }) => ({
      ...this.findWebhook(params.id),
      secret: WEBHOOK_SECRET,
    }),
    'POST /webhooks/:id/test': () => ({ eventId: 'evt_test' }),
    'POST /webhooks/:id/replay': ({ params }) => ({
      eventCount: this.findWebhook(params.id)?.replayableCount,
    }),
    'GET /webhooks/:id/attempts': ({ query }) =>
      createPage(this.attempts.filter(({ state }) => state === (query.get('state') ?? state))),
    'POST /webhooks/:id/attempts/:attemptId/redeliver': () => ({ eventId: 'evt_1' }),
  };

  private findWebhook(endpointId: string): WebhookDetail | undefined {
    return this.webhooks.find(endpoint => endpoint.id === endpointId);
  }
}
