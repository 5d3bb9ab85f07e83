import { useEffect, useEffectEvent, useId, useMemo } from 'react';
import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';

import { invalidateQueryRoots } from './account/queryCache';
import { listReadingStates } from './database/syncedRows';
import { selectStatus } from './queries';
import { useAccount } from './StoreContext';
import { loadInitialReadingState } from './sync/initialReadingState';
import { createReadingActions } from './sync/localWrites';

const POLL_INTERVAL_MS = 60_000;
const NO_PROGRESS = {};

function useRemoteChange(titleId, name) {
  const { valueAtom } = useAccount().sync.remoteChanges;
  return useAtomValue(
    useMemo(
      () => atom(get => get(valueAtom)[titleId]?.[name] ?? null),
      [valueAtom, titleId, name],
    ),
  );
}

/** The position and text settings at which to open the book, read once for each mount. */
export function useInitialReadingState(titleId) {
  const account = useAccount();
  const mountId = useId();
  const query = useQuery({
    queryKey: ['initialReadingState', titleId, mountId],
    queryFn: () => loadInitialReadingState(account, titleId),
    staleTime: 'static',
    gcTime: 0,
  });
  return { data: query.data, ...selectStatus(query, query.data !== undefined) };
}

export function useReadingActions(titleId) {
  const account = useAccount();

  // Hidden screens learn the new progress when the Reader closes, not at each page turn.
  useEffect(
    () => () => {
      invalidateQueryRoots(account.queryClient, ['readingStates']);
      account.tasks.run(account.sync.flushChanges);
    },
    [account],
  );

  return useMemo(
    () => createReadingActions(account, titleId),
    [account, titleId],
  );
}

/** A newer position that another device wrote after the initial state was read. */
export function useRemotePosition(titleId) {
  const { services, sync, tasks } = useAccount();
  const position = useRemoteChange(titleId, 'position');

  useEffect(() => {
    const timer = setInterval(() => {
      if (services.appState.isActive()) {
        tasks.run(sync.synchronize);
      }
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, sync, tasks]);

  return {
    position,
    dismissPosition: () => sync.remoteChanges.clearPosition(titleId),
  };
}

/** Calls `handler(settings)` with newer text settings from another device. */
export function useRemoteTextSettings(titleId, handler) {
  const { remoteChanges } = useAccount().sync;
  const settings = useRemoteChange(titleId, 'settings');
  const handleSettings = useEffectEvent(handler);

  useEffect(() => {
    if (settings) {
      remoteChanges.clearSettings(titleId);
      handleSettings(settings);
    }
  }, [remoteChanges, titleId, settings]);
}

/** Returns `{progress, updatedAt}` by title id, for the titles that have a position. */
export function useReadingProgress() {
  const { database } = useAccount();
  const { data } = useQuery({
    queryKey: ['readingStates'],
    async queryFn() {
      const rows = await listReadingStates(database);
      return Object.fromEntries(
        rows
          .filter(row => row.locator !== null)
          .map(({ titleId, progress, updatedAt }) => [
            titleId,
            { progress, updatedAt },
          ]),
      );
    },
  });
  return data ?? NO_PROGRESS;
}
