import type {
  BulkAction,
  CourierPosition,
  DeliveryDetail,
  DeliveryPage,
  DeliveryResultList,
  DeliveryStatus,
  StatusChange,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, NOT_FOUND, type Routes, type StandInRequest } from '../routing';

const FINISHED_STATUS_GROUPS: Partial<Record<DeliveryStatus, string>> = {
  delivered: 'completed',
  failed: 'failed_cancelled',
  cancelled: 'failed_cancelled',
};

const BULK_ACTION_CHANGES: Record<BulkAction['action'], Partial<DeliveryDetail>> = {
  assign: { status: 'assigned' },
  send_out: { status: 'in_transit' },
  hand_off: { fulfilledBy: 'platform', platformJobId: 'JOB-1' },
};

export function addMinutesToNow(minuteCount: number): string {
  return new Date(Date.now() + minuteCount * 60_000).toISOString();
}

function createDelivery(index: number, overrides: Partial<DeliveryDetail>): DeliveryDetail {
  const createdAt = addMinutesToNow(-5);
  return {
    id: `delivery-${index}`,
    partnerId: 'partner-1',
    reference: String(1000 + index),
    version: 1,
    status: 'created',
    isTest: false,
    source: 'app',
    apiKeyId: null,
    retryOfId: null,
    locationId: 'location-1',
    pickupLabel: 'Main kitchen',
    pickupAddress: 'Pablo de María 1015',
    pickupLat: -34.9105,
    pickupLng: -56.1685,
    dropAddress: 'Bulevar España 2431, Pocitos',
    dropLat: -34.9098,
    dropLng: -56.1575,
    distanceKm: 1,
    customerName: 'Lucía Pereira',
    customerPhone: '+59899555014',
    itemsNote: '',
    size: 'S',
    currency: 'UYU',
    codAmount: null,
    codCollected: null,
    feeQuoted: null,
    feeFinal: null,
    handoffFee: null,
    mode: 'self',
    fulfilledBy: 'self',
    riderId: null,
    riderName: null,
    courierName: null,
    platformJobId: null,
    courierPosition: null,
    trackingUrl: `https://dropline.example/track/${index}`,
    requiresPin: false,
    proofPhotoUrl: null,
    recipientName: null,
    failReason: null,
    failNote: null,
    scheduledAt: null,
    etaAt: addMinutesToNow(30),
    liveEtaAt: null,
    dispatchAt: createdAt,
    pickupBy: addMinutesToNow(20),
    pickedUpAt: null,
    completedAt: null,
    createdAt,
    updatedAt: createdAt,
    allowedActions: ['assign', 'edit', 'cancel'],
    nextAction: 'assign',
    nextAttempt: null,
    statusEvents: [
      {
        id: `event-${index}`,
        status: 'created',
        at: createdAt,
        actor: 'Ana Costa',
        assigneeName: null,
        lat: null,
        lng: null,
      },
    ],
    ...overrides,
  };
}

export class DeliveriesArea {
  readonly items: DeliveryDetail[] = [];
  courierPositions: CourierPosition[] = [];
  private changeCount = 0;

  readonly routes: Routes = {
    'GET /deliveries': ({ query }) => this.listDeliveries(query),
    'GET /deliveries/:id': ({ params }) =>
      this.items.find(({ id }) => id === params.id) ?? NOT_FOUND,
    'POST /deliveries/bulk-actions': ({
      body,
    }: StandInRequest<BulkAction>): DeliveryResultList => ({
      items: body.deliveryIds.map((id, index) => ({
        index,
        status: 200,
        delivery: this.updateDelivery(id, BULK_ACTION_CHANGES[body.action]),
      })),
    }),
    'POST /deliveries/:id/status': ({ params, body: { status } }: StandInRequest<StatusChange>) =>
      this.updateDelivery(params.id, {
        status,
        completedAt: FINISHED_STATUS_GROUPS[status] ? addMinutesToNow(0) : null,
      }),
    'POST /deliveries/:id/take-back': ({ params }) =>
      this.updateDelivery(params.id, { fulfilledBy: 'self', platformJobId: null }),
    'POST /deliveries/:id/proof-photo': ({ params }) => this.updateDelivery(params.id, {}),
  };

  /** References count up from 1001. */
  addDelivery(overrides: Partial<DeliveryDetail> = {}): DeliveryDetail {
    const delivery = createDelivery(this.items.length + 1, {
      updatedAt: this.recordChange(),
      ...overrides,
    });
    this.items.push(delivery);
    return delivery;
  }

  updateDelivery(deliveryId: string, changes: Partial<DeliveryDetail>): DeliveryDetail {
    const delivery = this.items.find(({ id }) => id === deliveryId)!;
    return Object.assign(delivery, changes, {
      version: delivery.version + 1,
      updatedAt: this.recordChange(),
    });
  }

  /** Changes differ only in their microseconds, which a client loses if it parses the timestamp. */
  private get lastChangeAt(): string {
    return `2027-01-01T00:00:00.${String(this.changeCount).padStart(6, '0')}Z`;
  }

  private recordChange(): string {
    this.changeCount += 1;
    return this.lastChangeAt;
  }

  private listDeliveries(query: URLSearchParams): DeliveryPage {
    const {
      updatedSince,
      statusGroup,
      q,
      isTest,
      cursor = '0',
      limit = '50',
    } = Object.fromEntries(query);
    const matches = this.items.filter(
      item =>
        item.isTest === (isTest === 'true') &&
        (!updatedSince || item.updatedAt > updatedSince) &&
        (!statusGroup || (FINISHED_STATUS_GROUPS[item.status] ?? 'active') === statusGroup) &&
        (!q || item.reference.includes(q)),
    );
    const endIndex = Number(cursor) + Number(limit);
    return {
      ...createPage(matches.slice(Number(cursor), endIndex)),
      nextCursor: endIndex < matches.length ? String(endIndex) : null,
      syncedAt: this.lastChangeAt,
      courierPositions: updatedSince ? this.courierPositions : [],
    };
  }
}
