import { Mutex } from 'async-mutex';

import { createBlockStorage } from './blockStorage';

const ENTRY_PREFIX = 'entry:';
const URI_PREFIX = 'file:///';
const ROOT_DIRECTORIES = ['documents', 'cache'];

function createFileError(code, path) {
  return Object.assign(new Error(`${code}: path=${path}`), { code });
}

function normalizePath(path) {
  const names = path.split('/').filter(Boolean);
  if (!ROOT_DIRECTORIES.includes(names[0]) || names.includes('..')) {
    throw new Error(`path=${path} must be inside documents/ or cache/`);
  }
  return names.join('/');
}

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFiles({ storage, state }) {
  const blocks = createBlockStorage(storage);
  const mutex = new Mutex();
  const getEntry = path => storage.get(ENTRY_PREFIX + path);
  const setEntry = (path, entry) => storage.set(ENTRY_PREFIX + path, entry);

  async function listPaths(prefix) {
    return [...(await storage.keys())]
      .filter(key => key.startsWith(ENTRY_PREFIX + prefix))
      .map(key => key.slice(ENTRY_PREFIX.length));
  }

  async function requireFileSize(path) {
    const entry = await getEntry(path);
    if (!entry?.isFile) {
      throw createFileError('ENOENT', path);
    }
    return entry.size;
  }

  /** A negative `byteCount` releases space. */
  function allocateSpace(path, byteCount) {
    const { freeBytes, platform } = state.get();
    if (freeBytes === null) {
      return;
    }
    if (byteCount > freeBytes) {
      // react-native-fs reports every failed write on iOS as ENOENT.
      throw createFileError(platform === 'ios' ? 'ENOENT' : 'ENOSPC', path);
    }
    state.update({ freeBytes: freeBytes - byteCount });
  }

  async function createDirectory(path) {
    if (!ROOT_DIRECTORIES.includes(path)) {
      await createDirectory(getParentPath(path));
      await setEntry(path, { isFile: false, size: 0 });
    }
  }

  async function createFile(path) {
    await createDirectory(getParentPath(path));
    await remove(path);
    await setEntry(path, { isFile: true, size: 0 });
  }

  async function readRange(path, position, length) {
    const size = await requireFileSize(path);
    // The platforms disagree on what an empty read returns.
    if (!(length > 0 && position < size)) {
      throw new RangeError(
        `Empty read: path=${path}, position=${position}, length=${length}, size=${size}`,
      );
    }
    return blocks.read(path, position, Math.min(length, size - position));
  }

  async function readFile(pathOrUri) {
    const path = pathOrUri.replace(URI_PREFIX, '');
    return blocks.read(path, 0, await requireFileSize(path));
  }

  async function writeRange(path, position, bytes) {
    const previousSize = await requireFileSize(path);
    const size = Math.max(previousSize, position + bytes.length);
    allocateSpace(path, size - previousSize);
    await blocks.write(path, position, bytes);
    await setEntry(path, { isFile: true, size });
  }

  async function getSize(path) {
    return (await getEntry(path))?.size ?? null;
  }

  async function remove(path) {
    for (const entryPath of [...(await listPaths(`${path}/`)), path]) {
      const size = (await getSize(entryPath)) ?? 0;
      await storage.delete(ENTRY_PREFIX + entryPath);
      await blocks.remove(entryPath, size);
      allocateSpace(entryPath, -size);
    }
  }

  async function listFiles() {
    const paths = await listPaths('');
    const entries = await Promise.all(paths.map(getEntry));
    return paths.filter((_, index) => entries[index]?.isFile);
  }

  function createOperation(operation) {
    return (path, ...parameters) =>
      mutex.runExclusive(() => operation(normalizePath(path), ...parameters));
  }

  const service = {
    createFile: createOperation(createFile),
    readRange: createOperation(readRange),
    writeRange: createOperation(writeRange),
    getSize: createOperation(getSize),
    remove: createOperation(remove),
    getUri: path => URI_PREFIX + normalizePath(path),
  };

  return { service, controls: { listFiles, readFile } };
}
