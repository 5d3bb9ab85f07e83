import { randomBytes } from 'node:crypto';

import { createTestDevice } from '../../support/createTestDevice';

const PATH = 'documents/books/book.bin';

async function createDeviceWithFile(initialState) {
  const device = createTestDevice(initialState);
  await device.services.files.createFile(PATH);
  return device;
}

it('reads back a range that spans several blocks', async () => {
  const { files } = (await createDeviceWithFile()).services;
  const bytes = randomBytes(600_000);

  await files.writeRange(PATH, 100, bytes);

  expect(bytes.equals(await files.readRange(PATH, 100, 600_000))).toBe(true);
});

it('keeps files when the app restarts', async () => {
  const device = await createDeviceWithFile();

  device.restartProcess();

  expect(await device.listFiles()).toEqual([PATH]);
});

it.each([
  ['ios', 'ENOENT'],
  ['android', 'ENOSPC'],
])('reports a full disk on %s as %s', async (platform, code) => {
  const device = await createDeviceWithFile({ platform, freeBytes: 9 });

  const write = device.services.files.writeRange(PATH, 0, new Uint8Array(10));

  await expect(write).rejects.toMatchObject({ code });
});

it('releases the space of a removed directory', async () => {
  const device = await createDeviceWithFile({ freeBytes: 10 });
  await device.services.files.writeRange(PATH, 0, new Uint8Array(10));

  await device.services.files.remove('documents/books');

  expect(device.getState().freeBytes).toBe(10);
});
