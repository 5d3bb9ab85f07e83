import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import { useTheme } from 'react-native-paper';

function Icon({ name, size = 24, color = 'onSurface', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      accessible={false}
      name={name}
      size={size}
      color={colors[color]}
      style={style}
    />
  );
}

export default Icon;
