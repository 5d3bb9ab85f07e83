/** Every tour runs in this variant. */
export const DEFAULT_VARIANT = { name: 'light', deviceOptions: {} };

/** Tours with `hasVariants` also run in these. */
export const VARIANTS = {
  dark: { name: 'dark', deviceOptions: { colorScheme: 'dark' } },
  highContrastLight: {
    name: 'high-contrast-light',
    isHighContrast: true,
    deviceOptions: {},
  },
  highContrastDark: {
    name: 'high-contrast-dark',
    isHighContrast: true,
    deviceOptions: { colorScheme: 'dark' },
  },
  largeText: {
    name: 'large-text',
    deviceOptions: { viewport: { width: 320, height: 640 }, fontScale: 2 },
  },
  tablet: {
    name: 'tablet',
    deviceOptions: { viewport: { width: 820, height: 1180 } },
  },
  landscape: {
    name: 'landscape',
    deviceOptions: { viewport: { width: 844, height: 390 } },
  },
};
