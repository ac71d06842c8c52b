import type {
  PortalLink,
  RiderCreate,
  RiderResponse,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes, type StandInRequest } from '../routing';

export const PORTAL_LINK: PortalLink = {
  url: 'https://dropline.test/portal#token-1',
  token: 'token-1',
};

export function buildRider(fields: Partial<RiderResponse> = {}): RiderResponse {
  return {
    id: 'rider-1',
    name: 'Mateo Silva',
    phone: '+59899000001',
    active: true,
    onShift: false,
    hasPortalLink: false,
    activeDeliveryCount: 0,
    lastLat: null,
    lastLng: null,
    lastSeenAt: null,
    ...fields,
  };
}

export class RidersArea {
  items: RiderResponse[] = [];

  readonly routes: Routes = {
    'GET /riders': () => createPage(this.items),
    'POST /riders': ({ body }: StandInRequest<RiderCreate>) => {
      const rider = buildRider({ id: `rider-${this.items.length + 1}`, ...body });
      this.items.push(rider);
      return rider;
    },
    'PATCH /riders/:riderId': ({ params, body }: StandInRequest<RiderCreate>) =>
      this.updateRider(params.riderId, body),
    'DELETE /riders/:riderId': ({ params }) => {
      this.items = this.items.filter(rider => rider.id !== params.riderId);
    },
    'POST /riders/:riderId/portal-link': ({ params }) => {
      this.updateRider(params.riderId, { hasPortalLink: true });
      return PORTAL_LINK;
    },
    'DELETE /riders/:riderId/portal-link': ({ params }) => {
      this.updateRider(params.riderId, { hasPortalLink: false });
    },
  };

  private updateRider(riderId: string | undefined, changes: Partial<RiderResponse>) {
    return Object.assign(this.items.find(rider => rider.id === riderId) ?? {}, changes);
  }
}
