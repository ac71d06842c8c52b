import {
  CsvField,
  type CsvImportResponse,
  type CsvPreview,
  type CsvRowPreview,
  type OrderDraft,
  type OrderImportResponse,
  type OrderState,
  type StoreConnectionCreate,
  type StoreConnectionResponse,
  type StoreConnectionUpdate,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, NOT_FOUND, type Routes, type StandInRequest } from '../routing';

export const ISSUED_SECRET = '0123456789abcdef';
const REQUIRED_FIELDS: CsvField[] = ['customerName', 'customerPhone', 'dropAddress'];

export function buildDraft(overrides: Partial<OrderDraft> = {}): OrderDraft {
  return {
    reference: 'WC-727',
    dropAddress: 'Colonia 1325',
    searchAddress: 'Colonia 1325',
    dropLat: null,
    dropLng: null,
    customerName: 'Valentina Sosa',
    customerPhone: '',
    itemsNote: '',
    size: null,
    codAmount: null,
    codCurrency: null,
    scheduledAt: null,
    ...overrides,
  };
}

export function buildOrderImport(
  overrides: Partial<OrderImportResponse> = {},
): OrderImportResponse {
  return {
    id: 'order-1',
    state: 'needs_review',
    sourceName: 'Test shop',
    platform: 'woocommerce',
    rowNumber: null,
    locationId: 'location-1',
    mode: 'self',
    isTest: false,
    draft: buildDraft(),
    issues: [
      {
        reason: 'missing_phone',
        field: 'customerPhone',
        message: 'The order has no phone number.',
      },
    ],
    skipReason: null,
    deliveryId: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildStoreConnection(
  overrides: Partial<StoreConnectionResponse> = {},
): StoreConnectionResponse {
  return {
    id: 'store-1',
    platform: 'woocommerce',
    name: 'Test shop',
    locationId: 'location-1',
    mode: 'self',
    url: 'https://dropline.test/store-connections/store-1/orders',
    hasSecret: true,
    storeHost: null,
    lastOrderAt: null,
    rejectedAt: null,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export function buildCsvRow(overrides: Partial<CsvRowPreview> = {}): CsvRowPreview {
  return {
    rowNumber: 2,
    result: 'ready',
    draft: buildDraft(),
    issues: [],
    skipReason: null,
    ...overrides,
  };
}

/** The columns are name, phone and address, and `mappedFields` are the recognized ones. */
export function buildCsvPreview(rows: CsvRowPreview[], mappedFields = REQUIRED_FIELDS): CsvPreview {
  return {
    layout: 'generic',
    columns: [
      { name: 'Who', sample: 'Valentina Sosa' },
      { name: 'Call', sample: '099555014' },
      { name: 'Where', sample: 'Colonia 1325' },
    ],
    fields: Object.values(CsvField).map(field => ({
      field,
      columnIndex: mappedFields.includes(field) ? REQUIRED_FIELDS.indexOf(field) : null,
      isRequired: REQUIRED_FIELDS.includes(field),
    })),
    rows,
    uncheckedAddressCount: 0,
  };
}

export function buildCsvImport(overrides: Partial<CsvImportResponse> = {}): CsvImportResponse {
  return {
    id: 'import-1',
    fileName: 'orders.csv',
    orderCount: 1,
    pendingCount: 0,
    importedCount: 1,
    needsReviewCount: 0,
    duplicateCount: 0,
    skippedCount: 0,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}

export class ImportsArea {
  orders: OrderImportResponse[] = [];
  connections: StoreConnectionResponse[] = [];
  csvPreview = buildCsvPreview([buildCsvRow()]);
  csvImport = buildCsvImport();
  csvTemplate = 'Customer name,Phone,Address\r\n';

  readonly routes: Routes = {
    'GET /order-imports': ({ query }) =>
      createPage(this.orders.filter(order => order.state === (query.get('state') ?? order.state))),
    'GET /order-imports/summary': () => this.getSummary(),
    'POST /order-imports/recheck': () => this.getSummary(),
    'POST /order-imports/csv/preview': () => this.csvPreview,
    'POST /order-imports/csv': () => this.csvImport,
    'GET /order-imports/csv/template': () => this.csvTemplate,
    'GET /order-imports/csv/:importId': () => this.csvImport,
    'GET /order-imports/:orderId': ({ params }) => this.findOrder(params.orderId) ?? NOT_FOUND,
    'POST /order-imports/:orderId/dismiss': ({ params }) =>
      this.setState(params.orderId, 'dismissed'),
    'POST /order-imports/:orderId/restore': ({ params }) =>
      this.setState(params.orderId, 'needs_review'),

    'GET /store-connections': () => createPage(this.connections),
    'POST /store-connections': ({ body }: StandInRequest<StoreConnectionCreate>) => {
      const hasSecret = body.platform === 'woocommerce';
      const connection = buildStoreConnection({ platform: body.platform, hasSecret });
      this.connections.push(connection);
      return { ...connection, secret: hasSecret ? ISSUED_SECRET : null };
    },
    'GET /store-connections/:id': ({ params }) => this.findConnection(params.id) ?? NOT_FOUND,
    'PATCH /store-connections/:id': ({ params, body }: StandInRequest<StoreConnectionUpdate>) => {
      const { secret, ...changes } = body;
      const connection = this.findConnection(params.id);
      return connection
        ? Object.assign(connection, changes, secret && { hasSecret: true })
        : NOT_FOUND;
    },
    'POST /store-connections/:id/rotate-secret': ({ params }) => ({
      ...this.findConnection(params.id),
      secret: ISSUED_SECRET,
    }),
    'DELETE /store-connections/:id': ({ params }) => {
      this.connections = this.connections.filter(connection => connection.id !== params.id);
    },
  };

  private getSummary() {
    const waitingOrders = this.orders.filter(order => order.state === 'needs_review');
    return { needsReviewCount: waitingOrders.length, pendingCount: 0 };
  }

  private findOrder(orderId: string | undefined) {
    return this.orders.find(order => order.id === orderId);
  }

  private findConnection(connectionId: string | undefined) {
    return this.connections.find(connection => connection.id === connectionId);
  }

  private setState(orderId: string | undefined, state: OrderState) {
    const order = this.findOrder(orderId);
    return order ? Object.assign(order, { state }) : NOT_FOUND;
  }
}
