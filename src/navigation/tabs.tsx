import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {InboxScreen} from '../screens/chat/InboxScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {MapScreen} from '../screens/map/MapScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {TabDock} from './TabDock';

export const tabs = createBottomTabNavigator({
  tabBar: props => <TabDock {...props} />,
  screenOptions: {headerShown: false},
  screens: {
    Home: {screen: HomeScreen, linking: ''},
    Calendar: {screen: CalendarScreen, linking: 'calendar'},
    Map: {screen: MapScreen, linking: 'map'},
    Inbox: {screen: InboxScreen, linking: 'inbox'},
    Profile: {screen: ProfileScreen, linking: 'profile'},
  },
});
