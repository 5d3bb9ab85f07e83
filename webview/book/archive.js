// This entry point omits the writer and inflates with the engine's DecompressionStream.
import { ZipReader } from '@zip.js/zip.js/lib/zip-core-reader.js';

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

/** Opens the ZIP of `size` bytes that the app holds. A missing file reads as empty. */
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

  async function readBytes(path) {
    const entry = findEntry(path);
    try {
      return new Uint8Array(entry ? await entry.arrayBuffer() : 0);
    } catch (error) {
      throw new UnreadableBookError(
        `Cannot read path=${path}: ${error.message}`,
      );
    }
  }

  return {
    getSize: path => findEntry(path)?.uncompressedSize ?? 0,
    loadBlob: async (path, type) => new Blob([await readBytes(path)], { type }),
    async loadText(path) {
      const bytes = await readBytes(path);
      // White space before the XML declaration is a parse error.
      return new TextDecoder(detectEncoding(bytes)).decode(bytes).trimStart();
    },
  };
}
