import ChangeCredentialScreen from './ChangeCredentialScreen';
import EnableBiometricScreen from './EnableBiometricScreen';
import RecoveryCodeScreen from './RecoveryCodeScreen';
import SettingsScreen from './SettingsScreen';

export const settingsScreens = {
  Settings: SettingsScreen,
  ChangeCredential: ChangeCredentialScreen,
  EnableBiometric: EnableBiometricScreen,
  RecoveryCode: RecoveryCodeScreen,
};
