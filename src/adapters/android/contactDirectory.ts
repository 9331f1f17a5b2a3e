import { z } from 'zod';

import type { SpamBinding } from '../../../modules/lapwing/src/spam';
import type { ContactDirectory } from '../../ports/contactDirectory';

export function createContactDirectory(binding: SpamBinding): ContactDirectory {
  return {
    // Android's lookup throws for the empty sender of a withheld number.
    hasContact: async (sender) =>
      sender.trim() !== '' && z.boolean().parse(await binding.hasContact(sender)),
  };
}
