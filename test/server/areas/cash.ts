import type {
  CashBalance,
  CashBalances,
  CashDelivery,
  CashSettlementResponse,
} from '../../../src/services/api/generated/endpoints.schemas';
import { createPage, type Routes } from '../routing';

export const EMPTY_BALANCE: CashBalance = {
  unsettledCount: 0,
  expected: '0.00',
  collected: '0.00',
  remitted: '0.00',
  outstanding: '0.00',
  shortfall: '0.00',
};

export class CashArea {
  balances: CashBalances = { items: [], outstanding: '0.00', platform: EMPTY_BALANCE };
  settlements: CashSettlementResponse[] = [];
  deliveries: CashDelivery[] = [];
  csv = 'Settled at,Handed over by\r\n';

  readonly routes: Routes = {
    'GET /cash/balances': () => this.balances,
    'GET /cash/deliveries': () => createPage(this.deliveries),
    'GET /cash/settlements': () => createPage(this.settlements),
    'POST /cash/settlements': ({ body }) => body,
    'GET /cash/settlements/:settlementId/deliveries': () => createPage(this.deliveries),
    'GET /cash/export': () => this.csv,
  };
}
