import { CodedError } from '../../api/errors';
import { BYTES_PER_MEGABYTE } from '../../constants';

async function requireFreeSpace(device, requiredBytes) {
  const freeBytes = await device.getFreeBytes();
  if (freeBytes !== null && freeBytes < requiredBytes) {
    throw new CodedError(
      'insufficient_space',
      `requiredBytes=${requiredBytes}, freeBytes=${freeBytes}`,
      {
        megabytesToFree: Math.ceil(
          (requiredBytes - freeBytes) / BYTES_PER_MEGABYTE,
        ),
      },
    );
  }
}

/**
 * Checks the free space before `writeFiles`, and again after a file system
 * failure, because iOS reports a full disk as ENOENT.
 */
export async function writeWithSpaceCheck(
  device,
  getRequiredBytes,
  writeFiles,
) {
  await requireFreeSpace(device, await getRequiredBytes());
  try {
    await writeFiles();
  } catch (error) {
    if (!(error instanceof CodedError)) {
      await requireFreeSpace(device, await getRequiredBytes());
    }
    throw error;
  }
}
