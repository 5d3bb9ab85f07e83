import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../scripts/paths.mjs';
import { getSeededAccount } from '../scenes/sampleData';
import { SceneDriver } from '../scenes/SceneDriver';
import { expect, test } from '../support/playwright/fixtures';
import { captureScreen } from './captureScreen';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'docs/images/screens.png');
const MAX_FILE_SIZE_BYTES = 400_000;

const SCENES = [
  app => app.waitForText('Continue reading'),
  app => app.openRoute('Browse'),
  app => app.openRoute('Book'),
  app => app.readBook('The Long Road to the Ballot'),
];

function buildPage(screenshots) {
  const images = screenshots.map(
    bytes => `<img src="data:image/png;base64,${bytes.toString('base64')}">`,
  );
  return `<style>
      body { display: flex; gap: 28px; width: max-content; margin: 0; padding: 28px; background: #d9d5cc; }
      img { border-radius: 36px; }
    </style>${images.join('')}`;
}

test.use({ isSeeded: true });

test('README picture', async ({ library, openDevice, page }) => {
  const device = await openDevice({ account: getSeededAccount('Reader') });
  const app = new SceneDriver({ library, device });
  const screenshots = [];
  for (const openScene of SCENES) {
    await openScene(app);
    await app.waitUntilRendered({ isLoading: false });
    screenshots.push(await captureScreen(app.page));
  }

  await page.setContent(buildPage(screenshots));
  const picture = await page.locator('body').screenshot({ path: OUTPUT_PATH });

  expect(picture.length).toBeLessThan(MAX_FILE_SIZE_BYTES);
});
