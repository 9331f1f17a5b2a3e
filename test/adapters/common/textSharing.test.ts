import { createTextSharing } from '../../../src/adapters/common/textSharing';

it('opens the share sheet with the text', async () => {
  const share = jest.fn(async () => ({ action: 'sharedAction' }));

  await createTextSharing({ share }).shareText('Instructions');

  expect(share).toHaveBeenCalledWith({ message: 'Instructions' });
});
