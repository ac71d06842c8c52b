import { BusinessFormScreen } from '../../screens/settings/BusinessFormScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { DeleteBusinessScreen } from '../../screens/settings/DeleteBusinessScreen';
import { InviteMemberScreen } from '../../screens/settings/InviteMemberScreen';
import { MoreScreen } from '../../screens/settings/MoreScreen';
import { NotificationSettingsScreen } from '../../screens/settings/NotificationSettingsScreen';
import { ProfileFormScreen } from '../../screens/settings/ProfileFormScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { TeamScreen } from '../../screens/settings/TeamScreen';
import type { NavigationArea } from '../area.types';

export type SettingsParamList = {
  Team: undefined;
  InviteMember: undefined;
  Settings: undefined;
  ProfileForm: undefined;
  ChangePassword: undefined;
  NotificationSettings: undefined;
  BusinessForm: undefined;
  DeleteBusiness: undefined;
};

export const settingsArea: NavigationArea<SettingsParamList> = {
  tabScreen: MoreScreen,
  screens: {
    Team: TeamScreen,
    InviteMember: InviteMemberScreen,
    Settings: SettingsScreen,
    ProfileForm: ProfileFormScreen,
    ChangePassword: ChangePasswordScreen,
    NotificationSettings: NotificationSettingsScreen,
    BusinessForm: BusinessFormScreen,
    DeleteBusiness: DeleteBusinessScreen,
  },
};
