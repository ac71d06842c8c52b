import type { Routes } from '../routing';

export class AuditArea {
  readonly routes: Routes = {};
}
