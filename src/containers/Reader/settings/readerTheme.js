import { createTheme, READER_COLORS } from '../../../theme';

const PAGE_THEMES = Object.keys(READER_COLORS);

/**
 * Returns the Paper theme of the Reader's toolbars and sheets, with the page's
 * colors as `page` and `onPage`. A null `pageTheme` follows `appTheme`.
 */
export function createReaderTheme(appTheme, pageTheme) {
  const { dark, isHighContrast } = appTheme;
  const defaultName = dark ? 'dark' : 'light';
  const name = PAGE_THEMES.includes(pageTheme) ? pageTheme : defaultName;
  const theme = createTheme({ isDark: name === 'dark', isHighContrast });
  const { background, text } = READER_COLORS[name];
  const hasPureBackground = isHighContrast && name !== 'sepia';
  const trackAlpha = isHighContrast ? '99' : '29';

  return {
    ...theme,
    pageTheme: name,
    colors: {
      ...theme.colors,
      page: hasPureBackground ? theme.colors.background : background,
      onPage: isHighContrast ? theme.colors.onBackground : text,
      pageTrack: `${text}${trackAlpha}`,
    },
  };
}
