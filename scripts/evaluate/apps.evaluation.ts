import path from 'node:path';

import { z } from 'zod';

import type { InstalledApp } from '../../src/ports/packageInventory';
import { hasReason } from '../../src/services/scan/appResult';
import { createAppScanner } from '../../src/services/scan/appScanner';
import { createInstalledApp } from '../../test/builders';
import { printFigure, printRate, type Target } from '../measurement/printFigure';
import { readTable } from '../measurement/readTable';
import { buildSignatures } from '../signatures/buildSignatures';

/** Every app counts as store-installed, so that its install source cannot flag it. */
const rowSchema = z
  .object({
    package_name: z.string(),
    certificate_sha1: z.string().default(''),
    requested_permissions: z.string().default(''),
  })
  .transform((row) =>
    createInstalledApp({
      packageName: row.package_name,
      certificateDigests: [row.certificate_sha1.toLowerCase()],
      requestedPermissions: row.requested_permissions.split(','),
    }),
  );

export default function evaluateAppScanner(dataDirectory: string): void {
  const build = buildSignatures(path.join(dataDirectory, 'feeds'));
  const scanner = createAppScanner(build);

  function readApps(fileName: string): InstalledApp[] {
    return readTable(path.join(dataDirectory, 'apps', fileName), rowSchema);
  }

  function printRates(label: string, apps: InstalledApp[], target?: Target): void {
    const assessments = apps.map((app) => scanner.scanApp(app));
    const matches = assessments.filter((assessment) => hasReason(assessment, 'signature'));
    const dangerous = assessments.filter(({ verdict }) => verdict === 'dangerous');
    printRate(`${label}: signature match`, matches.length, apps.length, target);
    printRate(`${label}: dangerous`, dangerous.length, apps.length, target);
  }

  const samples = readApps('stalkerware_samples.tsv');
  printFigure('Signature list', build.signatureList.entryCount, 'entries');
  printRates('Stalkerware', samples, { atLeast: 97 });
  printRates(
    'Stalkerware, names only',
    samples.map((app) => ({ ...app, certificateDigests: [] })),
  );
  printRates('Preinstalled packages', readApps('preinstalled_packages.tsv'), { atMost: 0 });
  printRates('Store apps', readApps('store_app_permissions.tsv'), { atMost: 0 });
}
