import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AlertsParamList } from './areas/alerts';
import type { AnalyticsParamList } from './areas/analytics';
import type { AuditParamList } from './areas/audit';
import type { AuthParamList } from './areas/auth';
import type { BillingParamList } from './areas/billing';
import type { CashParamList } from './areas/cash';
import type { DeliveriesParamList } from './areas/deliveries';
import type { DeliveryFormParamList } from './areas/deliveryForm';
import type { DevelopersParamList } from './areas/developers';
import type { ImportsParamList } from './areas/imports';
import type { LiveMapParamList } from './areas/liveMap';
import type { LocationsParamList } from './areas/locations';
import type { OnboardingParamList } from './areas/onboarding';
import type { RidersParamList } from './areas/riders';
import type { SettingsParamList } from './areas/settings';

export type TabParamList = {
  Deliveries: undefined;
  Riders: undefined;
  Analytics: undefined;
  Developers: { section?: 'keys' | 'webhooks' | 'integrations' } | undefined;
  More: undefined;
};

export type AppParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
} & AuthParamList &
  OnboardingParamList &
  AlertsParamList &
  AnalyticsParamList &
  AuditParamList &
  BillingParamList &
  CashParamList &
  DeliveriesParamList &
  DeliveryFormParamList &
  DevelopersParamList &
  ImportsParamList &
  LiveMapParamList &
  LocationsParamList &
  RidersParamList &
  SettingsParamList;
