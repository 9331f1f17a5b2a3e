import ProtectionStatusScreen from './ProtectionStatusScreen';

export const protectionScreens = { ProtectionStatus: ProtectionStatusScreen };
