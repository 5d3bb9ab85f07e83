import { useCallback } from 'react';

import { getAccount } from '../api/account';
import { uploadFile } from '../api/upload';
import { useAccount } from './StoreContext';

/** Returns `uploadFile({path, file, onProgress, signal})`, which resolves with the response's row. */
export function useFileUpload() {
  const { services, client, tokenManager } = useAccount();

  return useCallback(
    async options => {
      // Refreshes an expired token first: a refusal in mid-upload can look like a network failure.
      await getAccount(client);
      return tokenManager.authorizeRequest(headers =>
        uploadFile(services, { ...options, headers }),
      );
    },
    [services, client, tokenManager],
  );
}
