import { Share } from 'react-native';

import type { SmsPorts } from '../../ports/smsPorts';
import { createTextSharing } from '../common/textSharing';

/** iOS lets no app read incoming texts. */
export function createIosSmsPorts(): SmsPorts {
  return { smsGateway: null, textSharing: createTextSharing(Share) };
}
