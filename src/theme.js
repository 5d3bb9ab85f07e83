import { DefaultTheme as NavigationTheme } from '@react-navigation/native';
import { DefaultTheme as PaperTheme } from 'react-native-paper';

import colors from './assets/colors.json';

export const READER_COLORS = colors.reader;
export const HIGHLIGHT_COLORS = colors.highlights;
export const COVER_COLORS = colors.covers;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 };
export const RADIUS = {
  cover: 6,
  badge: 8,
  input: 12,
  card: 18,
  sheet: 28,
  pill: 32,
};
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;

export const FONT_FAMILIES = {
  heading: 'Literata-SemiBold',
  serif: 'Literata-Regular',
  dyslexic: 'OpenDyslexic-Regular',
};

/** Background and foreground color roles of badges, tiles and notices. */
export const TONES = {
  neutral: { background: 'surfaceVariant', foreground: 'onSurfaceVariant' },
  primary: {
    background: 'secondaryContainer',
    foreground: 'onSecondaryContainer',
  },
  success: { background: 'successContainer', foreground: 'success' },
  warning: {
    background: 'tertiaryContainer',
    foreground: 'onTertiaryContainer',
  },
  error: { background: 'errorContainer', foreground: 'onErrorContainer' },
};

// The weight is part of each Literata file. Android falls back to the system
// font when fontWeight asks for a file that does not exist.
const HEADING_FONT = { fontFamily: FONT_FAMILIES.heading };
const SERIF_FONT = { fontFamily: FONT_FAMILIES.serif };
const REGULAR_FONT = { ...PaperTheme.fonts.bodyLarge, letterSpacing: 0 };
const MEDIUM_FONT = { ...PaperTheme.fonts.labelLarge, letterSpacing: 0 };

const TEXT_VARIANTS = {
  display: { ...HEADING_FONT, fontSize: 32, lineHeight: 40 },
  screenTitle: { ...HEADING_FONT, fontSize: 30, lineHeight: 40 },
  pageTitle: { ...HEADING_FONT, fontSize: 23, lineHeight: 31 },
  heading: { ...HEADING_FONT, fontSize: 19, lineHeight: 26 },
  bookTitle: { ...HEADING_FONT, fontSize: 16, lineHeight: 22 },
  quote: { ...SERIF_FONT, fontSize: 15, lineHeight: 23 },
  body: { ...REGULAR_FONT, fontSize: 16, lineHeight: 24 },
  bodyLarge: REGULAR_FONT,
  bodySmall: { ...REGULAR_FONT, fontSize: 14, lineHeight: 20 },
  caption: { ...REGULAR_FONT, fontSize: 13, lineHeight: 18 },
  label: { ...MEDIUM_FONT, fontSize: 15, lineHeight: 21 },
  labelMedium: { ...MEDIUM_FONT, fontSize: 12, lineHeight: 16 },
  labelSmall: { ...MEDIUM_FONT, fontSize: 13, lineHeight: 18 },
  overline: {
    ...MEDIUM_FONT,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

function getPalette({ isDark, isHighContrast }) {
  if (isHighContrast) {
    return isDark
      ? colors.themes.highContrastDark
      : colors.themes.highContrastLight;
  }
  return isDark ? colors.themes.dark : colors.themes.light;
}

/** Returns one theme that both Paper and React Navigation accept. */
export function createTheme({ isDark, isHighContrast }) {
  const palette = getPalette({ isDark, isHighContrast });
  const inversePalette = getPalette({ isDark: !isDark, isHighContrast });

  return {
    ...PaperTheme,
    dark: isDark,
    isHighContrast,
    borderWidth: isHighContrast ? 2 : 1,
    fonts: { ...NavigationTheme.fonts, ...PaperTheme.fonts, ...TEXT_VARIANTS },
    colors: {
      ...palette,
      inverseSurface: inversePalette.surface,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      coverBackdrop: isHighContrast
        ? palette.surfaceVariant
        : palette.primaryContainer,
      heroTrack: `${palette.onHeroContainer}38`,
      transparent: 'transparent',
      shadow: '#000000',
      softShadow: '#00000030',
      scrim: '#000000',
      backdrop: '#00000080',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
      card: palette.surface,
      text: palette.onSurface,
      border: palette.outlineVariant,
      notification: palette.error,
    },
  };
}
