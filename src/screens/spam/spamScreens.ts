import ScamCheckScreen from './ScamCheckScreen';
import SpamFilterScreen from './SpamFilterScreen';

export const spamScreens = {
  SpamFilter: SpamFilterScreen,
  ScamCheck: ScamCheckScreen,
};
