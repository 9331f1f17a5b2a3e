import { throwError } from './fakeBindings';
import { createContactDirectory } from '../../../src/adapters/android/contactDirectory';

it.each([true, false])('returns the lookup result %s', async (isSaved) => {
  const directory = createContactDirectory({ hasContact: async () => isSaved });

  expect(await directory.hasContact('+12025550112')).toBe(isSaved);
});

it('does not look up a withheld number', async () => {
  expect(await createContactDirectory({ hasContact: throwError }).hasContact('')).toBe(false);
});

it('rejects a result that is not a boolean', async () => {
  const directory = createContactDirectory({ hasContact: async () => null });

  await expect(directory.hasContact('+12025550112')).rejects.toThrow('boolean');
});
