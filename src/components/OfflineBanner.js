import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../theme';
import Notice from './Notice';
import { OfflineContext } from './OfflineContext';
import { useLargeText } from './useLargeText';

function OfflineBanner({ message }) {
  const { t } = useTranslation();
  const isOffline = useContext(OfflineContext);
  const isLargeText = useLargeText();

  if (!isOffline) {
    return null;
  }
  return (
    <Notice
      tone="neutral"
      icon="cloud-off-outline"
      message={
        isLargeText ? t('offline.title') : (message ?? t('offline.banner'))
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.xl, marginBottom: SPACING.md },
});

export default OfflineBanner;
