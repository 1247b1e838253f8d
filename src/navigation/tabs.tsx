import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {HomeScreen} from '../screens/home/HomeScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {TabDock} from './TabDock';

export const tabs = createBottomTabNavigator({
  tabBar: props => <TabDock {...props} />,
  screenOptions: {headerShown: false},
  screens: {
    Home: {screen: HomeScreen, linking: ''},
    Profile: {screen: ProfileScreen, linking: 'profile'},
  },
});
