import { formatISO } from 'date-fns/formatISO';
import type { TFunction } from 'i18next';

import { describeReason } from './describeApp';
import type { InstalledApp } from '../../ports/packageInventory';
import type { AppReason } from '../../services/scan/appResult';

/** Returns a plain-text report. Its times carry their UTC offset, for a reader elsewhere. */
export function formatEvidence(
  app: InstalledApp,
  reasons: AppReason[],
  nowMs: number,
  t: TFunction,
): string {
  function formatLine(name: string, value: string | null): string {
    return t('scan.evidence.line', { name, value: value ?? t('scan.evidence.notRecorded') });
  }

  function formatSection(heading: string, items: string[]): string[] {
    return items.length === 0 ? [] : ['', heading, ...items.map((item) => `- ${item}`)];
  }

  const lines = [
    t('scan.evidence.title'),
    '',
    formatLine(t('scan.evidence.createdAt'), formatISO(nowMs)),
    formatLine(t('scan.evidence.label'), app.label),
    formatLine(t('scan.detail.packageName'), app.packageName),
    formatLine(t('scan.detail.version'), app.versionName),
    formatLine(t('scan.evidence.installedAt'), formatISO(app.installedAtMs)),
    formatLine(t('scan.detail.updated'), formatISO(app.updatedAtMs)),
    formatLine(t('scan.evidence.installer'), app.installerPackageName),
    ...formatSection(
      t('scan.evidence.findings'),
      reasons.map((reason) => describeReason(reason, t)),
    ),
    ...formatSection(t('scan.evidence.permissions'), app.grantedPermissions),
    ...formatSection(t('scan.evidence.certificates'), app.certificateDigests),
  ];
  // The app chooses its label and version, and could forge further lines with them.
  return lines.map((line) => `${line.replace(/\s+/g, ' ')}\n`).join('');
}
