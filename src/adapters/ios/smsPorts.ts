import { Share } from 'react-native';

import type { CorePorts } from '../../ports/corePorts';
import type { SmsPorts } from '../../ports/smsPorts';
import { createTextSharing } from '../common/textSharing';

/** iOS lets no app read incoming texts. */
export function createIosSmsPorts(_core: CorePorts): SmsPorts {
  return { smsGateway: null, textSharing: createTextSharing(Share) };
}
