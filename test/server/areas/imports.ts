import type { Routes } from '../routing';

export class ImportsArea {
  readonly routes: Routes = {};
}
