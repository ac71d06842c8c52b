import type { InvoiceResponse } from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, NOT_FOUND, type Routes } from '../routing';

export function buildInvoice(overrides: Partial<InvoiceResponse> = {}): InvoiceResponse {
  return {
    id: 'invoice-1',
    number: 'DL-0214',
    amount: '8612.00',
    currency: 'UYU',
    status: 'open',
    isOverdue: false,
    issuedAt: '2027-03-04T15:00:00Z',
    dueAt: '2027-03-11T15:00:00Z',
    lines: [],
    hostedUrl: 'https://dropline.test/billing/pages/invoice/token',
    ...overrides,
  };
}

/** The plan lives in FakeBillingService. */
export class BillingArea {
  invoices: InvoiceResponse[] = [];

  readonly routes: Routes = {
    'GET /billing/invoices': () => createPage(this.invoices),
    'GET /billing/invoices/:invoiceId': ({ params }) =>
      this.invoices.find(invoice => invoice.id === params.invoiceId) ?? NOT_FOUND,
    'POST /billing/invoices': () => {
      const invoice = buildInvoice({ id: 'fee-invoice', number: 'DL-0300' });
      this.invoices.unshift(invoice);
      return invoice;
    },
  };
}
