import type { IosDevice } from '../../../modules/lapwing/src/iosDevice';
import type { ShareSheetControl } from '../../ports/fileSharing';
import { logFailure } from '../common/logFailure';

export function createShareSheetControl(
  device: Pick<IosDevice, 'dismissShareSheet'>,
): ShareSheetControl {
  return {
    dismissShareSheet: () => {
      device.dismissShareSheet().catch((error) => logFailure('dismissShareSheet', error));
    },
  };
}
