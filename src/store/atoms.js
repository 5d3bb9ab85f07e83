import { replaceEqualDeep } from '@tanstack/react-query';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

/** A derived atom that keeps its value's identity while the content is equal. */
export function createStableAtom(readValue) {
  return selectAtom(atom(readValue), (value, previous) =>
    replaceEqualDeep(previous, value),
  );
}

export const settingsAtom = atom({
  appearance: 'system',
  highContrast: false,
  defaultReadingMode: 'paged',
  wifiOnly: false,
});

/** 'loading', 'signedOut', 'signedIn', 'expired' or 'failed'. */
export const sessionStatusAtom = atom('loading');

// Keeps the closed account after sign-out, because the content of a portal can
// render once more before it unmounts.
export const accountAtom = atom(null);

export const sessionAtom = atom(get => {
  const status = get(sessionStatusAtom);
  const hasAccount = status === 'signedIn' || status === 'expired';
  return {
    status,
    user: hasAccount ? get(get(accountAtom).user.valueAtom) : null,
  };
});

export const networkAtom = atom({ isConnected: true, isWifi: false });

export const isServerReachableAtom = atom(true);

export const isOfflineAtom = atom(
  get => !get(networkAtom).isConnected || !get(isServerReachableAtom),
);

/** The trusted clock's latest reading, in epoch milliseconds. */
export const timeAtom = atom(0);

export const notificationPermissionAtom = atom(null);

export const pendingPressAtom = atom(null);
