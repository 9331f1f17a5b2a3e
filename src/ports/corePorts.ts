import type { ActivityControl } from './activityControl';
import type { AlarmPlayer } from './alarmPlayer';
import type { AppLifecycle } from './appLifecycle';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Cryptography } from './cryptography';
import type { DocumentPicker } from './documentPicker';
import type { EventQueue } from './eventQueue';
import type { GuardService } from './guardService';
import type { Haptics } from './haptics';
import type { Keystore } from './keystore';
import type { KeyValueStorage } from './keyValueStorage';
import type { Notifier } from './notifier';
import type { Permissions } from './permissions';
import type { PrivacyCover } from './privacyCover';
import type { PrivateFiles } from './privateFiles';
import type { Scheduler } from './scheduler';
import type { ScreenMonitor } from './screenMonitor';
import type { ScreenWake } from './screenWake';
import type { SensorSource } from './sensorSource';
import type { SoundPlayer } from './soundPlayer';
import type { Telephony } from './telephony';

/** The ports of the shell, the credential and the alarms. A port is null on iOS if iOS lacks it. */
export interface CorePorts {
  activityControl: ActivityControl | null;
  alarmPlayer: AlarmPlayer;
  appLifecycle: AppLifecycle;
  biometrics: Biometrics;
  clock: Clock;
  cryptography: Cryptography;
  documentPicker: DocumentPicker;
  eventQueue: EventQueue | null;
  guardService: GuardService | null;
  haptics: Haptics;
  keystore: Keystore;
  keyValueStorage: KeyValueStorage;
  notifier: Notifier;
  permissions: Permissions;
  privacyCover: PrivacyCover | null;
  privateFiles: PrivateFiles;
  scheduler: Scheduler;
  screenMonitor: ScreenMonitor | null;
  screenWake: ScreenWake;
  sensorSource: SensorSource;
  soundPlayer: SoundPlayer;
  telephony: Telephony | null;
}
