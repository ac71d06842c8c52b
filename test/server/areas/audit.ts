import type { AuditEntryResponse } from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes } from '../routing';

export function buildAuditEntry(fields: Partial<AuditEntryResponse> = {}): AuditEntryResponse {
  return {
    id: 'entry-1',
    actor: 'owner@example.com',
    category: 'delivery',
    action: 'delivery.updated',
    targetId: 'delivery-1',
    targetLabel: '1048',
    before: null,
    after: null,
    at: '2027-03-10T15:00:00Z',
    ...fields,
  };
}

export class AuditArea {
  entries: AuditEntryResponse[] = [];

  readonly routes: Routes = {
    'GET /audit': ({ query }) =>
      createPage(
        this.entries.filter(({ category }) => category === (query.get('category') ?? category)),
      ),
    'GET /audit/actors': () => createPage([...new Set(this.entries.map(entry => entry.actor))]),
  };
}
