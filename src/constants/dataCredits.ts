import type { LICENCE_NOTICES } from './licenceNotices';

export interface DataCredit {
  name: string;
  use: 'spyware' | 'trackers' | 'links' | 'spam';
  attribution: string;
  licence: keyof typeof LICENCE_NOTICES;
  source: string;
}

/** The public data from which the bundled lists and the spam model are derived. */
export const DATA_CREDITS: DataCredit[] = [
  {
    name: 'Stalkerware indicators',
    use: 'spyware',
    attribution: 'Echap',
    licence: 'CC BY 4.0',
    source: 'github.com/AssoEchap/stalkerware-indicators',
  },
  {
    name: 'MVT indicators',
    use: 'spyware',
    attribution: 'Copyright (c) 2022 MVT',
    licence: 'MIT',
    source: 'github.com/mvt-project/mvt-indicators',
  },
  {
    name: 'Amnesty Tech investigations',
    use: 'spyware',
    attribution: 'Amnesty International',
    licence: 'CC BY 2.0',
    source: 'github.com/AmnestyTech/investigations',
  },
  {
    name: 'Exodus tracker database',
    use: 'trackers',
    attribution: 'Exodus Privacy',
    licence: 'ODbL 1.0, DbCL 1.0',
    source: 'reports.exodus-privacy.eu.org',
  },
  {
    name: 'Phishing.Database',
    use: 'links',
    attribution:
      'Copyright (c) 2018-2026 Mitchell Krog, Nissar Chababy, Phishing.Database Contributors',
    licence: 'MIT',
    source: 'github.com/Phishing-Database/Phishing.Database',
  },
  {
    name: 'Chrome UX Report',
    use: 'links',
    attribution: 'Google',
    licence: 'CC BY 4.0',
    source: 'github.com/zakird/crux-top-lists',
  },
  {
    name: 'Unicode confusables',
    use: 'links',
    attribution: 'Copyright (c) 1991-2020 Unicode, Inc.',
    licence: 'Unicode License',
    source: 'unicode.org/reports/tr39',
  },
  {
    name: 'SMS Spam Collection',
    use: 'spam',
    attribution: 'Almeida, Gómez Hidalgo, Yamakami',
    licence: 'CC BY 4.0',
    source: 'UCI Machine Learning Repository',
  },
  {
    name: 'SMS phishing dataset',
    use: 'spam',
    attribution: 'Sandhya Mishra, Devpriya Soni',
    licence: 'CC BY 4.0',
    source: 'doi:10.17632/f45bkkt8pr.1',
  },
  {
    name: 'Smishing dataset, IMC 2025',
    use: 'spam',
    attribution: 'Agarwal, Papasavva, Suarez-Tangil, Vasek',
    licence: 'CC BY 4.0',
    source: 'github.com/reportsmishing/Smishing-Dataset-IMC25',
  },
  {
    name: 'India spam SMS',
    use: 'spam',
    attribution: 'Copyright (c) 2024 JuniorAlive',
    licence: 'MIT',
    source: 'github.com/junioralive/india-spam-sms-classification',
  },
  {
    name: 'SmishX',
    use: 'spam',
    attribution: 'Copyright (c) 2025 YizhuWang',
    licence: 'MIT',
    source: 'github.com/yizhu-joy/SmishX',
  },
];
