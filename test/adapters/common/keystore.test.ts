import { createSecureStore } from './libraryDoubles';
import { createKeystore } from '../../../src/adapters/common/keystore';

async function createFilledKeystore() {
  const secureStore = createSecureStore();
  const keystore = createKeystore(secureStore, () => 'lapwing');
  await keystore.setEntry('credential', 'record');
  return { keystore, secureStore };
}

it('reads a stored entry', async () => {
  const { keystore } = await createFilledKeystore();

  expect(await keystore.getEntry('credential')).toBe('record');
});

it('keeps entries where earlier releases stored them, readable after the first unlock', async () => {
  const { secureStore } = await createFilledKeystore();

  expect(secureStore.setItemAsync).toHaveBeenCalledWith('credential', 'record', {
    keychainService: 'lapwing.keystore',
    keychainAccessible: 'afterFirstUnlock',
  });
});

it('deletes an entry', async () => {
  const { keystore } = await createFilledKeystore();

  await keystore.deleteEntry('credential');

  expect(await keystore.getEntry('credential')).toBeNull();
});

it('rejects a write that the library drops silently', async () => {
  const { keystore, secureStore } = await createFilledKeystore();
  secureStore.setItemAsync.mockResolvedValue(undefined);

  await expect(keystore.setEntry('credential', 'new record')).rejects.toThrow('did not read back');
});

it('does not report a failed read as an absent entry', async () => {
  const { keystore, secureStore } = await createFilledKeystore();
  secureStore.getItemAsync.mockRejectedValue(new Error('Keystore busy'));

  await expect(keystore.getEntry('credential')).rejects.toThrow('Keystore busy');
});

it('does not see the entries of another installation', async () => {
  const { secureStore } = await createFilledKeystore();

  expect(await createKeystore(secureStore, () => 'reinstalled').getEntry('credential')).toBeNull();
});
