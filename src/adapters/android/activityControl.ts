import type { ActivityBinding } from '../../../modules/lapwing/src/activity';
import type { ActivityControl } from '../../ports/activityControl';

/** Kotlin runs each command later on the main thread and logs its failure, so none throws. */
export function createActivityControl(binding: ActivityBinding): ActivityControl {
  return {
    bringToFront: () => binding.bringToFront(),
    moveToBack: () => binding.moveToBack(),
    showAlarmScreen: ({ title, body }) => binding.showAlarmScreen(title, body),
    hideAlarmScreen: () => binding.hideAlarmScreen(),
  };
}
