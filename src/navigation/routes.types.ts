import type { NavigatorScreenParams } from '@react-navigation/native';

import type { CashDeliveryScope } from '../hooks/useCash';
import type {
  LocationCreate,
  LocationResponse,
  RiderResponse,
  StoreConnectionResponse,
  StorePlatform,
} from '../services/api/generated/endpoints.schemas';

export type AuthParamList = {
  SignIn: undefined;
  SignUp: undefined;
  VerifyEmail: { email: string; signupId: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  AcceptInvitation: undefined;
};

export type OnboardingParamList = {
  BusinessSetup: undefined;
  DeliverySetup: { location: LocationCreate };
};

export type TabParamList = {
  Deliveries: undefined;
  Riders: undefined;
  Analytics: undefined;
  Developers: { section?: 'keys' | 'webhooks' | 'integrations' } | undefined;
  More: undefined;
};

/** The screens that open above the tabs. */
export type ConsoleParamList = {
  DeliveryDetail: { deliveryId: string };
  DeliveryForm: { deliveryId?: string; retryOfId?: string; orderImportId?: string } | undefined;
  LiveMap: undefined;
  Alerts: undefined;
  ReviewQueue: undefined;
  CsvImport: undefined;

  RiderForm: { rider: RiderResponse } | undefined;
  Cash: undefined;
  CashDeliveries: CashDeliveryScope & { holderName: string };

  WebhookDetail: { endpointId: string };
  WebhookForm: { endpointId?: string } | undefined;
  IntegrationGuide: { guideId: string };
  RequestLog: undefined;
  /** `secret` is set only straight after connecting, since the server shows it once. */
  Store: { connectionId: string; secret?: string };
  StoreForm: { platform: StorePlatform; connection?: StoreConnectionResponse };

  Locations: undefined;
  LocationForm: { location: LocationResponse } | undefined;
  Billing: undefined;
  Plans: undefined;
  AuditLog: { targetId?: string } | undefined;
  Team: undefined;
  InviteMember: undefined;
  Settings: undefined;
  ProfileForm: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  BusinessForm: undefined;
  DeleteBusiness: undefined;
};

export type AppParamList = AuthParamList &
  OnboardingParamList &
  ConsoleParamList & { Tabs: NavigatorScreenParams<TabParamList> | undefined };
