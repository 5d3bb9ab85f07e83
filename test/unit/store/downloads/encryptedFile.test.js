import { randomBytes } from 'node:crypto';

import {
  createEncryptedFile,
  RECORD_SIZE,
} from '../../../../src/store/downloads/encryptedFile';
import { createTestDevice } from '../../../support/createTestDevice';
import { getChecksum } from '../../../support/store/deviceStorage';

const PATH = 'documents/book';
const STORED_RECORD_SIZE = RECORD_SIZE + 28;
const PLAINTEXT = new Uint8Array(randomBytes(2 * RECORD_SIZE + 100));
const OPTIONS = {
  key: new Uint8Array(32),
  path: PATH,
  identity: ['title', 'version'],
  size: PLAINTEXT.length,
};

async function writeFile(length = PLAINTEXT.length) {
  const { services } = createTestDevice();
  const file = createEncryptedFile(services, OPTIONS);
  await file.prepareWrite();
  await file.writeRecords(0, PLAINTEXT.subarray(0, length));
  return { services, files: services.files, file };
}

describe('a complete file', () => {
  let services;
  let file;

  beforeAll(async () => {
    ({ services, file } = await writeFile());
  });

  it.each([
    ['inside a record', 10, 20],
    ['across a record boundary', RECORD_SIZE - 5, 10],
    ['that passes the end', PLAINTEXT.length - 5, 50],
    ['after the end', PLAINTEXT.length + 5, 50],
  ])('returns a range %s', async (_, position, length) => {
    expect(await file.readRange(position, length)).toEqual(
      PLAINTEXT.slice(position, position + length),
    );
  });

  it('returns the right bytes to concurrent reads', async () => {
    const positions = [0, 2 * RECORD_SIZE, RECORD_SIZE];

    const ranges = await Promise.all(
      positions.map(position => file.readRange(position, 8)),
    );

    expect(ranges).toEqual(
      positions.map(position => PLAINTEXT.slice(position, position + 8)),
    );
  });

  it('reads only the record that covers a range', async () => {
    const readRange = jest.fn(services.files.readRange);
    const observedFile = createEncryptedFile(
      { ...services, files: { readRange } },
      OPTIONS,
    );

    await observedFile.readRange(RECORD_SIZE + 1, 10);

    expect(readRange.mock.calls).toEqual([
      [PATH, STORED_RECORD_SIZE, STORED_RECORD_SIZE],
    ]);
  });

  it.each([
    ['key', { key: new Uint8Array(32).fill(1) }],
    ['identity', { identity: ['title', 'other version'] }],
    ['size', { size: 2 * RECORD_SIZE }],
  ])('fails authentication with another %s', async (_, changes) => {
    const otherFile = createEncryptedFile(services, { ...OPTIONS, ...changes });

    await expect(otherFile.readRange(0, 1)).rejects.toMatchObject({
      code: 'corrupt_file',
    });
  });
});

it('rejects a record that was moved to another index', async () => {
  const { files, file } = await writeFile(RECORD_SIZE);

  await files.writeRange(
    PATH,
    STORED_RECORD_SIZE,
    await files.readRange(PATH, 0, STORED_RECORD_SIZE),
  );

  await expect(file.readRecord(1)).rejects.toMatchObject({
    code: 'corrupt_file',
  });
});

it('uses a new nonce when a record is written again', async () => {
  const { files, file } = await writeFile(RECORD_SIZE);
  const firstNonce = await files.readRange(PATH, 0, 12);

  await file.writeRecords(0, PLAINTEXT.subarray(0, RECORD_SIZE));

  expect(await files.readRange(PATH, 0, 12)).not.toEqual(firstNonce);
});

it.each([
  ['partial', 1000],
  ['complete but invalid', STORED_RECORD_SIZE],
])('overwrites a last record that is %s when it resumes', async (_, length) => {
  const { files, file } = await writeFile(RECORD_SIZE);
  await files.writeRange(PATH, STORED_RECORD_SIZE, new Uint8Array(length));

  const index = await file.prepareWrite();
  await file.writeRecords(index, PLAINTEXT.subarray(index * RECORD_SIZE));

  expect(index).toBe(1);
  expect(getChecksum(await file.readRange(0, PLAINTEXT.length))).toBe(
    getChecksum(PLAINTEXT),
  );
});
