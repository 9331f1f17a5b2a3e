/** Collects the licence texts of the production dependencies for the About screen. */
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { PackageLicence } from '../src/constants/packageLicences';

const OUTPUT_PATH = 'assets/generated/licences.json';
const LICENCE_FILE_PATTERN = /^(licen[cs]e|copying|copyright|notice)/i;

const lockfileSchema = z.object({
  packages: z.record(
    z.string(),
    z.object({
      license: z.string().default(''),
      dev: z.boolean().default(false),
      devOptional: z.boolean().default(false),
      optional: z.boolean().default(false),
    }),
  ),
});

/** Joins the lines of each paragraph, which are wrapped too wide for a phone. */
function readLicenceText(packageDirectory: string): string {
  return readdirSync(packageDirectory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENCE_FILE_PATTERN.test(entry.name))
    .flatMap(({ name }) => readFileSync(path.join(packageDirectory, name), 'utf8').split(/\n\s*\n/))
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

const { packages } = lockfileSchema.parse(JSON.parse(readFileSync('package-lock.json', 'utf8')));
const licencesByName = new Map<string, PackageLicence>();
for (const [directory, { license, dev, devOptional, optional }] of Object.entries(packages)) {
  // Optional packages are the build tools' binaries, which differ between machines.
  if (directory !== '' && !dev && !devOptional && !optional) {
    const name = directory.replace(/.*node_modules\//, '');
    licencesByName.set(name, { name, licence: license, text: readLicenceText(directory) });
  }
}
const licences = [...licencesByName.values()].sort((left, right) =>
  left.name.localeCompare(right.name),
);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licences));
