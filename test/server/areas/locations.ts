import type {
  LocationCreate,
  LocationResponse,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes, type StandInRequest } from '../routing';

export function buildLocation(fields: Partial<LocationResponse> = {}): LocationResponse {
  return {
    id: 'location-1',
    label: 'Main kitchen',
    address: 'Jackson 1100, Montevideo',
    lat: -34.912,
    lng: -56.165,
    contactPhone: '+59824000000',
    ...fields,
  };
}

export class LocationsArea {
  items = [buildLocation()];

  readonly routes: Routes = {
    'GET /locations': () => createPage(this.items),
    'POST /locations': ({ body }: StandInRequest<LocationCreate>) => {
      const location = { id: `location-${this.items.length + 1}`, ...body };
      this.items.push(location);
      return location;
    },
    'PATCH /locations/:locationId': ({ params, body }: StandInRequest<LocationCreate>) =>
      Object.assign(this.items.find(location => location.id === params.locationId) ?? {}, body),
    'DELETE /locations/:locationId': ({ params }) => {
      this.items = this.items.filter(location => location.id !== params.locationId);
    },
  };
}
