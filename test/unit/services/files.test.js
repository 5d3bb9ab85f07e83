import * as fs from '@dr.pogodin/react-native-fs';

import { files } from '../../../src/services/files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  DocumentDirectoryPath: '/Documents',
  exists: jest.fn(),
  mkdir: jest.fn(),
  read: jest.fn(),
  stat: jest.fn(),
  unlink: jest.fn(),
  write: jest.fn(),
  writeFile: jest.fn(),
}));
jest.mock('react-native-quick-base64', () => require('base64-js'));

const PATH = 'documents/books/1';
const ABSOLUTE_PATH = '/Documents/storage/books/1';

beforeEach(() => {
  jest.resetAllMocks();
});

it.each([
  [PATH, `file://${ABSOLUTE_PATH}`],
  ['cache/1.pdf', 'file:///Caches/storage/1.pdf'],
])('resolves %s to %s', (path, expected) => {
  expect(files.getUri(path)).toBe(expected);
});

it.each(['books/1', '/documents/1', 'documents/../databases'])(
  'refuses path %s',
  path => {
    expect(() => files.getUri(path)).toThrow(`path=${path} is outside`);
  },
);

it('creates a file in a directory that is excluded from backup', async () => {
  await files.createFile(PATH);

  expect(fs.mkdir).toHaveBeenCalledWith('/Documents/storage/books', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

it.each([
  ['cache/1.pdf', 'NSFileProtectionCompleteUnlessOpen'],
  [PATH, 'NSFileProtectionCompleteUntilFirstUserAuthentication'],
])('protects %s with %s', async (path, expected) => {
  await files.createFile(path);

  expect(fs.writeFile).toHaveBeenCalledWith(expect.any(String), '', {
    NSFileProtectionKey: expected,
  });
});

it('passes the length before the position when it reads', async () => {
  fs.read.mockResolvedValue('AP8=');

  await files.readRange(PATH, 100, 2);

  expect(fs.read).toHaveBeenCalledWith(ABSOLUTE_PATH, 2, 100, 'base64');
});

it('returns a range as bytes', async () => {
  fs.read.mockResolvedValue('AP8=');

  expect(await files.readRange(PATH, 100, 2)).toEqual(Uint8Array.of(0, 255));
});

it('writes bytes at the given position', async () => {
  await files.writeRange(PATH, 100, Uint8Array.of(0, 255));

  expect(fs.write).toHaveBeenCalledWith(ABSOLUTE_PATH, 'AP8=', 100, 'base64');
});

describe('with an existing path', () => {
  beforeEach(() => {
    fs.exists.mockResolvedValue(true);
  });

  it('returns its size', async () => {
    fs.stat.mockResolvedValue({ size: 42 });

    expect(await files.getSize(PATH)).toBe(42);
  });

  it('removes it', async () => {
    await files.remove(PATH);

    expect(fs.unlink).toHaveBeenCalledWith(ABSOLUTE_PATH);
  });
});

it.each([
  ['getSize', null, fs.stat],
  ['remove', undefined, fs.unlink],
])(
  'resolves %s with %p for an absent path',
  async (method, expected, nativeFunction) => {
    fs.exists.mockResolvedValue(false);
    nativeFunction.mockRejectedValue(new Error('ENOENT'));

    expect(await files[method](PATH)).toEqual(expected);
  },
);
