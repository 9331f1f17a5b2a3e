import type { InstalledApp } from '../../ports/packageInventory';
import type { Signature } from '../../ports/signatures';

const PERMISSION_PREFIX = 'android.permission.';

/** An app declares accessibility and device admin on a component, not as `uses-permission`. */
function listDeclaredPermissions(app: InstalledApp): (string | null)[] {
  return [
    ...app.requestedPermissions,
    ...app.services.map(({ permission }) => permission),
    app.isAccessibilityEnabled ? `${PERMISSION_PREFIX}BIND_ACCESSIBILITY_SERVICE` : null,
    app.hasDeviceAdminReceiver || app.isDeviceAdmin
      ? `${PERMISSION_PREFIX}BIND_DEVICE_ADMIN`
      : null,
  ];
}

/** `A|B+C` needs C, and either A or B. */
function parseCombination(value: string): string[][] {
  return value.split('+').map((term) => term.split('|').map((name) => PERMISSION_PREFIX + name));
}

/** Returns a function that lists the names of the combinations that an app declares. */
export function createCombinationMatcher(signatures: Signature[]): (app: InstalledApp) => string[] {
  const combinations = signatures
    .filter(({ kind }) => kind === 'permissionCombo')
    .map(({ name, value }) => ({ name, terms: parseCombination(value) }));
  return (app) => {
    const declaredPermissions = listDeclaredPermissions(app);
    const isDeclared = (permission: string): boolean => declaredPermissions.includes(permission);
    return combinations
      .filter(({ terms }) => terms.every((alternatives) => alternatives.some(isDeclared)))
      .map(({ name }) => name);
  };
}
