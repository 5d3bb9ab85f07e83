import { useTheme } from 'react-native-paper';
import Svg, { Path, Rect } from 'react-native-svg';

function Logo({ size }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Path
        fill={colors.accent}
        d="M9 3c4-.6 7.5.2 10.3 2.4v16C16.5 19.4 13 18.7 9 19.2zM31 3c-4-.6-7.5.2-10.3 2.4v16c2.8-2 6.3-2.7 10.3-2.2z"
      />
      <Rect
        x={2}
        y={24}
        width={36}
        height={13}
        rx={4}
        fill={colors.onHeroContainer}
      />
      <Rect
        x={10}
        y={27}
        width={20}
        height={3}
        rx={1.5}
        fill={colors.heroContainer}
      />
    </Svg>
  );
}

export default Logo;
