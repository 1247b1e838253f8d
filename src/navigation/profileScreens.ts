import {BadgesScreen} from '../screens/badges/BadgesScreen';
import {EditProfileScreen} from '../screens/profile/EditProfileScreen';
import {ChangePasswordScreen} from '../screens/settings/ChangePasswordScreen';
import {NoticeSettingsScreen} from '../screens/settings/NoticeSettingsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';

export const profileScreens = {
  EditProfile: {screen: EditProfileScreen, linking: 'profile/edit'},
  Badges: {screen: BadgesScreen, linking: 'badges'},
  Settings: {screen: SettingsScreen, linking: 'settings'},
  NoticeSettings: {
    screen: NoticeSettingsScreen,
    linking: 'settings/notifications',
  },
  // No link: saving returns to the Settings screen beneath it.
  ChangePassword: {screen: ChangePasswordScreen, linking: null},
};
