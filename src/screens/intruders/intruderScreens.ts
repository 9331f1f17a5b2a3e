import IntruderPhotoScreen from './IntruderPhotoScreen';
import IntrudersScreen from './IntrudersScreen';

export const intruderScreens = {
  Intruders: IntrudersScreen,
  IntruderPhoto: IntruderPhotoScreen,
};
