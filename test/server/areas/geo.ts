import type {
  AddressResult,
  CustomerResponse,
  MapConfig,
  Quote,
} from '../../../src/services/api/generated/endpoints.schemas';
import type { Routes } from '../routing';

const MAP_CONFIG: MapConfig = {
  tileUrlTemplate: null,
  attribution: '© OpenStreetMap contributors',
  minZoom: 0,
  maxZoom: 19,
  tileSize: 256,
  center: { lat: -34.908, lng: -56.17 },
};

export function buildAddressResult(fields: Partial<AddressResult> = {}): AddressResult {
  return {
    address: 'Colonia 1325, Centro',
    title: 'Colonia 1325',
    subtitle: 'Centro, Montevideo',
    lat: -34.9046,
    lng: -56.1876,
    precision: 'address',
    source: 'gazetteer',
    distanceKm: 2.2,
    ...fields,
  };
}

/** Addresses, and the lookups of the delivery form. */
export class GeoArea {
  results = [buildAddressResult()];
  nearestAddress: string | null = 'Yaguarón 1400, Centro';
  customers: CustomerResponse[] = [];
  quote: Quote = {
    distanceKm: 2.2,
    fee: '132.00',
    currency: 'UYU',
    etaAt: '2027-03-10T23:10:00Z',
    hasCourierNearby: true,
  };

  readonly routes: Routes = {
    'GET /geo/map': () => MAP_CONFIG,
    'GET /geo/search': () => ({ items: this.results }),
    'GET /geo/reverse': () => ({ address: this.nearestAddress }),
    'GET /customers': () => ({ items: this.customers }),
    'POST /quotes': () => this.quote,
  };
}
