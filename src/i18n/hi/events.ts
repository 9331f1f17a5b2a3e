import type { events as english } from '../en/events';
import type { Translation } from '../translation';

export const events: Translation<typeof english> = {
  title: 'गतिविधि',
  count_one: '{{count}} घटना',
  count_other: '{{count}} घटनाएँ',
  emptyTitle: 'अभी तक कुछ नहीं हुआ',
  emptyMessage: 'अलार्म, घुसपैठिए और खतरे यहाँ दिखेंगे।',
  emptyAction: 'अलार्म चालू करें',
  alarmTriggered: '“{{name}}” बजा',
  alarmStopped: '“{{name}}” रुका',
  alarmStoppedDetail: '{{duration}} बाद',
  credentialRecovered: 'पिन या पासवर्ड रीसेट हुआ',
  credentialRecoveredDetail: 'रिकवरी कोड से',
  notificationRefused: 'एक अलर्ट दिखाया नहीं जा सका',
};
