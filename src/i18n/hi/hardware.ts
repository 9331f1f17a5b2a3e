import type { hardware as english } from '../en/hardware';
import type { Translation } from '../translation';

export const hardware: Translation<typeof english> = {
  title: 'हार्डवेयर मॉनिटर',
  sensors: { camera: 'कैमरा', microphone: 'माइक', both: 'कैमरा और माइक', none: 'अब ऐक्सेस नहीं' },
  flaggedCount_one: '{{count}} संदिग्ध',
  flaggedCount_other: '{{count}} संदिग्ध',
  useCount_one: '{{count}} बार',
  useCount_other: '{{count}} बार',
  switchTitle: 'निगरानी',
  status: {
    off: { badge: 'बंद', detail: 'बंद रहने पर कुछ दर्ज नहीं होता' },
    starting: { badge: 'शुरू हो रही', detail: 'शुरू हो रही है…' },
    stopped: { badge: 'रुकी है', detail: 'कुछ इस्तेमाल छूट सकते हैं' },
    limited: { badge: 'सीमित', detail: 'इस्तेमाल दर्ज हो रहा है, ऐप का नाम नहीं' },
    on: { badge: 'चालू', detail: 'दूसरे ऐप का हर इस्तेमाल दर्ज हो रहा है' },
  },
  stopped: {
    title: 'निगरानी रुक गई है',
    message: 'फ़ोन Lapwing को बैकग्राउंड में चलने नहीं दे रहा। उसकी बैटरी सेटिंग देखें।',
    action: 'ऐप की जानकारी',
  },
  usageAccessReason: 'इस्तेमाल का ऐक्सेस दें, वरना ऐप का नाम या संदिग्ध ऐप पता नहीं चलेगा।',
  notificationsReason: 'संदिग्ध ऐप के अलर्ट के लिए नोटिफ़िकेशन की अनुमति दें।',
  intro: {
    title: 'अभी कोई इतिहास नहीं',
    message:
      'निगरानी चालू करने पर इतिहास शुरू होगा। फिर कोई ऐप बैकग्राउंड में बार-बार कैमरा या माइक चलाए, तो Lapwing आपको बताएगा।',
    action: 'निगरानी चालू करें',
  },
  chart: {
    title: 'पिछले 7 दिन',
    unit_one: 'बार इस्तेमाल दिखा',
    unit_other: 'बार इस्तेमाल दिखा',
    summary_one: 'पिछले 7 दिनों में {{count}} बार इस्तेमाल दिखा',
    summary_other: 'पिछले 7 दिनों में {{count}} बार इस्तेमाल दिखा',
    fullDay: 'पूरी निगरानी',
    partialDay: 'अधूरी निगरानी',
    flaggedDay: 'संदिग्ध ऐप',
    fullReadout_one: '{{day}}: {{count}} बार',
    fullReadout_other: '{{day}}: {{count}} बार',
    partialReadout_one: '{{day}}: {{count}} बार, अधूरी निगरानी',
    partialReadout_other: '{{day}}: {{count}} बार, अधूरी निगरानी',
    gapReadout: '{{day}}: निगरानी नहीं हुई',
    coverage: '{{duration}} निगरानी हुई। बाकी समय के इस्तेमाल का पता नहीं।',
    briefCoverage: 'एक मिनट से कम निगरानी हुई। बाकी समय के इस्तेमाल का पता नहीं।',
  },
  views: {
    label: 'दिखाएँ',
    apps: {
      name: 'ऐप',
      emptyTitle: 'किसी ऐप के पास ऐक्सेस नहीं',
      emptyMessage: 'आपके किसी दूसरे ऐप को कैमरे या माइक की अनुमति नहीं है।',
      footer: 'अनुमतियाँ बदलने के लिए ऐप पर टैप करें। सिस्टम की सेवाएँ इस्तेमाल के बाद ही दिखती हैं।',
    },
    history: {
      name: 'इतिहास',
      emptyTitle: 'अभी कुछ दर्ज नहीं',
      emptyMessage: 'निगरानी चालू रहने पर हर इस्तेमाल यहाँ दिखेगा।',
      footer: 'इतिहास 7 दिन रहता है। Lapwing का अपना इस्तेमाल नहीं गिना जाता।',
    },
  },
  sections: {
    flagged: 'संदिग्ध',
    used: 'पिछले 7 दिनों में इस्तेमाल',
    permitted: 'ऐक्सेस वाले ऐप',
    unused: 'ऐक्सेस है, इस्तेमाल नहीं दिखा',
  },
  notMonitored: 'निगरानी नहीं हुई',
  lastUse: 'पिछला इस्तेमाल: {{time}}',
  lastLikelyUse: 'पिछला संभावित इस्तेमाल: {{time}}',
  backgroundUseCount_one: 'शायद {{count}} बार बैकग्राउंड में इस्तेमाल',
  backgroundUseCount_other: 'शायद {{count}} बार बैकग्राउंड में इस्तेमाल',
  unknownApp: 'अज्ञात ऐप',
  unknownAppDetail: 'कॉल थी, या ऐप का अंदाज़ा नहीं लगा',
  removedApp: 'हटाया गया ऐप',
  unreadApp: 'ऐप का नाम नहीं मिला',
  appStates: { onScreen: 'शायद यही, स्क्रीन पर', background: 'शायद यही, बैकग्राउंड में' },
  listIncomplete: { title: 'कुछ ऐप की जानकारी नहीं मिली', message: 'इस सूची में कुछ ऐप छूटे हो सकते हैं।' },
  settingsFailed: 'सेटिंग का पेज नहीं खुला।',
  explanation: {
    title: 'यह कैसे काम करता है',
    likely: {
      title: 'अंदाज़ा है, पक्की बात नहीं',
      message:
        'Android यह नहीं बताता कि ऐप कौन-सा है। Lapwing उस ऐक्सेस वाले ऐप का नाम देता है जो स्क्रीन पर था, या जो अकेला बैकग्राउंड में रिकॉर्ड कर सकता था।',
    },
    unknown: {
      title: 'अज्ञात ऐप',
      message:
        'कॉल, फ़ेस अनलॉक और वे इस्तेमाल जिनमें किसी एक ऐप का अंदाज़ा न लगे। इनसे कोई ऐप संदिग्ध नहीं बनता।',
    },
    flag: {
      title: 'ऐप संदिग्ध कब माना जाता है',
      message: 'जब 7 दिनों में {{threshold}} से ज़्यादा बार बैकग्राउंड इस्तेमाल का अंदाज़ा हो।',
    },
    exact: { title: 'पक्का रिकॉर्ड', message: 'Android 12 और उसके बाद यह प्राइवेसी डैशबोर्ड में मिलता है।' },
    action: 'प्राइवेसी सेटिंग खोलें',
  },
  alert: {
    title: 'एक ऐप बार-बार कैमरा या माइक चला रहा है',
    body_one: '7 दिनों में शायद {{count}} बार बैकग्राउंड में। हार्डवेयर मॉनिटर में देखें।',
    body_other: '7 दिनों में शायद {{count}} बार बैकग्राउंड में। हार्डवेयर मॉनिटर में देखें।',
    event: 'हार्डवेयर मॉनिटर को संदिग्ध ऐप मिला',
  },
};
