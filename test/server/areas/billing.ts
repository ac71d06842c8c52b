import type { Routes } from '../routing';

export class BillingArea {
  readonly routes: Routes = {};
}
