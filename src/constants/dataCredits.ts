export interface DataCredit {
  name: string;
  use: 'spyware' | 'trackers' | 'links' | 'spam';
  attribution: string;
  licence: string;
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
    attribution: 'Unicode, Inc.',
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

/** The notice that the MIT licence requires beside each copyright line. */
export const MIT_PERMISSION_NOTICE = `Permission is hereby granted, free of charge, to any person obtaining a copy of this software and associated documentation files (the "Software"), to deal in the Software without restriction, including without limitation the rights to use, copy, modify, merge, publish, distribute, sublicense, and/or sell copies of the Software, and to permit persons to whom the Software is furnished to do so, subject to the following conditions:

The above copyright notice and this permission notice shall be included in all copies or substantial portions of the Software.

THE SOFTWARE IS PROVIDED "AS IS", WITHOUT WARRANTY OF ANY KIND, EXPRESS OR IMPLIED, INCLUDING BUT NOT LIMITED TO THE WARRANTIES OF MERCHANTABILITY, FITNESS FOR A PARTICULAR PURPOSE AND NONINFRINGEMENT. IN NO EVENT SHALL THE AUTHORS OR COPYRIGHT HOLDERS BE LIABLE FOR ANY CLAIM, DAMAGES OR OTHER LIABILITY, WHETHER IN AN ACTION OF CONTRACT, TORT OR OTHERWISE, ARISING FROM, OUT OF OR IN CONNECTION WITH THE SOFTWARE OR THE USE OR OTHER DEALINGS IN THE SOFTWARE.`;
