import { useMemo } from 'react';
import { useAtomValue } from 'jotai';

import { updateAccount } from '../api/account';
import { confirmPasswordReset, requestPasswordReset } from '../api/auth';
import { sessionAtom } from './atoms';
import { useAppStore } from './StoreContext';

export function useSession() {
  return useAtomValue(sessionAtom);
}

export function useAuthActions() {
  const { getRuntime, start } = useAppStore();
  return useMemo(
    () => ({
      signIn: credentials => getRuntime().session.signIn(credentials),
      signUp: form => getRuntime().session.signUp(form),
      requestPasswordReset: form =>
        requestPasswordReset(getRuntime().publicClient, form),
      confirmPasswordReset: form =>
        confirmPasswordReset(getRuntime().publicClient, form),
      retryStartup: start,
    }),
    [getRuntime, start],
  );
}

export function useAccountActions() {
  const { getRuntime } = useAppStore();
  return useMemo(
    () => ({
      async updateAccount(changes) {
        const { client, user } = getRuntime().session.getAccount();
        const updatedUser = await updateAccount(client, changes);
        await user.update(() => updatedUser);
      },
      /** Throws `unsent_changes` unless `options.discardUnsentChanges` is set. */
      signOut: options => getRuntime().session.signOut(options),
      deleteAccount: form => getRuntime().session.deleteAccount(form),
    }),
    [getRuntime],
  );
}
