import type { ComponentType } from 'react';

import { AlertsScreen } from '../screens/alerts/AlertsScreen';
import { AuditLogScreen } from '../screens/audit/AuditLogScreen';
import { AcceptInvitationScreen } from '../screens/auth/AcceptInvitationScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { VerifyEmailScreen } from '../screens/auth/VerifyEmailScreen';
import { BillingScreen } from '../screens/billing/BillingScreen';
import { PlansScreen } from '../screens/billing/PlansScreen';
import { CashDeliveriesScreen } from '../screens/cash/CashDeliveriesScreen';
import { CashScreen } from '../screens/cash/CashScreen';
import { DeliveryDetailScreen } from '../screens/deliveries/DeliveryDetailScreen';
import { DeliveryFormScreen } from '../screens/deliveryForm/DeliveryFormScreen';
import { IntegrationGuideScreen } from '../screens/developers/IntegrationGuideScreen';
import { RequestLogScreen } from '../screens/developers/RequestLogScreen';
import { WebhookDetailScreen } from '../screens/developers/WebhookDetailScreen';
import { WebhookFormScreen } from '../screens/developers/WebhookFormScreen';
import { CsvImportScreen } from '../screens/imports/CsvImportScreen';
import { ReviewQueueScreen } from '../screens/imports/ReviewQueueScreen';
import { StoreFormScreen } from '../screens/imports/StoreFormScreen';
import { StoreScreen } from '../screens/imports/StoreScreen';
import { LiveMapScreen } from '../screens/liveMap/LiveMapScreen';
import { LocationFormScreen } from '../screens/locations/LocationFormScreen';
import { LocationsScreen } from '../screens/locations/LocationsScreen';
import { BusinessSetupScreen } from '../screens/onboarding/BusinessSetupScreen';
import { DeliverySetupScreen } from '../screens/onboarding/DeliverySetupScreen';
import { RiderFormScreen } from '../screens/riders/RiderFormScreen';
import { BusinessFormScreen } from '../screens/settings/BusinessFormScreen';
import { ChangePasswordScreen } from '../screens/settings/ChangePasswordScreen';
import { DeleteBusinessScreen } from '../screens/settings/DeleteBusinessScreen';
import { InviteMemberScreen } from '../screens/settings/InviteMemberScreen';
import { NotificationSettingsScreen } from '../screens/settings/NotificationSettingsScreen';
import { ProfileFormScreen } from '../screens/settings/ProfileFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TeamScreen } from '../screens/settings/TeamScreen';
import type { AuthParamList, ConsoleParamList, OnboardingParamList } from './routes.types';

/** Screens by route name. A stack opens on its first screen. */
type ScreenTable<ParamList> = Record<keyof ParamList, ComponentType>;

export const AUTH_SCREENS: ScreenTable<AuthParamList> = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  VerifyEmail: VerifyEmailScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetPassword: ResetPasswordScreen,
  AcceptInvitation: AcceptInvitationScreen,
};

export const ONBOARDING_SCREENS: ScreenTable<OnboardingParamList> = {
  BusinessSetup: BusinessSetupScreen,
  DeliverySetup: DeliverySetupScreen,
};

export const CONSOLE_SCREENS: ScreenTable<ConsoleParamList> = {
  DeliveryDetail: DeliveryDetailScreen,
  DeliveryForm: DeliveryFormScreen,
  LiveMap: LiveMapScreen,
  Alerts: AlertsScreen,
  ReviewQueue: ReviewQueueScreen,
  CsvImport: CsvImportScreen,
  RiderForm: RiderFormScreen,
  Cash: CashScreen,
  CashDeliveries: CashDeliveriesScreen,
  WebhookDetail: WebhookDetailScreen,
  WebhookForm: WebhookFormScreen,
  IntegrationGuide: IntegrationGuideScreen,
  RequestLog: RequestLogScreen,
  Store: StoreScreen,
  StoreForm: StoreFormScreen,
  Locations: LocationsScreen,
  LocationForm: LocationFormScreen,
  Billing: BillingScreen,
  Plans: PlansScreen,
  AuditLog: AuditLogScreen,
  Team: TeamScreen,
  InviteMember: InviteMemberScreen,
  Settings: SettingsScreen,
  ProfileForm: ProfileFormScreen,
  ChangePassword: ChangePasswordScreen,
  NotificationSettings: NotificationSettingsScreen,
  BusinessForm: BusinessFormScreen,
  DeleteBusiness: DeleteBusinessScreen,
};
