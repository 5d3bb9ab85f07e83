const CONTROL_NAMES = [
  'advanceClock',
  'getState',
  'listFiles',
  'openDeepLink',
  'runBackgroundFetch',
  'setState',
];

function createRemoteControl(page, name) {
  return argument =>
    page.evaluate(
      call => window.fakeDevice.controls[call.name](call.argument),
      { name, argument },
    );
}

/** Opens the device page and resolves to its controls when the splash screen has gone. */
export async function launchDevice(
  page,
  { previewUrl, account, ...initialState },
) {
  const url = new URL('device.html', previewUrl);
  url.searchParams.set('state', JSON.stringify(initialState));
  if (account) {
    const { email, password } = account;
    url.searchParams.set('credentials', JSON.stringify({ email, password }));
  }

  async function waitForLaunch() {
    await page.waitForFunction(
      () => window.fakeDevice?.state.get().isSplashVisible === false,
    );
  }

  async function relaunch() {
    await page.reload();
    await waitForLaunch();
  }

  await page.goto(url.href, { waitUntil: 'commit' });
  await waitForLaunch();
  const controls = CONTROL_NAMES.map(name => [
    name,
    createRemoteControl(page, name),
  ]);
  return { ...Object.fromEntries(controls), page, relaunch };
}
