import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  read,
  stat,
  unlink,
  write,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';

function resolvePath(path) {
  const [rootName, ...segments] = path.split('/');
  const rootPaths = {
    documents: DocumentDirectoryPath,
    cache: CachesDirectoryPath,
  };
  if (!Object.hasOwn(rootPaths, rootName) || segments.includes('..')) {
    throw new Error(`path=${path} is outside documents/ and cache/`);
  }
  // Other libraries write to both system directories, so the app uses a subdirectory.
  return [rootPaths[rootName], 'storage', ...segments].join('/');
}

async function createFile(path) {
  // The backup exclusion of the parent directory covers the file.
  const parentPath = path.slice(0, path.lastIndexOf('/'));
  await mkdir(resolvePath(parentPath), { NSURLIsExcludedFromBackupKey: true });
  await writeFile(resolvePath(path), '', {
    // cache/ holds plaintext. Writes to documents/ must succeed while the phone is locked.
    NSFileProtectionKey: path.startsWith('cache/')
      ? 'NSFileProtectionCompleteUnlessOpen'
      : 'NSFileProtectionCompleteUntilFirstUserAuthentication',
  });
}

/** length must be positive and position inside the file; the platforms differ otherwise. */
async function readRange(path, position, length) {
  return toByteArray(await read(resolvePath(path), length, position, 'base64'));
}

/** The file must exist, because iOS ignores position when it creates one. */
async function writeRange(path, position, bytes) {
  await write(resolvePath(path), fromByteArray(bytes), position, 'base64');
}

async function getSize(path) {
  const absolutePath = resolvePath(path);
  return (await exists(absolutePath)) ? (await stat(absolutePath)).size : null;
}

async function remove(path) {
  const absolutePath = resolvePath(path);
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

function getUri(path) {
  return `file://${resolvePath(path)}`;
}

export const files = {
  createFile,
  readRange,
  writeRange,
  getSize,
  remove,
  getUri,
};
