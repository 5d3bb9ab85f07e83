/** `selectFile(kind)` stands for the system picker and resolves to a File, or null if cancelled. */
export function createFakeDocuments({ state, selectFile }) {
  // A picked file stays readable until the next pick of the same kind.
  const picksByKind = {};

  function getPickedFile(uri) {
    const pick = Object.values(picksByKind).find(item => item.uri === uri);
    if (!pick) {
      throw new Error(`ENOENT: uri=${uri}`);
    }
    return pick.file;
  }

  return {
    async pickFile(kind) {
      const file = await selectFile(kind);
      if (!file) {
        return null;
      }
      const uri = `file:///picked/${crypto.randomUUID()}`;
      picksByKind[kind] = { uri, file };
      return { uri, name: file.name, size: file.size, type: file.type || null };
    },

    async uploadFile({ url, headers, file, onProgress, signal }) {
      if (!state.get().isConnected) {
        throw new Error(`Upload of name=${file.name} failed: no connection`);
      }
      onProgress?.(0);
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          ...headers,
          'Content-Type': file.type ?? 'application/octet-stream',
        },
        body: getPickedFile(file.uri),
        signal,
      });
      onProgress?.(1);
      return { status: response.status, body: await response.text() };
    },

    async saveTextFile(file) {
      if (state.get().isSaveDialogCancelled) {
        return false;
      }
      state.append('savedFiles', file);
      return true;
    },
  };
}
