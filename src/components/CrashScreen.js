import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useServices } from '../ServicesContext';
import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { splash } = useServices();

  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <SafeAreaView
      style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollContent>
        <EmptyState
          icon="alert-circle-outline"
          title={t('crash.title')}
          message={t('crash.message')}
          actionLabel={t('retry')}
          onAction={onRetry}
        />
      </ScrollContent>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});

export default CrashScreen;
