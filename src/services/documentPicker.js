import {
  CachesDirectoryPath,
  exists,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';

const FILE_TYPES = {
  android: {
    book: ['application/epub+zip', 'application/pdf'],
    image: ['image/jpeg', 'image/png', 'image/webp'],
  },
  ios: {
    book: ['org.idpf.epub-container', 'com.adobe.pdf'],
    image: ['public.jpeg', 'public.png', 'org.webmproject.webp'],
  },
};

/** Returns the document chosen in a system dialog, or null if the user cancels. */
async function getChosenDocument(dialogResult) {
  try {
    const [chosenDocument] = await dialogResult;
    return chosenDocument;
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

// The picker returns a content URI on Android and a temporary file on iOS.
// An upload and its retries need a file path that stays readable.
async function copyToCache(uri, fileName) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Cannot copy uri=${uri}: ${copy.copyError}`);
  }
  return copy.localUri;
}

async function saveTextFile({ fileName, mimeType, text }) {
  // iOS names the saved document after its source file.
  const sourceName = fileName.replaceAll('/', '-');
  const sourcePath = `${CachesDirectoryPath}/${sourceName}`;
  await writeFile(sourcePath, text, 'utf8');
  try {
    const sourceUri = `file://${CachesDirectoryPath}/${encodeURIComponent(sourceName)}`;
    const savedDocument = await getChosenDocument(
      saveDocuments({
        sourceUris: [sourceUri],
        fileName: sourceName,
        mimeType,
        copy: true,
      }),
    );
    if (savedDocument?.error) {
      throw new Error(
        `Cannot save fileName=${fileName}: ${savedDocument.error}`,
      );
    }
    return savedDocument !== null;
  } finally {
    await unlink(sourcePath);
  }
}

export function createDocumentPicker(platform) {
  const cachedUriByKind = new Map();

  /** The returned uri stays readable until the next file of the same kind is picked. */
  async function pickFile(kind) {
    const file = await getChosenDocument(
      pick({ type: FILE_TYPES[platform][kind] }),
    );
    if (!file) {
      return null;
    }
    const uri = await copyToCache(file.uri, kind);
    const previousUri = cachedUriByKind.get(kind);
    cachedUriByKind.set(kind, uri);
    if (previousUri && (await exists(previousUri))) {
      await unlink(previousUri);
    }
    return { uri, name: file.name, size: file.size, type: file.type };
  }

  return { pickFile, saveTextFile };
}
