import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

import literataRegularUrl from '../../../src/assets/fonts/Literata-Regular.ttf';
import literataSemiBoldUrl from '../../../src/assets/fonts/Literata-SemiBold.ttf';
import openDyslexicUrl from '../../../src/assets/fonts/OpenDyslexic-Regular.otf';

const FONT_URLS = {
  'Literata-Regular': literataRegularUrl,
  'Literata-SemiBold': literataSemiBoldUrl,
  'OpenDyslexic-Regular': openDyslexicUrl,
  MaterialDesignIcons: iconFontUrl,
};

/** Loads the fonts that the native projects bundle. */
export function loadFonts() {
  return Promise.all(
    Object.entries(FONT_URLS).map(async ([family, url]) => {
      // The weight range prevents the browser's synthetic bold.
      const font = new FontFace(family, `url("${url}")`, { weight: '100 900' });
      document.fonts.add(await font.load());
    }),
  );
}
