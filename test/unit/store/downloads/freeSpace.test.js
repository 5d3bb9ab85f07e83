import { writeWithSpaceCheck } from '../../../../src/store/downloads/freeSpace';

const MEGABYTE = 1024 * 1024;
const getRequiredBytes = () => 10 * MEGABYTE;

it('refuses before writing and rounds the missing megabytes up', async () => {
  const writeFiles = jest.fn();

  const write = writeWithSpaceCheck(
    { getFreeBytes: () => 7.5 * MEGABYTE },
    getRequiredBytes,
    writeFiles,
  );

  await expect(write).rejects.toMatchObject({
    code: 'insufficient_space',
    megabytesToFree: 3,
  });
  expect(writeFiles).not.toHaveBeenCalled();
});

it('writes when the free space is unknown', async () => {
  const writeFiles = jest.fn();

  await writeWithSpaceCheck(
    { getFreeBytes: () => null },
    getRequiredBytes,
    writeFiles,
  );

  expect(writeFiles).toHaveBeenCalled();
});

it('keeps the error of a failed write while there is enough space', async () => {
  const writeFiles = () => Promise.reject(new Error('EIO'));

  const write = writeWithSpaceCheck(
    { getFreeBytes: () => 20 * MEGABYTE },
    getRequiredBytes,
    writeFiles,
  );

  await expect(write).rejects.toThrow('EIO');
});
