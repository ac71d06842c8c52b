import type { Routes } from '../routing';

export class TeamArea {
  readonly routes: Routes = {};
}
