import type { Routes } from '../routing';

export class DeliveriesArea {
  readonly routes: Routes = {};
}
