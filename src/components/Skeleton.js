import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACING } from '../theme';

/** Groups SkeletonBlocks into one "Loading" element for screen readers. */
function Skeleton({ style, children }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.skeleton, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});

export default Skeleton;
