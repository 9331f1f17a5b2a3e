import SmsCommandsScreen from './SmsCommandsScreen';

export const smsScreens = { SmsCommands: SmsCommandsScreen };
