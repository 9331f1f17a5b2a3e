import type { LinkReadingScope } from '../../ports/linkSource';

interface WatchedApp {
  packageName: string;
  label: string;
}

interface Browser extends WatchedApp {
  addressBarNames: string[];
}

const CHROMIUM_BAR = ['url_bar'];
const FIREFOX_BAR = ['mozac_browser_toolbar_url_view', 'ADDRESSBAR_URL_BOX'];
const OPERA_BAR = ['url_field'];

export const BROWSERS: Browser[] = [
  { packageName: 'com.brave.browser', label: 'Brave', addressBarNames: CHROMIUM_BAR },
  { packageName: 'com.android.chrome', label: 'Chrome', addressBarNames: CHROMIUM_BAR },
  {
    packageName: 'com.duckduckgo.mobile.android',
    label: 'DuckDuckGo',
    addressBarNames: ['omnibarTextInput'],
  },
  { packageName: 'com.ecosia.android', label: 'Ecosia', addressBarNames: CHROMIUM_BAR },
  { packageName: 'com.microsoft.emmx', label: 'Edge', addressBarNames: CHROMIUM_BAR },
  { packageName: 'org.mozilla.firefox', label: 'Firefox', addressBarNames: FIREFOX_BAR },
  {
    packageName: 'org.mozilla.focus',
    label: 'Firefox Focus',
    addressBarNames: [...FIREFOX_BAR, 'display_url'],
  },
  { packageName: 'com.opera.browser', label: 'Opera', addressBarNames: OPERA_BAR },
  { packageName: 'com.opera.mini.native', label: 'Opera Mini', addressBarNames: OPERA_BAR },
  {
    packageName: 'com.sec.android.app.sbrowser',
    label: 'Samsung Internet',
    addressBarNames: ['location_bar_edit_text'],
  },
  { packageName: 'com.vivaldi.browser', label: 'Vivaldi', addressBarNames: CHROMIUM_BAR },
  {
    packageName: 'com.yandex.browser',
    label: 'Yandex Browser',
    addressBarNames: ['bro_omnibar_address_title_text', 'bro_omnibox_collapsed_title'],
  },
];

export const MESSAGING_APPS: WatchedApp[] = [
  { packageName: 'com.discord', label: 'Discord' },
  { packageName: 'com.google.android.apps.messaging', label: 'Google Messages' },
  { packageName: 'com.kakao.talk', label: 'KakaoTalk' },
  { packageName: 'jp.naver.line.android', label: 'LINE' },
  { packageName: 'com.android.mms', label: 'Messaging' },
  { packageName: 'com.facebook.orca', label: 'Messenger' },
  { packageName: 'com.samsung.android.messaging', label: 'Samsung Messages' },
  { packageName: 'org.thoughtcrime.securesms', label: 'Signal' },
  { packageName: 'org.telegram.messenger', label: 'Telegram' },
  { packageName: 'com.viber.voip', label: 'Viber' },
  { packageName: 'com.whatsapp', label: 'WhatsApp' },
  { packageName: 'com.whatsapp.w4b', label: 'WhatsApp Business' },
];

export const LINK_READING_SCOPE: LinkReadingScope = {
  addressBarIds: BROWSERS.flatMap(({ packageName, addressBarNames }) =>
    addressBarNames.map((name) => `${packageName}:id/${name}`),
  ),
  messagingPackageNames: MESSAGING_APPS.map(({ packageName }) => packageName),
};

export function getWatchedAppLabel(packageName: string): string {
  const app = [...BROWSERS, ...MESSAGING_APPS].find((entry) => entry.packageName === packageName);
  return app?.label ?? packageName;
}
