import type { Routes } from '../routing';

export class LocationsArea {
  readonly routes: Routes = {};
}
