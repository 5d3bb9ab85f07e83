import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './components/TabBar';
import { useShortWindow } from './components/useShortWindow';
import { useToast } from './components/useToast';
import ExpiredSessionBar from './containers/Auth/ExpiredSessionBar';
import BrowseStack from './containers/Browse/BrowseStack';
import EventsScreen from './containers/Events/EventsScreen';
import HomeScreen from './containers/Home/HomeScreen';
import ProfileScreen from './containers/Profile/ProfileScreen';
import ShelfScreen from './containers/Shelf/ShelfScreen';
import { useBackgroundError } from './store/backgroundErrors';

const Tab = createBottomTabNavigator();

const TAB_ICONS = {
  HomeTab: 'home',
  BrowseTab: 'compass',
  ShelfTab: 'book-multiple',
  EventsTab: 'calendar',
  ProfileTab: 'account',
};

function renderTabLayout({ children }) {
  return (
    <>
      {children}
      <ExpiredSessionBar />
    </>
  );
}

function MainTabs() {
  const { showError } = useToast();
  const isRail = useShortWindow();
  useBackgroundError(showError);

  return (
    <Tab.Navigator
      tabBar={({ state, navigation }) => (
        <TabBar
          state={state}
          navigation={navigation}
          icons={TAB_ICONS}
          isRail={isRail}
        />
      )}
      screenLayout={renderTabLayout}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isRail ? 'left' : 'bottom',
      }}>
      <Tab.Screen name="HomeTab" component={HomeScreen} />
      <Tab.Screen name="BrowseTab" component={BrowseStack} />
      <Tab.Screen
        name="ShelfTab"
        component={ShelfScreen}
        initialParams={{ segment: 'loans' }}
      />
      <Tab.Screen name="EventsTab" component={EventsScreen} />
      <Tab.Screen name="ProfileTab" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

export default MainTabs;
