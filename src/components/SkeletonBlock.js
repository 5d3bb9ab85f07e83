import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS } from '../theme';

function SkeletonBlock({ width = '100%', height, radius = RADIUS.badge }) {
  const { colors } = useTheme();

  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.surfaceVariant,
      }}
    />
  );
}

export default SkeletonBlock;
