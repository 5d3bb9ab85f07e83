import { getEvent, listEvents } from '../api/events';
import { listLoadedItems, useListQuery, useRowQuery } from './queries';
import { useAccount } from './StoreContext';

export function useEvents() {
  return useListQuery({
    queryKey: ['events'],
    fetchPage: (client, cursor) => listEvents(client, { cursor }),
  });
}

export function useEvent(eventId) {
  const { queryClient } = useAccount();
  return useRowQuery({
    queryKey: ['event', eventId],
    fetchRow: client => getEvent(client, eventId),
    findLoadedRow: () =>
      listLoadedItems(queryClient, 'events').find(
        event => event.id === eventId,
      ),
  });
}
