import { useServices } from '../ServicesContext';

const LARGE_FONT_SCALE = 1.3;

/** True when the system text is so large that rows must stack. */
export function useLargeText() {
  const { useFontScale } = useServices().accessibility;
  return useFontScale() >= LARGE_FONT_SCALE;
}
