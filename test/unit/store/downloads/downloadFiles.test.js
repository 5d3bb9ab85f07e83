import { openBookFile } from '../../../../src/store/downloads/downloadFiles';
import { getEncryptedSize } from '../../../../src/store/downloads/encryptedFile';
import { createTestDevice } from '../../../support/createTestDevice';

// Phones hold files in this format, so every later release must pass these tests.
describe('encrypted file format 1', () => {
  const PLAINTEXT = 'Every ballot counts';
  const FILE_BASE64 =
    'AAECAwQFBgcICQoLXfeMAmQpuygb3orowjsDj49IxfSUSpanxid1fIWHn18OsUU=';
  const DOWNLOAD = {
    localPath: 'documents/download',
    titleId: 'title-1',
    fileVersion: 'version-1',
    size: PLAINTEXT.length,
  };

  it('decrypts a stored file', async () => {
    const { services } = createTestDevice();
    const path = 'documents/download/book';
    await services.files.createFile(path);
    await services.files.writeRange(
      path,
      0,
      services.encoding.decodeBase64(FILE_BASE64),
    );
    const bookKey = new Uint8Array(32).fill(7);

    const bytes = await openBookFile({ services, bookKey }, DOWNLOAD).readRange(
      0,
      DOWNLOAD.size,
    );

    expect(services.encoding.decodeUtf8(bytes)).toBe(PLAINTEXT);
  });

  it.each([
    [262_144, 262_172],
    [262_145, 262_201],
  ])('stores %i bytes in %i', (size, expected) => {
    expect(getEncryptedSize(size)).toBe(expected);
  });
});
