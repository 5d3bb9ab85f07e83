import {
  BlobWriter,
  Data64URIWriter,
  Uint8ArrayWriter,
  ZipReader,
} from '@zip.js/zip.js/lib/zip-core-native.js';

import { UnreadableBookError } from '../errors';
import { BridgeReader } from './BridgeReader';

const CONTAINER_PATH = 'meta-inf/container.xml';
const ENCODING_DECLARATION =
  /(?:encoding|charset)=["']?(iso-8859-\d+|windows-125\d|koi8-r|shift_jis|euc-jp|euc-kr|gbk|gb2312|gb18030|big5)/i;
const DECLARATION_SEARCH_LENGTH = 100;

/** Books made on Windows or macOS refer to their files with other separators, case or normalisation. */
export function normalizePath(path) {
  return path.replaceAll('\\', '/').normalize().toLowerCase();
}

function detectEncoding(bytes) {
  if (bytes[0] === 0xff && bytes[1] === 0xfe) {
    return 'utf-16le';
  }
  if (bytes[0] === 0xfe && bytes[1] === 0xff) {
    return 'utf-16be';
  }
  const prefix = String.fromCharCode(
    ...bytes.subarray(0, DECLARATION_SEARCH_LENGTH),
  );
  return ENCODING_DECLARATION.exec(prefix)?.[1] ?? 'utf-8';
}

/** Opens the ZIP of `size` bytes that the app holds. Each `load` function gives null for a missing file. */
export async function openArchive(size) {
  const zipReader = new ZipReader(new BridgeReader(size), {
    useWebWorkers: false,
  });
  const entries = new Map(
    (await zipReader.getEntries()).map(entry => [
      normalizePath(entry.filename),
      entry,
    ]),
  );
  const containerPath = entries.has(CONTAINER_PATH)
    ? CONTAINER_PATH
    : [...entries.keys()].find(path => path.endsWith(`/${CONTAINER_PATH}`));
  if (!containerPath) {
    throw new UnreadableBookError(`The archive has no ${CONTAINER_PATH}`);
  }
  const rootDirectory = containerPath.slice(0, -CONTAINER_PATH.length);
  const findEntry = path => entries.get(rootDirectory + normalizePath(path));

  async function readEntry(path, writer) {
    try {
      return (await findEntry(path)?.getData(writer)) ?? null;
    } catch (error) {
      throw new UnreadableBookError(
        `Cannot read path=${path}: ${error.message}`,
      );
    }
  }

  return {
    getSize: path => findEntry(path)?.uncompressedSize ?? 0,
    loadBlob: (path, mediaType) => readEntry(path, new BlobWriter(mediaType)),
    loadDataUrl: (path, mediaType) =>
      readEntry(path, new Data64URIWriter(mediaType)),
    async loadText(path) {
      const bytes = await readEntry(path, new Uint8ArrayWriter());
      // White space before the XML declaration is a parse error.
      return (
        bytes &&
        new TextDecoder(detectEncoding(bytes)).decode(bytes).trimStart()
      );
    },
  };
}
