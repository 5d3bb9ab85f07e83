import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useTheme } from 'react-native-paper';
import Animated, { FadeOut, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { usePointsAward } from '../../store/points';
import { RADIUS, SPACING } from '../../theme';

const VISIBILITY_MS = 2800;

/** Shows each award briefly above every screen, and takes no touch or focus. */
function PointsCelebration() {
  const { t } = useTranslation('rewards');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const [award, setAward] = useState(null);
  const message =
    award && t(`celebration.${award.reason}`, { points: award.points });
  usePointsAward(setAward);
  useAnnouncement(message);

  useEffect(() => {
    if (!award) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setAward(null), VISIBILITY_MS);
    return () => clearTimeout(timeoutId);
  }, [award]);

  if (!award) {
    return null;
  }
  return (
    <Animated.View
      aria-hidden
      entering={ZoomIn}
      exiting={FadeOut}
      style={[
        styles.pill,
        {
          top: insets.top + SPACING.sm,
          backgroundColor: colors.accent,
          boxShadow: `0 4px 16px ${colors.softShadow}`,
        },
      ]}>
      <Icon name="creation" size={20} color="onAccent" />
      <Text variant="label" color="onAccent">
        {message}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});

export default PointsCelebration;
