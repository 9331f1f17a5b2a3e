import { type KotlinSubclass, MODULE_NAMESPACE } from './kotlinDeclarations';
import { getDifference } from './sourceFiles';
import { findElements, getAndroidName, type XmlElement } from './xml';

const PERMISSION_PREFIX = 'android.permission.';

interface ActionRule {
  /** The component's `android:permission`, which keeps other apps from calling it. */
  callerPermission?: string;
  usedPermission?: string;
  metaDataName?: string;
}

const RULES_BY_ACTION: Partial<Record<string, ActionRule>> = {
  'android.accessibilityservice.AccessibilityService': {
    callerPermission: 'BIND_ACCESSIBILITY_SERVICE',
    metaDataName: 'android.accessibilityservice',
  },
  'android.app.action.DEVICE_ADMIN_ENABLED': {
    callerPermission: 'BIND_DEVICE_ADMIN',
    metaDataName: 'android.app.device_admin',
  },
  'android.intent.action.BOOT_COMPLETED': { usedPermission: 'RECEIVE_BOOT_COMPLETED' },
  'android.provider.Telephony.SMS_RECEIVED': {
    callerPermission: 'BROADCAST_SMS',
    usedPermission: 'RECEIVE_SMS',
  },
  'android.service.notification.NotificationListenerService': {
    callerPermission: 'BIND_NOTIFICATION_LISTENER_SERVICE',
  },
};

const PERMISSIONS_BY_SERVICE_TYPE: Partial<Record<string, string[]>> = {
  camera: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_CAMERA', 'CAMERA'],
  microphone: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_MICROPHONE', 'RECORD_AUDIO'],
  specialUse: ['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_SPECIAL_USE'],
};

/** Returns the permissions that remain after Gradle has merged `manifests`. */
export function getMergedPermissions(manifests: XmlElement[]): string[] {
  const elements = manifests.flatMap((manifest) => findElements(manifest, 'uses-permission'));
  const removals = elements.filter(({ attributes }) => attributes['tools:node'] === 'remove');
  return getDifference(elements.map(getAndroidName), removals.map(getAndroidName));
}

function getClassName(component: XmlElement): string {
  const name = getAndroidName(component);
  return name.startsWith('.') ? MODULE_NAMESPACE + name : name;
}

function findMissingRequirements(component: XmlElement, permissions: string[]): string[] {
  const { attributes } = component;
  const rules = findElements(component, 'action').flatMap(
    (action) => RULES_BY_ACTION[getAndroidName(action)] ?? [],
  );
  const serviceTypes = attributes['android:foregroundServiceType']?.split('|') ?? [];
  const usedPermissions = [
    ...rules.flatMap((rule) => rule.usedPermission ?? []),
    ...serviceTypes.flatMap((type) => PERMISSIONS_BY_SERVICE_TYPE[type] ?? []),
  ].map((name) => PERMISSION_PREFIX + name);
  const callerPermissions = rules
    .flatMap((rule) => rule.callerPermission ?? [])
    .map((name) => PERMISSION_PREFIX + name);
  const requiredMetaData = rules.flatMap((rule) => rule.metaDataName ?? []);
  const declaredMetaData = findElements(component, 'meta-data').map(getAndroidName);
  return [
    ...getDifference(['android:exported'], Object.keys(attributes)),
    ...getDifference(usedPermissions, permissions).map((name) => `uses-permission ${name}`),
    ...callerPermissions
      .filter((name) => name !== attributes['android:permission'])
      .map((name) => `android:permission ${name}`),
    ...getDifference(requiredMetaData, declaredMetaData).map((name) => `meta-data ${name}`),
  ];
}

/** A named receiver class counts as a manifest component; runtime ones use `RuntimeReceiver`. */
export function findComponentProblems(
  moduleManifest: XmlElement,
  subclasses: KotlinSubclass[],
  permissions: string[],
): string[] {
  const components = findElements(moduleManifest, 'application').flatMap((application) =>
    findElements(application, 'activity', 'provider', 'receiver', 'service'),
  );
  const declaredNames = components.map(getClassName);
  const implementedNames = subclasses
    .filter(({ superclassName }) => /(Activity|Provider|Receiver|Service)$/.test(superclassName))
    .map(({ qualifiedName }) => qualifiedName);
  return [
    ...getDifference(declaredNames, implementedNames).map(
      (name) => `Component ${name} has no Kotlin class`,
    ),
    ...getDifference(implementedNames, declaredNames).map(
      (name) => `Component ${name} is missing from AndroidManifest.xml`,
    ),
    ...components.flatMap((component) =>
      findMissingRequirements(component, permissions).map(
        (requirement) => `Component ${getClassName(component)} needs ${requirement}`,
      ),
    ),
  ];
}
