/** `selectFile(kind)` stands for the system picker and resolves to a File, or null if cancelled. */
export function createFakeDocuments({ state, selectFile }) {
  const filesByUri = new Map();

  return {
    async pickFile(kind) {
      const file = await selectFile(kind);
      if (!file) {
        return null;
      }
      const uri = `content://documents/${filesByUri.size}`;
      filesByUri.set(uri, file);
      return { uri, name: file.name, size: file.size, type: file.type || null };
    },

    async uploadFile({ url, headers, file, onProgress, signal }) {
      if (!state.get().isConnected) {
        throw new Error(`Upload of name=${file.name} failed: no connection`);
      }
      onProgress?.(0);
      const response = await fetch(url, {
        method: 'POST',
        headers,
        body: filesByUri.get(file.uri),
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
