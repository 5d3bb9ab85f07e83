import { useEffect, useRef, useState } from 'react';

import { useServices } from '../../../ServicesContext';

const IDLE_STATE = { status: 'idle' };

/**
 * Picks a file of `kind` and passes it to `uploadFile({file, onProgress, signal})`.
 * `status` is 'idle', 'uploading' (with `progress`), 'failed' (with `error`)
 * or 'complete'. Unmounting cancels the upload.
 */
export function useUpload(kind, uploadFile) {
  const { documents } = useServices();
  const [state, setState] = useState(IDLE_STATE);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function startUpload(file) {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const onProgress = progress =>
      setState(current => ({ ...current, progress }));

    setState({ status: 'uploading', file, progress: 0 });
    try {
      await uploadFile({ file, onProgress, signal });
      setState({ status: 'complete' });
    } catch (error) {
      setState(signal.aborted ? IDLE_STATE : { status: 'failed', file, error });
    }
  }

  /** Resolves when the picker closes; the upload then reports through `status`. */
  async function pickFile() {
    const file = await documents.pickFile(kind);
    if (file) {
      startUpload(file);
    }
  }

  return {
    ...state,
    isUploading: state.status === 'uploading',
    pickFile,
    retryUpload: () => startUpload(state.file),
    cancelUpload: () => controllerRef.current.abort(),
  };
}
