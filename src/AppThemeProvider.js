import { useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import Icon from './components/Icon';
import { useSettings } from './store/settings';
import { createTheme } from './theme';

const PAPER_SETTINGS = {
  icon: ({ name, size, color }) => (
    <Icon name={name} size={size} style={{ color }} />
  ),
};

function AppThemeProvider({ children }) {
  const { appearance, highContrast } = useSettings();
  const systemScheme = useColorScheme();
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme({ isDark, isHighContrast: highContrast }),
    [isDark, highContrast],
  );

  return (
    <PaperProvider theme={theme} settings={PAPER_SETTINGS}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}

export default AppThemeProvider;
