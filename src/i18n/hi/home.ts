import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  neverScanned: 'अब तक कोई स्कैन नहीं',
  lastScan: 'पिछला स्कैन: {{day}}, {{time}}',
  scanNow: 'अभी स्कैन करें',
  score: {
    label: 'सुरक्षा स्कोर 100 में से {{value}}',
    outOf: '/100',
    ratings: {
      notScanned: 'स्कैन बाकी है',
      safe: 'अच्छी सुरक्षा',
      warning: 'ध्यान दें',
      dangerous: 'खतरे में',
    },
    runFirstScan: 'पहला स्कैन चलाएँ',
    runFirstScanHint: 'स्कोर में वही गिना जाता है जो जाँचा गया हो।',
    nothingToFix: 'कोई कमी नहीं मिली',
    nothingToFixHint: 'पिछले स्कैन में स्कोर घटाने वाला कुछ नहीं मिला।',
    fault: 'सुरक्षा अधूरी है',
    faultHint: 'ऊपर की चेतावनी स्कोर में नहीं गिनी जाती।',
    thingsToFix_one: '{{count}} चीज़ ठीक करें',
    thingsToFix_other: '{{count}} चीज़ें ठीक करें',
    deductions: {
      dangerousApps: 'खतरनाक ऐप मिले',
      rooted: 'रूट होने के संकेत',
      insecureWifi: 'वाई-फ़ाई असुरक्षित है',
      linkProtectionOff: 'लिंक सुरक्षा बंद है',
      noCredential: 'पिन या पासवर्ड नहीं है',
    },
  },
  alarms: 'अलार्म',
  armedCount: '{{count}} चालू',
  recentActivity: 'हाल की गतिविधि',
  seeAll: 'सभी देखें',
};
