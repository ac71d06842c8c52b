import type { Routes } from '../routing';

export class RidersArea {
  readonly routes: Routes = {};
}
