import type { Routes } from '../routing';

export class CashArea {
  readonly routes: Routes = {};
}
