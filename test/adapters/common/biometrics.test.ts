import { createSecureStore } from './libraryDoubles';
import { createBiometrics } from '../../../src/adapters/common/biometrics';

const SecurityLevel = { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 };
const AuthenticationType = { FINGERPRINT: 1, FACIAL_RECOGNITION: 2 };

function createAdapter(levelName = 'BIOMETRIC_STRONG', typeNames = []) {
  const secureStore = createSecureStore();
  const localAuthentication = {
    AuthenticationType,
    SecurityLevel,
    supportedAuthenticationTypesAsync: async () =>
      typeNames.map((name) => AuthenticationType[name]),
    getEnrolledLevelAsync: async () => SecurityLevel[levelName],
  };
  return {
    secureStore,
    biometrics: createBiometrics(secureStore, localAuthentication, () => 'lapwing'),
  };
}

it.each([
  ['NONE', false],
  ['SECRET', false],
  ['BIOMETRIC_WEAK', false],
  ['BIOMETRIC_STRONG', true],
])('reports the level %s as enrolled: %s', async (levelName, expected) => {
  expect(await createAdapter(levelName).biometrics.isEnrolled()).toBe(expected);
});

it.each([
  [['FINGERPRINT'], 'fingerprint'],
  [['FINGERPRINT', 'FACIAL_RECOGNITION'], 'fingerprint'],
  [['FACIAL_RECOGNITION'], 'face'],
])('reports the sensors %j as the kind %s', async (typeNames, expectedKind) => {
  const { biometrics } = createAdapter('BIOMETRIC_STRONG', typeNames);

  expect(await biometrics.getKind()).toBe(expectedKind);
});

it('stores the secret behind authentication in a keychain service of its own', async () => {
  const { biometrics, secureStore } = createAdapter();

  await biometrics.storeSecret('secret', 'Turn on');

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('biometricSecret', 'secret', {
    keychainService: 'lapwing.biometric',
    keychainAccessible: 'whenPasscodeSet',
    requireAuthentication: true,
    authenticationPrompt: 'Turn on',
  });
});

it('reads the stored secret', async () => {
  const { biometrics } = createAdapter();
  await biometrics.storeSecret('secret', 'Turn on');

  expect(await biometrics.readSecret('Unlock')).toEqual({ status: 'success', secret: 'secret' });
});

it('reports a deleted secret as invalidated', async () => {
  const { biometrics } = createAdapter();
  await biometrics.storeSecret('secret', 'Turn on');

  await biometrics.deleteSecret();

  expect(await biometrics.readSecret('Unlock')).toEqual({ status: 'invalidated' });
});

it('resolves to false when the prompt for storing fails', async () => {
  const { biometrics, secureStore } = createAdapter();
  secureStore.setItemAsync.mockRejectedValue(new Error('Lockout'));

  expect(await biometrics.storeSecret('secret', 'Turn on')).toBe(false);
});

it.each([
  ['User canceled the authentication. Cancel', 'cancelled'],
  ['User canceled the operation.', 'cancelled'],
  ['Lockout. Too many attempts.', 'unavailable'],
  ['User interaction is not allowed.', 'unavailable'],
])('maps the prompt failure "%s" to %s', async (message, status) => {
  const { biometrics, secureStore } = createAdapter();
  secureStore.getItemAsync.mockRejectedValue(new Error(message));

  expect(await biometrics.readSecret('Unlock')).toEqual({ status });
});
