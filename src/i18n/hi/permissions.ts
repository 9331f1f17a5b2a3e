import type { permissions as english } from '../en/permissions';
import type { Translation } from '../translation';

export const permissions: Translation<typeof english> = {
  needed: 'अनुमति चाहिए',
  allow: 'अनुमति दें',
  reasons: {
    accessibility: 'सुलभता में Lapwing चालू करें।',
    batteryExemption: 'Lapwing को बैकग्राउंड में चलने दें, वरना फ़ोन उसे रोक सकता है।',
    camera: 'घुसपैठियों की फ़ोटो के लिए कैमरे की अनुमति दें।',
    contacts: 'संपर्कों की अनुमति दें, ताकि आपके जानने वाले कभी ब्लॉक न हों।',
    deviceAdmin: 'Lapwing को डिवाइस एडमिन बनाएँ।',
    location: 'नेटवर्क का नाम पढ़ने के लिए लोकेशन चाहिए।',
    media: 'गैलरी से फ़ोटो और वीडियो लाने के लिए उनकी अनुमति दें।',
    microphone: 'ताली सुनने के लिए माइक की अनुमति दें।',
    notificationAccess: 'स्पैम साइलेंट करने के लिए नोटिफ़िकेशन ऐक्सेस दें।',
    notifications: 'अलर्ट पाने के लिए नोटिफ़िकेशन की अनुमति दें।',
    overlay: 'Lapwing को दूसरे ऐप के ऊपर दिखने दें।',
    sms: 'कमांड पाने के लिए SMS की अनुमति दें।',
    usageAccess: 'कौन-सा ऐप चल रहा था, यह जानने के लिए इस्तेमाल का ऐक्सेस दें।',
  },
  restricted: {
    link: 'सेटिंग धुंधली है या उस पर पाबंदी है?',
    title: 'पाबंदी वाली सेटिंग को अनुमति दें',
    message:
      'स्टोर के बाहर से आए ऐप के लिए Android यह सेटिंग रोकता है। “ऐप्लिकेशन की जानकारी” खोलें, ऊपर ⋮ पर टैप करें, “पाबंदी वाली सेटिंग को अनुमति दें” चुनें, फिर दोबारा कोशिश करें।',
    open: 'ऐप की जानकारी',
  },
};
