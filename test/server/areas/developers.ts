import type { Routes } from '../routing';

export class DevelopersArea {
  readonly routes: Routes = {};
}
