const STORE_NAMES_BY_INSTALLER = new Map<string | null, string>([
  ['com.amazon.venezia', 'Amazon Appstore'],
  ['com.android.vending', 'Google Play'],
  ['com.bbk.appstore', 'V-Appstore'],
  ['com.heytap.market', 'App Market'],
  ['com.hihonor.appmarket', 'Honor App Market'],
  ['com.huawei.appmarket', 'AppGallery'],
  ['com.oppo.market', 'App Market'],
  ['com.sec.android.app.samsungapps', 'Galaxy Store'],
  ['com.vivo.appstore', 'V-Appstore'],
  ['com.xiaomi.market', 'GetApps'],
  ['com.xiaomi.mipicks', 'GetApps'],
  ['org.fdroid.fdroid', 'F-Droid'],
]);

/** Returns null when `installerPackageName` is not an official store. */
export function getStoreName(installerPackageName: string | null): string | null {
  return STORE_NAMES_BY_INSTALLER.get(installerPackageName) ?? null;
}
