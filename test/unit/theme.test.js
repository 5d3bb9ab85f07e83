import { hex as getContrastRatio } from 'wcag-contrast';

import {
  COVER_COLORS,
  createTheme,
  READER_COLORS,
  TONES,
} from '../../src/theme';

const AA_RATIO = 4.5;
const AAA_RATIO = 7;

const ROLE_PAIRS = [
  ...['background', 'surface', 'surfaceVariant'].flatMap(background =>
    ['onSurface', 'onSurfaceVariant', 'primary', 'tertiary', 'error'].map(
      foreground => ({ foreground, background }),
    ),
  ),
  ...Object.values(TONES),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onError', background: 'error' },
  { foreground: 'onAccent', background: 'accent' },
  { foreground: 'accent', background: 'heroContainer' },
  { foreground: 'onHeroContainer', background: 'heroContainer' },
  { foreground: 'onSurface', background: 'coverBackdrop' },
  { foreground: 'inverseOnSurface', background: 'inverseSurface' },
];

describe('theme', () => {
  it.each([
    [{ isDark: false, isHighContrast: false }, AA_RATIO],
    [{ isDark: true, isHighContrast: false }, AA_RATIO],
    [{ isDark: false, isHighContrast: true }, AAA_RATIO],
    [{ isDark: true, isHighContrast: true }, AAA_RATIO],
  ])('gives all text in %j a contrast of %d', (options, minimumRatio) => {
    const { colors } = createTheme(options);

    const failingPairs = ROLE_PAIRS.filter(
      ({ foreground, background }) =>
        getContrastRatio(colors[foreground], colors[background]) < minimumRatio,
    );

    expect(failingPairs).toEqual([]);
  });

  it.each(Object.entries(READER_COLORS))(
    'gives the %s page AAA contrast',
    (_, { text, background }) => {
      expect(getContrastRatio(text, background)).toBeGreaterThanOrEqual(
        AAA_RATIO,
      );
    },
  );

  it.each(COVER_COLORS)(
    'gives a typeset cover on %s AAA contrast',
    coverColor => {
      expect(getContrastRatio('#FFFFFF', coverColor)).toBeGreaterThanOrEqual(
        AAA_RATIO,
      );
    },
  );
});
