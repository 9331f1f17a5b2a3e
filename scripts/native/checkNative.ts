import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBindings } from './checkBindings';
import { checkBundles } from './checkBundles';
import { checkManifest } from './checkManifest';
import { getDifference } from './sourceFiles';

/** Returns one message per problem. `outputDirectory` is empty, and is deleted afterwards. */
type Check = (outputDirectory: string) => string[];

const CHECKS_BY_NAME: Record<string, Check> = {
  bindings: checkBindings,
  manifest: checkManifest,
  bundles: checkBundles,
};

function runCheck(name: string, check: Check): void {
  const outputDirectory = mkdtempSync(join(tmpdir(), `lapwing-${name}-`));
  try {
    const problems = check(outputDirectory);
    if (problems.length === 0) {
      console.log(`${name}: passed`);
    } else {
      console.error([`${name}: failed`, ...problems].join('\n  '));
      process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

const knownNames = Object.keys(CHECKS_BY_NAME);
const requestedNames = process.argv.slice(2);
const unknownNames = getDifference(requestedNames, knownNames);
if (unknownNames.length > 0) {
  console.error(`Unknown check ${unknownNames.join(', ')}; expected ${knownNames.join(', ')}`);
  process.exit(2);
}

for (const [name, check] of Object.entries(CHECKS_BY_NAME)) {
  if (requestedNames.length === 0 || requestedNames.includes(name)) {
    runCheck(name, check);
  }
}
