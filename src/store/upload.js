import { useMemo } from 'react';

import { getAccount } from '../api/account';
import { uploadFile } from '../api/upload';
import { useAccount } from './StoreContext';

function createFileUpload({ services, client, tokenManager }) {
  let activeUploadCount = 0;

  // A screen that locks suspends the app, and an upload cannot be resumed.
  function changeUploadCount(delta) {
    activeUploadCount += delta;
    services.device.setScreenAwake(activeUploadCount > 0);
  }

  return async options => {
    changeUploadCount(1);
    try {
      // Refreshes an expired token first: a refusal in mid-upload can look like a network failure.
      await getAccount(client);
      return await tokenManager.authorizeRequest(headers =>
        uploadFile(services, { ...options, headers }),
      );
    } finally {
      changeUploadCount(-1);
    }
  };
}

/** Returns `uploadFile({path, file, onProgress, signal})`, which resolves with the response's row. */
export function useFileUpload() {
  const account = useAccount();
  return useMemo(() => createFileUpload(account), [account]);
}
