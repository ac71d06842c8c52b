import { alertsArea } from './areas/alerts';
import { analyticsArea } from './areas/analytics';
import { auditArea } from './areas/audit';
import { billingArea } from './areas/billing';
import { cashArea } from './areas/cash';
import { deliveriesArea } from './areas/deliveries';
import { deliveryFormArea } from './areas/deliveryForm';
import { developersArea } from './areas/developers';
import { importsArea } from './areas/imports';
import { liveMapArea } from './areas/liveMap';
import { locationsArea } from './areas/locations';
import { ridersArea } from './areas/riders';
import { settingsArea } from './areas/settings';

/** The areas whose screens need a session. */
export const CONSOLE_AREAS = [
  alertsArea,
  analyticsArea,
  auditArea,
  billingArea,
  cashArea,
  deliveriesArea,
  deliveryFormArea,
  developersArea,
  importsArea,
  liveMapArea,
  locationsArea,
  ridersArea,
  settingsArea,
];
