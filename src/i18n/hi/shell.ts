import type { shell as english } from '../en/shell';
import type { Translation } from '../translation';

export const shell: Translation<typeof english> = {
  tabs: { home: 'होम', antiTheft: 'एंटी-थेफ़्ट', privacy: 'प्राइवेसी', scan: 'स्कैन', more: 'अन्य' },
  guard: {
    title: 'Lapwing चल रहा है',
    running: 'क्या चालू है, देखने के लिए टैप करें।',
    listening: 'ताली सुनने के लिए माइक चालू है। आवाज़ सेव नहीं होती।',
  },
  crash: { title: 'यह स्क्रीन रुक गई', message: 'आपके अलार्म और डेटा पर कोई असर नहीं पड़ा।' },
  storage: {
    writeFailedTitle: 'बदलाव सेव नहीं हो रहे',
    writeFailedMessage: 'फ़ोन में जगह खाली करें। Lapwing कोशिश करता रहेगा।',
    unreadableTitle: 'कुछ सेव डेटा पढ़ा नहीं जा रहा',
    unreadableMessage: 'उसे वैसा ही छोड़ दिया गया है। अपनी सेटिंग जाँचें।',
    repair: 'सुधारें',
    repairTitle: 'सेव डेटा सुधारें?',
    repairMessage:
      'Lapwing उसे दोबारा पढ़ेगा। जो सेटिंग और लॉग तब भी खराब हों, उन्हें अलग रखकर नए सिरे से शुरू करेगा। आपके पिन और वॉल्ट पर असर नहीं पड़ेगा।',
  },
  privacy: {
    subtitle: 'आपके ऐप, फ़ाइलें और सेंसर',
    vaultOnlySubtitle: 'आपकी निजी फ़ाइलें',
    metrics: {
      lockedApps_one: 'लॉक ऐप',
      lockedApps_other: 'लॉक ऐप',
      noneLocked: '0/{{lockCount}}',
      vaultItems_one: 'वॉल्ट आइटम',
      vaultItems_other: 'वॉल्ट आइटम',
      backedUp: 'बैकअप में',
      toReview: 'ध्यान दें',
      notChecked: 'जाँच नहीं हुई',
    },
    keepPrivate: 'निजी रखें',
    keepWatch: 'नज़र रखें',
  },
  more: { subtitle: 'सुरक्षा, कोर्स और सेटिंग', protection: 'सुरक्षा', phoneAndYou: 'फ़ोन और आप' },
};
