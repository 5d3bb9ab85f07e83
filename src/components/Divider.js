import { View } from 'react-native';
import { useTheme } from 'react-native-paper';

function Divider({ style }) {
  const { colors } = useTheme();

  return (
    <View
      style={[{ height: 1, backgroundColor: colors.outlineVariant }, style]}
    />
  );
}

export default Divider;
