import type * as LocalAuthentication from 'expo-local-authentication';
import type { SecureStoreOptions } from 'expo-secure-store';

import type { SecureStoreLibrary } from './keystore';
import type { Biometrics } from '../../ports/biometrics';

type AuthenticationLibrary = Pick<
  typeof LocalAuthentication,
  | 'AuthenticationType'
  | 'SecurityLevel'
  | 'getEnrolledLevelAsync'
  | 'supportedAuthenticationTypesAsync'
>;

const ENTRY_NAME = 'biometricSecret';

/** expo-secure-store has one error code for all prompt failures; only the message differs. */
const CANCELLATION_MESSAGE = 'User canceled';

/**
 * The prompt is expo-secure-store's, which is bound to the entry's key and has no passcode button:
 * `biometryCurrentSet` on iOS, and a `BiometricPrompt` with a negative button on Android.
 */
export function createBiometrics(
  secureStore: SecureStoreLibrary,
  localAuthentication: AuthenticationLibrary,
  getKeychainNamespace: () => string,
): Biometrics {
  function getOptions(promptTitle?: string): SecureStoreOptions {
    return {
      // Android keeps one key per service, and an enrolment invalidates this one.
      keychainService: `${getKeychainNamespace()}.biometric`,
      keychainAccessible: secureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      requireAuthentication: true,
      ...(promptTitle !== undefined && { authenticationPrompt: promptTitle }),
    };
  }

  async function deleteSecret(): Promise<void> {
    await secureStore.deleteItemAsync(ENTRY_NAME, getOptions());
  }

  return {
    getKind: async () => {
      const { FACIAL_RECOGNITION, FINGERPRINT } = localAuthentication.AuthenticationType;
      const types = await localAuthentication.supportedAuthenticationTypesAsync();
      return types.includes(FACIAL_RECOGNITION) && !types.includes(FINGERPRINT)
        ? 'face'
        : 'fingerprint';
    },
    isEnrolled: async () =>
      (await localAuthentication.getEnrolledLevelAsync()) ===
      localAuthentication.SecurityLevel.BIOMETRIC_STRONG,
    storeSecret: async (secret, promptTitle) => {
      try {
        // On iOS an update would keep the access control of an invalidated entry.
        await deleteSecret();
        await secureStore.setItemAsync(ENTRY_NAME, secret, getOptions(promptTitle));
        return true;
      } catch {
        return false;
      }
    },
    readSecret: async (promptTitle) => {
      try {
        const secret = await secureStore.getItemAsync(ENTRY_NAME, getOptions(promptTitle));
        return secret === null ? { status: 'invalidated' } : { status: 'success', secret };
      } catch (error) {
        const isCancelled = String(error).includes(CANCELLATION_MESSAGE);
        return { status: isCancelled ? 'cancelled' : 'unavailable' };
      }
    },
    deleteSecret,
  };
}
