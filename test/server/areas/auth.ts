import type { Routes } from '../routing';

export class AuthArea {
  readonly routes: Routes = {};
}
