import { useFileUpload } from '../../../src/store/upload';
import { createLibrary } from '../../support/createLibrary';
import { launchStore } from '../../support/store/launchStore';
import { renderStoreHook } from '../../support/store/renderStoreHook';
import { CAPTIVE_PORTAL_RESPONSE } from '../../support/store/responses';

async function renderFileUpload(interceptor) {
  const library = await createLibrary();
  const account = await library.createLibrarian();
  const app = await launchStore({ library, account });
  const { result } = await renderStoreHook(app, useFileUpload, { interceptor });
  return { device: app.device, uploadFile: result.current };
}

describe('the screen', () => {
  it('stays awake during an upload', async () => {
    const { device, uploadFile } = await renderFileUpload(
      () => new Promise(() => {}),
    );

    uploadFile({});

    expect(device.getState().isScreenAwake).toBe(true);
  });

  it('can lock again after a failed upload', async () => {
    const { device, uploadFile } = await renderFileUpload(
      () => CAPTIVE_PORTAL_RESPONSE,
    );

    await expect(uploadFile({})).rejects.toMatchObject({ code: 'offline' });

    expect(device.getState().isScreenAwake).toBe(false);
  });
});

describe('the native appearance', () => {
  it('follows the setting', async () => {
    const app = await launchStore();

    await app.runtime.updateSettings({ appearance: 'dark' });

    expect(app.device.getState().nativeAppearance).toBe('dark');
  });

  it('is set again at launch', async () => {
    const app = await launchStore();
    await app.runtime.updateSettings({ appearance: 'dark' });
    app.device.setState({ nativeAppearance: 'system' });

    await app.relaunch();

    expect(app.device.getState().nativeAppearance).toBe('dark');
  });
});
