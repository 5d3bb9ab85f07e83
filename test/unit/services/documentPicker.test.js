import { exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

import { createDocumentPicker } from '../../../src/services/documentPicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  exists: jest.fn(),
  unlink: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));

let picker;

beforeEach(() => {
  jest.resetAllMocks();
  picker = createDocumentPicker('android');
});

describe('pickFile', () => {
  const METADATA = { name: 'law.pdf', size: 100, type: 'application/pdf' };

  beforeEach(() => {
    pick.mockResolvedValue([{ ...METADATA, uri: 'content://documents/1' }]);
    keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///Caches/1/book' },
    ]);
  });

  it('returns the cached copy with the metadata of the original', async () => {
    expect(await picker.pickFile('book')).toEqual({
      ...METADATA,
      uri: 'file:///Caches/1/book',
    });
  });

  it.each([
    ['android', ['application/epub+zip', 'application/pdf']],
    ['ios', ['org.idpf.epub-container', 'com.adobe.pdf']],
  ])('filters books by the type identifiers of %s', async (platform, type) => {
    await createDocumentPicker(platform).pickFile('book');

    expect(pick).toHaveBeenCalledWith({ type });
  });

  it('returns null when the user cancels', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.pickFile('book')).toBeNull();
  });

  it('rejects on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

    await expect(picker.pickFile('book')).rejects.toEqual({
      code: 'NULL_PRESENTER',
    });
  });

  it('rejects when the copy fails', async () => {
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);

    await expect(picker.pickFile('book')).rejects.toThrow('ENOSPC');
  });

  it.each([
    ['deletes', 'book', [['file:///Caches/1/book']]],
    ['keeps', 'image', []],
  ])(
    '%s the cached book when the next pick is of kind %s',
    async (_action, kind, expectedCalls) => {
      await picker.pickFile('book');
      exists.mockResolvedValue(true);
      keepLocalCopy.mockResolvedValue([
        { status: 'success', localUri: `file:///Caches/2/${kind}` },
      ]);

      await picker.pickFile(kind);

      expect(unlink.mock.calls).toEqual(expectedCalls);
    },
  );
});

describe('saveTextFile', () => {
  const REPORT = {
    fileName: 'usage 2027/01.csv',
    mimeType: 'text/csv',
    text: 'a,b',
  };

  beforeEach(() => {
    saveDocuments.mockResolvedValue([
      { uri: 'content://documents/2', name: 'usage.csv', error: null },
    ]);
  });

  it('returns true once the document is saved', async () => {
    expect(await picker.saveTextFile(REPORT)).toBe(true);
  });

  it('keeps a file name with a slash inside the cache directory', async () => {
    await picker.saveTextFile(REPORT);

    expect(writeFile).toHaveBeenCalledWith(
      '/Caches/usage 2027-01.csv',
      'a,b',
      'utf8',
    );
  });

  it('percent-encodes the source URI', async () => {
    await picker.saveTextFile(REPORT);

    expect(saveDocuments).toHaveBeenCalledWith(
      expect.objectContaining({
        sourceUris: ['file:///Caches/usage%202027-01.csv'],
      }),
    );
  });

  it('deletes the source file', async () => {
    await picker.saveTextFile(REPORT);

    expect(unlink).toHaveBeenCalledWith('/Caches/usage 2027-01.csv');
  });

  it('returns false when the user cancels', async () => {
    saveDocuments.mockRejectedValue({ code: 'OPERATION_CANCELED' });

    expect(await picker.saveTextFile(REPORT)).toBe(false);
  });

  it('rejects when the document cannot be written', async () => {
    saveDocuments.mockResolvedValue([
      { uri: 'content://documents/2', name: null, error: 'ENOSPC' },
    ]);

    await expect(picker.saveTextFile(REPORT)).rejects.toThrow('ENOSPC');
  });
});
