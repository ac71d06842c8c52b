import type { Routes } from '../routing';

export class GeoArea {
  readonly routes: Routes = {};
}
