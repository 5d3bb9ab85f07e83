import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/paths.mjs';
import { defineTourTests } from '../scenes/defineTourTests';
import { DEFAULT_VARIANT, VARIANTS } from '../scenes/variants';
import { captureScreen } from './captureScreen';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

for (const variant of [DEFAULT_VARIANT, ...Object.values(VARIANTS)]) {
  defineTourTests(variant, ({ page }, sceneName) =>
    captureScreen(page, {
      path: path.join(OUTPUT_DIRECTORY, variant.name, `${sceneName}.png`),
    }),
  );
}
