import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import AppThemeProvider from './AppThemeProvider';
import ConfirmProvider from './components/ConfirmProvider';
import CrashScreen from './components/CrashScreen';
import OverlayProvider from './components/OverlayProvider';
import ToastHost from './components/ToastHost';
import PointsCelebration from './containers/Rewards/PointsCelebration';
import { createI18n } from './i18n';
import RootNavigator from './RootNavigator';
import { ServicesContext } from './ServicesContext';
import StoreProvider from './store/StoreProvider';

function renderCrashScreen({ resetErrorBoundary }) {
  return <CrashScreen onRetry={resetErrorBoundary} />;
}

function App({ services }) {
  const [i18n] = useState(createI18n);
  const { KeyboardProvider } = services;

  return (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StoreProvider>
          <GestureHandlerRootView style={styles.root}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <KeyboardProvider>
                <AppThemeProvider>
                  <OverlayProvider>
                    <ErrorBoundary fallbackRender={renderCrashScreen}>
                      <ConfirmProvider>
                        <RootNavigator />
                      </ConfirmProvider>
                    </ErrorBoundary>
                  </OverlayProvider>
                  <PointsCelebration />
                  <ToastHost />
                </AppThemeProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </StoreProvider>
      </I18nextProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

export default App;
