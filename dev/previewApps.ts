import { drawAppIcon, type Glyph } from './drawAppIcon';
import type {
  AppService,
  ForegroundServiceType,
  InstalledApp,
} from '../src/ports/packageInventory';
import { createAppService, createInstalledApp } from '../test/builders';
import { OWN_PACKAGE_NAME } from '../test/fakes/fakePackageInventory';
import { FAKE_THREATS } from '../test/fakes/fakeSignatures';

export interface PreviewApp extends InstalledApp {
  iconUri: string;
}

const PREINSTALLED = { isSystemApp: true, installerPackageName: null };
const SIDELOADED = { installerPackageName: 'com.google.android.packageinstaller' };
const WITH_ANALYTICS = { componentNames: ['com.example.metricly.EventReceiver'] };
const WITH_ADVERTISING = {
  componentNames: [
    'com.example.adharbor.InterstitialActivity',
    'com.example.metricly.EventReceiver',
    'org.example.pinpointsdk.LocationReceiver',
  ],
};

function grantPermissions(...shortNames: string[]): Partial<InstalledApp> {
  return { grantedPermissions: shortNames.map((name) => `android.permission.${name}`) };
}

function createServices(className: string, ...types: ForegroundServiceType[]): AppService[] {
  return [createAppService({ className, foregroundServiceTypes: types })];
}

function createApp(
  packageName: string,
  label: string,
  glyph: Glyph,
  hue: number,
  overrides: Partial<InstalledApp> = {},
): PreviewApp {
  const app = createInstalledApp({ packageName, label, versionName: '4.2.1', ...overrides });
  return { ...app, iconUri: drawAppIcon(glyph, hue) };
}

/** The apps on the preview's phone. */
export const PREVIEW_APPS = {
  lapwing: createApp(OWN_PACKAGE_NAME, 'Lapwing', 'shield', 158, SIDELOADED),
  browser: createApp('com.android.chrome', 'Browser', 'globe', 208, {
    ...PREINSTALLED,
    ...grantPermissions('CAMERA', 'RECORD_AUDIO'),
  }),
  messages: createApp('com.google.android.apps.messaging', 'Messages', 'chat', 218, {
    ...PREINSTALLED,
    ...grantPermissions('READ_SMS', 'RECEIVE_SMS', 'SEND_SMS', 'READ_CONTACTS'),
  }),
  settings: createApp('com.android.settings', 'Settings', 'sliders', 225, PREINSTALLED),
  phone: createApp('com.google.android.dialer', 'Phone', 'phone', 135, {
    ...PREINSTALLED,
    ...grantPermissions('RECORD_AUDIO', 'READ_CALL_LOG', 'READ_CONTACTS'),
  }),
  camera: createApp('com.android.camera2', 'Camera', 'camera', 250, {
    ...PREINSTALLED,
    ...grantPermissions('CAMERA', 'RECORD_AUDIO'),
  }),
  photos: createApp('com.example.photos', 'Photos', 'picture', 22, PREINSTALLED),
  calculator: createApp('com.example.calculator', 'Calculator', 'calculator', 190, PREINSTALLED),
  calendar: createApp('com.example.calendar', 'Calendar', 'calendar', 355, PREINSTALLED),
  clock: createApp('com.android.deskclock', 'Clock', 'clock', 235, PREINSTALLED),
  contacts: createApp('com.android.contacts', 'Contacts', 'person', 200, PREINSTALLED),
  files: createApp('com.example.files', 'Files', 'folder', 32, PREINSTALLED),
  store: createApp('com.android.vending', 'Play Store', 'play', 165, PREINSTALLED),
  launcher: createApp('com.android.launcher3', 'Home screen', 'grid', 210, {
    ...PREINSTALLED,
    hasLauncherIcon: false,
  }),
  systemUi: createApp('com.android.systemui', 'System UI', 'sliders', 150, {
    ...PREINSTALLED,
    hasLauncherIcon: false,
  }),
  wallet: createApp('com.example.wallet', 'Wallet', 'card', 262),
  bank: createApp(
    'com.example.harbourbank',
    'Harbour Bank',
    'bank',
    214,
    grantPermissions('CAMERA'),
  ),
  mail: createApp('com.example.mail', 'Mail', 'mail', 2, grantPermissions('READ_CONTACTS')),
  chat: createApp('com.example.chatter', 'Chatter', 'chat', 140, {
    ...grantPermissions('CAMERA', 'RECORD_AUDIO', 'READ_CONTACTS', 'RECEIVE_BOOT_COMPLETED'),
    services: createServices('com.example.chatter.CallService', 'camera', 'microphone'),
  }),
  videoCalls: createApp('com.example.huddle', 'Huddle', 'person', 245, {
    ...grantPermissions('CAMERA', 'RECORD_AUDIO'),
    services: createServices('com.example.huddle.MeetingService', 'camera', 'microphone'),
  }),
  voiceRecorder: createApp('com.example.voicerecorder', 'Voice Recorder', 'microphone', 345, {
    ...grantPermissions('RECORD_AUDIO'),
    services: createServices('com.example.voicerecorder.RecordingService', 'microphone'),
  }),
  social: createApp('com.example.glimpse', 'Glimpse', 'camera', 315, {
    ...WITH_ADVERTISING,
    ...grantPermissions('CAMERA', 'RECORD_AUDIO', 'ACCESS_FINE_LOCATION'),
  }),
  maps: createApp('com.example.maps', 'Maps', 'pin', 125, grantPermissions('ACCESS_FINE_LOCATION')),
  music: createApp('com.example.tempo', 'Tempo Music', 'music', 285, WITH_ANALYTICS),
  video: createApp('com.example.reelbox', 'Reelbox', 'play', 350, WITH_ANALYTICS),
  notes: createApp('com.example.notes', 'Notes', 'lines', 36),
  weather: createApp('com.example.weather', 'Weather', 'cloud', 196, WITH_ADVERTISING),
  shop: createApp('com.example.dealcart', 'DealCart', 'bag', 16, WITH_ADVERTISING),
  food: createApp('com.example.quickbite', 'QuickBite', 'bag', 352, WITH_ANALYTICS),
  fitness: createApp('com.example.stride', 'Stride', 'heart', 335),
  reader: createApp('com.example.pageturn', 'Pageturn', 'book', 26),
  news: createApp('com.example.dailybrief', 'Daily Brief', 'lines', 222, WITH_ANALYTICS),
  transit: createApp('com.example.citytransit', 'City Transit', 'pin', 178),
  authenticator: createApp('com.example.authenticator', 'Authenticator', 'shield', 230),
  cloudDrive: createApp('com.example.clouddrive', 'Cloud Drive', 'cloud', 216),
  game: createApp('com.example.tilequest', 'Tile Quest', 'grid', 275, WITH_ADVERTISING),
  languages: createApp('com.example.wordwise', 'Wordwise', 'book', 105),
  podcasts: createApp('com.example.earshot', 'Earshot Podcasts', 'microphone', 268, SIDELOADED),
  flashlight: createApp('com.example.flashlightpro', 'Flashlight Pro', 'bolt', 34, {
    ...SIDELOADED,
    ...WITH_ADVERTISING,
    ...grantPermissions('CAMERA', 'ACCESS_FINE_LOCATION'),
    services: createServices('com.example.flashlightpro.TorchService', 'camera'),
  }),
};

/** Made-up threats that the simulator can install. */
export const PREVIEW_THREAT_APPS = {
  stalkerware: createApp(FAKE_THREATS.stalkerwarePackageName, 'Sync Service', 'sync', 205, {
    ...SIDELOADED,
    ...grantPermissions('READ_SMS', 'RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'READ_CALL_LOG'),
    hasLauncherIcon: false,
    isAccessibilityEnabled: true,
    hasNotificationAccess: true,
  }),
  monitoring: createApp(
    FAKE_THREATS.monitoringPackageName,
    'Family Beacon',
    'pin',
    280,
    grantPermissions('ACCESS_FINE_LOCATION'),
  ),
  disguised: createApp('com.example.devicehealth', 'Device Health', 'heart', 150, {
    ...SIDELOADED,
    hasLauncherIcon: false,
    isAccessibilityEnabled: true,
    isDeviceAdmin: true,
  }),
};
