import type { Routes } from '../routing';

export class AlertsArea {
  readonly routes: Routes = {};
}
