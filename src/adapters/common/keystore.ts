import type * as SecureStore from 'expo-secure-store';

import type { Keystore } from '../../ports/keystore';

export type SecureStoreLibrary = Pick<
  typeof SecureStore,
  | 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY'
  | 'WHEN_PASSCODE_SET_THIS_DEVICE_ONLY'
  | 'deleteItemAsync'
  | 'getItemAsync'
  | 'setItemAsync'
>;

/**
 * expo-secure-store resolves to null for an entry whose key is lost. It rejects for failures that
 * can be transient, and those are passed on so that they never read as a missing credential.
 */
export function createKeystore(
  secureStore: SecureStoreLibrary,
  getKeychainNamespace: () => string,
): Keystore {
  function getOptions(): SecureStore.SecureStoreOptions {
    return {
      keychainService: `${getKeychainNamespace()}.keystore`,
      keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    };
  }

  return {
    getEntry: async (name) => secureStore.getItemAsync(name, getOptions()),
    setEntry: async (name, value) => {
      const options = getOptions();
      await secureStore.setItemAsync(name, value, options);
      if ((await secureStore.getItemAsync(name, options)) !== value) {
        throw new Error(`Keystore entry ${name} did not read back after the write`);
      }
    },
    deleteEntry: async (name) => secureStore.deleteItemAsync(name, getOptions()),
  };
}
