import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';
import AntiTheftTab from '../screens/antiTheft/AntiTheftTab';
import HomeTab from '../screens/home/HomeTab';
import MoreTab from '../screens/more/MoreTab';
import PrivacyTab from '../screens/privacy/PrivacyTab';
import ScanTab from '../screens/scan/ScanTab';

const TabNavigator = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: {
    Home: HomeTab,
    AntiTheft: AntiTheftTab,
    Privacy: PrivacyTab,
    Scan: ScanTab,
    More: MoreTab,
  },
});

export default TabNavigator;
