import { useWindowDimensions } from 'react-native';

// Material's compact height class.
const MAX_SHORT_WINDOW_HEIGHT = 480;

/** True on a phone in landscape. */
export function useShortWindow() {
  const { width, height } = useWindowDimensions();
  return height < MAX_SHORT_WINDOW_HEIGHT && width > height;
}
