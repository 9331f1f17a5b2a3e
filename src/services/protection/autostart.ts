export interface AutostartSetting {
  /** Selects the instructions. */
  id: 'xiaomi' | 'huawei' | 'oppo' | 'vivo' | 'samsung' | 'asus';
  /** Lowercase values of `Build.MANUFACTURER`. */
  manufacturers: string[];
  /** The makers do not document these pages, and move them between versions. */
  componentNames: string[];
}

const AUTOSTART_SETTINGS: AutostartSetting[] = [
  {
    id: 'xiaomi',
    manufacturers: ['xiaomi', 'redmi', 'poco'],
    componentNames: [
      'com.miui.securitycenter/com.miui.permcenter.autostart.AutoStartManagementActivity',
    ],
  },
  {
    id: 'huawei',
    manufacturers: ['huawei', 'honor'],
    componentNames: ['com.huawei.systemmanager/.startupmgr.ui.StartupNormalAppListActivity'],
  },
  {
    id: 'oppo',
    manufacturers: ['oppo', 'realme', 'oneplus'],
    componentNames: [
      'com.coloros.safecenter/.startupapp.StartupAppListActivity',
      'com.coloros.safecenter/.permission.startup.StartupAppListActivity',
    ],
  },
  {
    id: 'vivo',
    manufacturers: ['vivo', 'iqoo'],
    componentNames: ['com.vivo.permissionmanager/.activity.BgStartUpManagerActivity'],
  },
  {
    id: 'samsung',
    manufacturers: ['samsung'],
    componentNames: ['com.samsung.android.lool/com.samsung.android.sm.ui.battery.BatteryActivity'],
  },
  {
    id: 'asus',
    manufacturers: ['asus'],
    componentNames: ['com.asus.mobilemanager/.autostart.AutoStartActivity'],
  },
];

/** Returns null for a maker that is not known to add such a setting. */
export function findAutostartSetting(manufacturer: string): AutostartSetting | null {
  const name = manufacturer.toLowerCase();
  return AUTOSTART_SETTINGS.find(({ manufacturers }) => manufacturers.includes(name)) ?? null;
}
