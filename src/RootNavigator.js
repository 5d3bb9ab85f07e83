import { useState } from 'react';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import CrashScreen from './components/CrashScreen';
import { OfflineContext } from './components/OfflineContext';
import adminScreens from './containers/Admin/screens';
import ResetPasswordScreen from './containers/Auth/ResetPasswordScreen';
import SignInScreen from './containers/Auth/SignInScreen';
import SignUpScreen from './containers/Auth/SignUpScreen';
import WelcomeScreen from './containers/Auth/WelcomeScreen';
import BookScreen from './containers/Book/BookScreen';
import EventDetailScreen from './containers/Events/EventDetailScreen';
import InboxScreen from './containers/Home/InboxScreen';
import profileScreens from './containers/Profile/screens';
import ReaderScreen from './containers/Reader/ReaderScreen';
import ExternalNavigation from './ExternalNavigation';
import MainTabs from './MainTabs';
import { useServices } from './ServicesContext';
import { useIsOffline } from './store/connection';
import { useAuthActions, useSession } from './store/session';

const Stack = createNativeStackNavigator();

const SIGNED_OUT_SCREENS = { Welcome: WelcomeScreen, SignUp: SignUpScreen };
const SIGN_IN_SCREENS = {
  SignIn: SignInScreen,
  ResetPassword: ResetPasswordScreen,
};
const ACCOUNT_SCREENS = {
  MainTabs,
  Book: BookScreen,
  Inbox: InboxScreen,
  EventDetail: EventDetailScreen,
  ...profileScreens,
};

// The back swipe would take the gesture that turns a page.
const READER_OPTIONS = { gestureEnabled: false };

function renderScreens(screens) {
  return Object.entries(screens).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));
}

// An expired session keeps its user, so downloaded books stay readable.
function SessionNavigator({ status, user }) {
  const { splash } = useServices();
  const theme = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isReady, setIsReady] = useState(false);

  function handleReady() {
    setIsReady(true);
    splash.hide();
  }

  return (
    <NavigationContainer theme={theme} onReady={handleReady}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: isMotionReduced ? 'fade' : 'default',
        }}>
        {renderScreens(user ? ACCOUNT_SCREENS : SIGNED_OUT_SCREENS)}
        {user && (
          <Stack.Screen
            name="Reader"
            component={ReaderScreen}
            options={READER_OPTIONS}
          />
        )}
        {user?.role === 'librarian' && renderScreens(adminScreens)}
        {status !== 'signedIn' && renderScreens(SIGN_IN_SCREENS)}
      </Stack.Navigator>
      {user && isReady && <ExternalNavigation />}
    </NavigationContainer>
  );
}

function RootNavigator() {
  const isOffline = useIsOffline();
  const { status, user } = useSession();
  const { retryStartup } = useAuthActions();

  if (status === 'loading') {
    return null;
  }
  if (status === 'failed') {
    return <CrashScreen onRetry={retryStartup} />;
  }

  // The key discards every screen when the account changes.
  return (
    <OfflineContext value={isOffline}>
      <SessionNavigator key={user?.id} status={status} user={user} />
    </OfflineContext>
  );
}

export default RootNavigator;
