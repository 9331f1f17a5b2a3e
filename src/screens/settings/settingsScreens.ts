import AboutScreen from './AboutScreen';
import ChangeCredentialScreen from './ChangeCredentialScreen';
import EnableBiometricScreen from './EnableBiometricScreen';
import ExportScreen from './ExportScreen';
import LicenceListScreen from './LicenceListScreen';
import LicenceScreen from './LicenceScreen';
import RecoveryCodeScreen from './RecoveryCodeScreen';
import SettingsScreen from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  ChangeCredential: ChangeCredentialScreen,
  EnableBiometric: EnableBiometricScreen,
  RecoveryCode: RecoveryCodeScreen,
  Export: ExportScreen,
  About: AboutScreen,
  LicenceList: LicenceListScreen,
  Licence: LicenceScreen,
};
