import {AboutScreen} from '../../screens/settings/AboutScreen';
import {LicensesScreen} from '../../screens/settings/LicensesScreen';
import {ReminderSettingsScreen} from '../../screens/settings/ReminderSettingsScreen';

export const SETTINGS_ROUTES = {
  ReminderSettings: ReminderSettingsScreen,
  About: AboutScreen,
  Licenses: LicensesScreen,
};
