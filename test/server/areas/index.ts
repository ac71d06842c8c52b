import { AlertsArea } from './alerts';
import { AnalyticsArea } from './analytics';
import { AuditArea } from './audit';
import { AuthArea } from './auth';
import { BillingArea } from './billing';
import { CashArea } from './cash';
import { DeliveriesArea } from './deliveries';
import { DevelopersArea } from './developers';
import { GeoArea } from './geo';
import { ImportsArea } from './imports';
import { LocationsArea } from './locations';
import { RidersArea } from './riders';
import { TeamArea } from './team';
import { SessionArea } from './session';

export function createAreas() {
  return {
    alerts: new AlertsArea(),
    analytics: new AnalyticsArea(),
    audit: new AuditArea(),
    auth: new AuthArea(),
    billing: new BillingArea(),
    cash: new CashArea(),
    deliveries: new DeliveriesArea(),
    developers: new DevelopersArea(),
    geo: new GeoArea(),
    imports: new ImportsArea(),
    locations: new LocationsArea(),
    riders: new RidersArea(),
    team: new TeamArea(),
    session: new SessionArea(),
  };
}
