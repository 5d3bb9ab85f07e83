import { hex as getContrastRatio } from 'wcag-contrast';

import { createReaderTheme } from '../../../../src/containers/Reader/settings/readerTheme';

const TEXT_ROLES = ['onPage', 'onSurface', 'onSurfaceVariant', 'primary'];

describe.each([
  { isHighContrast: false, minimumRatio: 4.5 },
  { isHighContrast: true, minimumRatio: 7 },
])('isHighContrast=$isHighContrast', ({ isHighContrast, minimumRatio }) => {
  it.each(['light', 'sepia', 'dark'])(
    `gives text, links and toolbars on the %s page a contrast of ${minimumRatio}`,
    pageTheme => {
      const { colors } = createReaderTheme({ isHighContrast }, pageTheme);

      const failingRoles = TEXT_ROLES.filter(
        role => getContrastRatio(colors[role], colors.page) < minimumRatio,
      );

      expect(failingRoles).toEqual([]);
    },
  );
});

it.each([null, 'unknown'])('follows a dark app when pageTheme is %j', name => {
  expect(createReaderTheme({ dark: true }, name).pageTheme).toBe('dark');
});
