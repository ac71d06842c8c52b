import type { Routes } from '../routing';

export class AnalyticsArea {
  readonly routes: Routes = {};
}
