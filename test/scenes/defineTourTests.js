import { test } from '../support/playwright/fixtures';
import { TOURS } from './index';
import { getSeededAccount } from './sampleData';
import { SceneDriver } from './SceneDriver';
import { DEFAULT_VARIANT } from './variants';

const TOUR_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;

// The setting needs an account, and stays on the device after sign-out.
async function enableHighContrast(app, account) {
  if (!account) {
    await app.signIn(getSeededAccount('New reader'));
  }
  await app.openRoute('Settings');
  await app.getControl('switch', /^High contrast/).click();
  if (!account) {
    await app.pressButtons('Sign out', 'Sign out of this phone');
    await app.getControl('button', 'Sign in').waitFor();
  }
}

async function startTour({ library, openDevice }, tour, variant) {
  const account = await tour.prepareAccount?.(library);
  const device = await openDevice({
    account,
    ...tour.deviceState,
    ...variant.deviceOptions,
  });
  const app = new SceneDriver({ library, account, device });
  if (variant.isHighContrast) {
    await enableHighContrast(app, account);
  }
  return app;
}

function defineTourTest(tour, variant, inspectScene) {
  test.use({
    isSeeded: tour.isSeeded ?? true,
    actionTimeout: ACTION_TIMEOUT_MS,
    contextOptions: { reducedMotion: 'reduce' },
  });

  test(tour.name, async ({ library, openDevice }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    const app = await startTour({ library, openDevice }, tour, variant);

    for (const [sceneName, openScene] of Object.entries(tour.scenes)) {
      await test.step(sceneName, async () => {
        await openScene(app);
        await app.page.mouse.move(0, 0);
        await app.waitUntilRendered({
          isLoading: sceneName.endsWith('.loading'),
        });
        await inspectScene(app, sceneName);
      });
    }
  });
}

/** Defines a test for each tour of `variant`, which calls `inspectScene(app, sceneName)`. */
export function defineTourTests(variant, inspectScene) {
  const tours = TOURS.filter(
    tour => tour.hasVariants || variant === DEFAULT_VARIANT,
  );
  for (const tour of tours) {
    test.describe(variant.name, () => {
      defineTourTest(tour, variant, inspectScene);
    });
  }
}
